export interface FaultControls<Key> {
  /** Rejects every read whose key matches `predicate`; null restores reads. */
  failReads: (predicate: ((key: Key) => boolean) | null) => void;
  /** Rejects every write or removal whose key matches `predicate`; null restores writes. */
  failWrites: (predicate: ((key: Key) => boolean) | null) => void;
}

interface FaultInjector<Key> {
  setPredicate: (predicate: ((key: Key) => boolean) | null) => void;
  runOperation: <Result>(key: Key, operation: () => Result) => Promise<Result>;
}

export function createFaultInjector<Key>(operationName: 'read' | 'write'): FaultInjector<Key> {
  let shouldFail: ((key: Key) => boolean) | null = null;

  return {
    setPredicate: (predicate) => {
      shouldFail = predicate;
    },
    runOperation: (key, operation) =>
      shouldFail?.(key)
        ? Promise.reject(new Error(`Injected ${operationName} failure for ${JSON.stringify(key)}.`))
        : Promise.resolve(operation()),
  };
}
