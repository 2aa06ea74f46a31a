import type { KeyValueStorage } from '@leeward/core';

import { createFaultInjector, type FaultControls } from './faults';

export interface InMemoryStorage extends KeyValueStorage, FaultControls<string> {
  values: Map<string, string>;
}

export function createInMemoryStorage(): InMemoryStorage {
  const values = new Map<string, string>();
  const reads = createFaultInjector<string>('read');
  const writes = createFaultInjector<string>('write');

  return {
    values,
    failReads: reads.setPredicate,
    failWrites: writes.setPredicate,
    getItem: (key) => reads.runOperation(key, () => values.get(key) ?? null),
    setItem: (key, value) =>
      writes.runOperation(key, () => {
        values.set(key, value);
      }),
    removeItem: (key) =>
      writes.runOperation(key, () => {
        values.delete(key);
      }),
    getAllKeys: () => Promise.resolve([...values.keys()]),
  };
}
