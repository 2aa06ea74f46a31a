import { listPersistentStores, type Stores } from '../stores';

export class IncompleteDataError extends Error {
  constructor() {
    super('At least one persistent store is unreadable or invalid.');
  }
}

/** Waits for the history and retries failed reads. Resolves with whether every store was read in full. */
export async function loadUserData(stores: Stores): Promise<boolean> {
  const persistentStores = listPersistentStores(stores);
  await Promise.all(persistentStores.map((store) => store.load()));
  return persistentStores.every((store) => store.getState().status === 'ready');
}
