import type { InMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';

import { settleAfter } from './renderApp';

/** Suspends every call of a storage method. Returns a function that lets them complete. */
export function suspendStorage(
  { storage }: InMemoryServices,
  methodName: 'getItem' | 'setItem',
): () => Promise<void> {
  const runMethod = storage[methodName];
  let resumeCalls: () => void;
  const resumption = new Promise<void>((resolve) => (resumeCalls = resolve));
  Object.assign(storage, {
    [methodName]: async (key: string, value: string) => {
      await resumption;
      return runMethod(key, value);
    },
  });
  return () => settleAfter(resumeCalls);
}
