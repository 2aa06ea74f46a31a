import type { Settings } from '@leeward/core';

import { useStores } from '../providers/contexts';

import { useSaveAction } from './useSaveAction';

/** Returns an event handler that saves `changes` and shows a failure. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useStores();
  const [updateSettings] = useSaveAction((changes: Partial<Settings>) =>
    settings.update((current) => ({ ...current, ...changes })),
  );
  return updateSettings;
}
