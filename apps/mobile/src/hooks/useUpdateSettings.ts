import type { Settings } from '@leeward/core';

import { useStores } from '../providers/contexts';

import { useSaveChange } from './useSaveChange';

/** Returns an event handler that saves `changes` and shows a failure. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useStores();
  return useSaveChange((changes: Partial<Settings>) =>
    settings.update((current) => ({ ...current, ...changes })),
  );
}
