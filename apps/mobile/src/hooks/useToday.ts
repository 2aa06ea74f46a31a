import { type IsoDate, toIsoDate } from '@leeward/core';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../providers/contexts';

const POLL_INTERVAL_MS = 30_000;

/** Returns the local date, and follows midnight and time zone changes. */
export function useToday(): IsoDate {
  const { lifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribe(onChange);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => toIsoDate(new Date()));
}
