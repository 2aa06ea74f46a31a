import type { KeyValueStorage } from '../keyValueStorage';
import type { StoreDependencies } from '../storeDependencies';
import { listPersistentStores, type Stores } from '../stores';

import { runExclusively } from './runExclusively';

/** Covers quarantined values and keys that no store of this release owns. */
async function removeKeysExceptSettings(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key !== 'settings');
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** Runs every step in order, even after a failure, and then rejects with the first error. */
async function attemptAllSteps(steps: readonly (() => unknown)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/** Removes everything the app stored on the phone. Rejects if anything may be left. */
export function deleteLocalData(
  stores: Stores,
  { storage, files }: Pick<StoreDependencies, 'storage' | 'files'>,
): Promise<void> {
  return runExclusively(stores, async () => {
    const recordStores = listPersistentStores(stores).filter((store) => store !== stores.settings);
    await attemptAllSteps([
      stores.content.reset,
      stores.meditationDownloads.reset,
      stores.community.clear,
      ...recordStores.map((store) => store.clear),
      () => removeKeysExceptSettings(storage),
      files.deleteAllFiles,
    ]);
    // The settings hold the app lock, which must keep protecting whatever a failure left behind.
    await stores.settings.clear();
  });
}
