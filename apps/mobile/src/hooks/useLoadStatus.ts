import type { LoadStatus, PersistentStore } from '@leeward/core';
import { useSyncExternalStore } from 'react';

const STATUS_PRECEDENCE = ['unreadable', 'invalid', 'loading'] as const;

/** Returns `ready` when all of `stores` are. A failure takes precedence over `loading`. */
export function useLoadStatus(stores: readonly PersistentStore[]): LoadStatus {
  return useSyncExternalStore(
    (onChange) => {
      const unsubscribers = stores.map((store) => store.subscribe(onChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    () =>
      STATUS_PRECEDENCE.find((status) => stores.some((store) => store.getState().status === status)) ??
      'ready',
  );
}
