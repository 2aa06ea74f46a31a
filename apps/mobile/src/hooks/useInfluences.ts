import { type Influence, resolveInfluences } from '@leeward/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../providers/contexts';

import { useLocale } from './useSettings';

/** Includes archived influences. The list is empty until it is read, since the user may have renamed the defaults. */
export function useInfluences(): Influence[] {
  const { status, value } = useStore(useStores().influences);
  const locale = useLocale();
  return useMemo(() => (status === 'ready' ? resolveInfluences(value, locale) : []), [status, value, locale]);
}
