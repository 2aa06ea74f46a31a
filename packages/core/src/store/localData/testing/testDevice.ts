import { createInMemoryApis } from '@leeward/dev/stand-ins/api/createInMemoryApis';
import { createInMemoryFiles } from '@leeward/dev/stand-ins/files';
import { createSequentialIdGenerator } from '@leeward/dev/stand-ins/ids';
import { createInMemoryStorage } from '@leeward/dev/stand-ins/storage';
import { createInMemoryTokenStorage } from '@leeward/dev/stand-ins/tokenStorage';
import de from '@leeward/mobile/src/content/generated/de.json';
import en from '@leeward/mobile/src/content/generated/en.json';

import { type BackupData, parseBackup } from '../../../domain/backup';
import type { BundledContent } from '../../../domain/content';
import { toIsoMonth } from '../../../domain/dates';
import { groupRecords } from '../../../domain/records';
import type { DatedRecord } from '../../../domain/recordsByMonth';
import { DEFAULT_SETTINGS, type Settings } from '../../../domain/settings';
import { serializeStoredValue } from '../../storedValue';
import { createStores, loadStores } from '../../stores';
import { createBackup } from '../createBackup';
import { restoreBackup } from '../restoreBackup';

export type UserData = Partial<Omit<BackupData, 'settings'>> & { settings?: Partial<Settings> };

export type TestDevice = ReturnType<typeof createDevice>;

export function createDevice(storage = createInMemoryStorage()) {
  const dependencies = {
    ...createInMemoryApis(),
    storage,
    files: createInMemoryFiles(),
    tokenStorage: createInMemoryTokenStorage(),
    bundledContent: { bundles: { en, de }, mediaPaths: [] } as BundledContent,
    createId: createSequentialIdGenerator(),
    getCurrentTime: () => new Date('2027-01-08T12:00:00'),
  };
  return { ...dependencies, stores: createStores(dependencies) };
}

export function createStorageWith({ settings, diary = [], points = [], ...documents }: UserData) {
  const storage = createInMemoryStorage();
  const setValue = (key: string, value: unknown) => storage.values.set(key, serializeStoredValue(value));
  setValue('settings', { ...DEFAULT_SETTINGS, ...settings });
  for (const [key, value] of Object.entries(documents)) setValue(key, value);
  for (const [name, records] of Object.entries<DatedRecord[]>({ diary, points })) {
    const months = groupRecords(records, ({ date }) => toIsoMonth(date));
    for (const [month, monthRecords] of months) setValue(`${name}/${month}`, monthRecords);
  }
  return storage;
}

export async function launchDevice(data: UserData = {}) {
  const device = createDevice(createStorageWith(data));
  await loadStores(device.stores);
  return device;
}

/** Returns the data of a backup of `device` after a round trip through the file's text. */
export async function exportData(device: TestDevice) {
  const result = parseBackup(JSON.stringify(await createBackup(device.stores, device.getCurrentTime())));
  if ('rejection' in result) throw new Error(`The backup was rejected: ${JSON.stringify(result.rejection)}.`);
  return result.backup.data;
}

export async function createBackupData(data: UserData) {
  return exportData(await launchDevice(data));
}

export function restoreData(device: TestDevice, data: BackupData) {
  return restoreBackup(device.stores, data, { locale: 'en' });
}

/** Returns what a phone with `local` holds after restoring a backup of a phone with `incoming`. */
export async function mergeData(local: UserData, incoming: UserData) {
  const device = await launchDevice(local);
  await restoreData(device, await createBackupData(incoming));
  return exportData(device);
}
