import type { StoreApi } from 'zustand/vanilla';

import type { ReadFailure } from './storedValue';

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export type LoadStatus = 'loading' | 'ready' | ReadFailure;

export interface PersistentState {
  status: LoadStatus;
}

export interface PersistentStore<
  State extends PersistentState = PersistentState,
> extends ReadonlyStore<State> {
  /** Reads whatever is not yet in memory. It reports failure through `status` and never rejects. */
  load: () => Promise<void>;
  /** Moves invalid values to quarantine keys, so that the store accepts writes again. */
  quarantineInvalidData: () => Promise<void>;
  /** Deletes the store's data from memory and from storage. */
  clear: () => Promise<void>;
}
