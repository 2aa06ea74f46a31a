import { expect, test } from 'vitest';

import { createBackup } from './createBackup';
import { createDevice, createStorageWith, launchDevice } from './testing/testDevice';
import { buildEntry } from './testing/testRecords';

const NOW = new Date('2027-01-08T12:00:00Z');

test('waits for a history that has not loaded yet', async () => {
  const { stores } = createDevice(createStorageWith({ diary: [buildEntry(1)] }));
  expect(await createBackup(stores, NOW)).toMatchObject({
    isComplete: true,
    data: { diary: [buildEntry(1)] },
  });
});

test('holds neither the token nor the app lock setting', async () => {
  const { stores, tokenStorage } = await launchDevice({ settings: { appLock: true } });
  await tokenStorage.writeToken('session-token');
  expect(JSON.stringify(await createBackup(stores, NOW))).not.toMatch(/session-token|appLock/);
});

test('is marked incomplete when a month is unreadable, and holds the other months', async () => {
  const storage = createStorageWith({ diary: [buildEntry(1), buildEntry(2, { date: '2026-12-01' })] });
  storage.failReads((key) => key === 'diary/2026-12');
  expect(await createBackup(createDevice(storage).stores, NOW)).toMatchObject({
    isComplete: false,
    data: { diary: [buildEntry(1)] },
  });
});
