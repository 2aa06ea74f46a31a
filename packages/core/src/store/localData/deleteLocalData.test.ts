import { expect, test } from 'vitest';

import { deleteLocalData } from './deleteLocalData';
import { createBackupData, exportData, launchDevice, restoreData } from './testing/testDevice';
import { buildEntry, buildEvent, buildInfluence } from './testing/testRecords';

async function launchUsedDevice() {
  const device = await launchDevice({
    settings: { appLock: true, theme: 'dark' },
    influences: [buildInfluence(1, 'Sauna')],
    diary: [buildEntry(1)],
    points: [buildEvent(1, 'read', 'alarm')],
  });
  device.storage.values.set('diary/2026-03', '{');
  device.storage.values.set('quarantine/diary/2026-02/0', '{');
  await device.tokenStorage.writeToken('session-token');
  await device.files.writeText({ directory: 'exports', name: 'diary.csv' }, 'date');
  return device;
}

test('removes every key, every file and the token', async () => {
  const device = await launchUsedDevice();
  await deleteLocalData(device.stores, device);
  expect([...device.storage.values.keys(), ...device.files.values.keys()]).toEqual([]);
  expect(await device.tokenStorage.readToken()).toBeNull();
});

test('empties the stores in memory', async () => {
  const device = await launchUsedDevice();
  await deleteLocalData(device.stores, device);
  expect(await exportData(device)).toEqual(await createBackupData({}));
});

test('after a failure, only the failed key and the app lock remain', async () => {
  const device = await launchUsedDevice();
  device.storage.failWrites((key) => key === 'diary/2027-01');
  await expect(deleteLocalData(device.stores, device)).rejects.toThrow();
  expect([...device.storage.values.keys(), ...device.files.values.keys()]).toEqual([
    'settings',
    'diary/2027-01',
  ]);
  expect(device.stores.settings.getState().value.appLock).toBe(true);
});

test('a running restore cannot write after the deletion', async () => {
  const device = await launchDevice();
  const diary = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((month) => buildEntry(month, { date: `2026-0${month}-01` }));
  const data = await createBackupData({ diary });
  await Promise.all([restoreData(device, data), deleteLocalData(device.stores, device)]);
  expect([...device.storage.values.keys()]).toEqual([]);
});
