import type { Measure } from '@leeward/core';
import { useStore } from 'zustand';

import { useContent } from '../content/useContent';
import { useStores } from '../providers/contexts';

/** Returns the favourites that exist in the current content. */
export function useFavouriteMeasures(): Measure[] {
  const { favouriteMeasureIds } = useStore(useStores().progress).value;
  return useContent().measures.filter(({ id }) => favouriteMeasureIds.includes(id));
}
