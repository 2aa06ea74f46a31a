import { createInMemoryStorage } from '@leeward/dev/stand-ins/storage';
import { expect, test } from 'vitest';

import { backupSchema, parseBackup } from '../../domain/backup';

import { createBackup } from './createBackup';
import backupVersion1 from './fixtures/backup-v1.json';
import storeVersion1 from './fixtures/store-v1.json';
import { createDevice, exportData, restoreData } from './testing/testDevice';

// The fixtures are what released apps have written. When a test here fails, add a migration; never edit them.

test('the version 1 store opens whole', async () => {
  const storage = createInMemoryStorage();
  for (const [key, value] of Object.entries(storeVersion1)) storage.values.set(key, JSON.stringify(value));
  const backup = await createBackup(createDevice(storage).stores, new Date());
  expect(backup).toMatchObject({ isComplete: true, data: backupVersion1.data });
});

test('the version 1 backup opens whole', () => {
  expect(parseBackup(JSON.stringify(backupVersion1))).toMatchObject({
    backup: { data: backupVersion1.data },
  });
});

test('the version 1 backup restores whole', async () => {
  const device = createDevice();
  await restoreData(device, backupSchema.parse(backupVersion1).data);
  expect(await exportData(createDevice(device.storage))).toMatchObject(backupVersion1.data);
});
