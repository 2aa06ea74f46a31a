import { createInMemoryStorage } from '@leeward/dev/stand-ins/storage';
import { expect, test } from 'vitest';

import { backupSchema } from '../../domain/backup';
import { buildAttempt, buildStep, CLEARED_SCREENING } from '../../testing/recoveryRecords';
import { saveExposureAttempt } from '../exposureHierarchy';
import { loadStores } from '../stores';

import { deleteLocalData } from './deleteLocalData';
import backupFixture from './fixtures/backup-v1-recovery.json';
import storeFixture from './fixtures/store-v1-recovery.json';
import { collectRecoveryData } from './recoveryData';
import { createDevice, exportData, launchDevice, mergeData, restoreData } from './testing/testDevice';

const BACKUP_DATA = backupSchema.parse(backupFixture).data;

async function launchFixtureDevice() {
  const storage = createInMemoryStorage();
  for (const [key, value] of Object.entries(storeFixture)) storage.values.set(key, JSON.stringify(value));
  const device = createDevice(storage);
  await loadStores(device.stores);
  return device;
}

test('the version 1 recovery stores open whole', async () => {
  const { settings, breathing, progress, influences, diary, points, ...expected } = backupFixture.data;
  expect(collectRecoveryData((await launchFixtureDevice()).stores)).toEqual(expected);
});

test('a backup with recovery data is unchanged by a restore, a restart and an export', async () => {
  const device = createDevice();
  await restoreData(device, BACKUP_DATA);
  expect(await exportData(createDevice(device.storage))).toEqual(backupFixture.data);
});

test('restoring a phone’s own backup adds no duplicates', async () => {
  const device = await launchFixtureDevice();
  await restoreData(device, BACKUP_DATA);
  expect(await exportData(device)).toEqual(backupFixture.data);
});

test('the same situation from another phone becomes one step with its attempts', async () => {
  const localStep = buildStep(1, { situation: 'Bus' });
  const device = await launchDevice({ exposureSteps: [localStep] });
  await restoreData(device, {
    ...BACKUP_DATA,
    exposureSteps: [buildStep(0, { situation: 'bus' })],
    exposureAttempts: [buildAttempt(1)],
  });
  expect(await exportData(device)).toMatchObject({
    exposureSteps: [localStep],
    exposureAttempts: [{ stepId: localStep.id }],
  });
});

test('an older backup does not reopen a finished attempt', async () => {
  const device = createDevice();
  const attempt = buildAttempt(1, { updatedAt: 2 });
  await saveExposureAttempt(device.stores, attempt);
  await restoreData(device, {
    ...BACKUP_DATA,
    exposureAttempts: [{ ...attempt, outcome: null, updatedAt: 1 }],
  });
  expect((await exportData(device)).exposureAttempts).toEqual([attempt]);
});

test('an older backup does not override a later "ask a doctor"', async () => {
  const healthScreening = { ...CLEARED_SCREENING, result: 'askDoctor' as const, updatedAt: 2 };
  expect(await mergeData({ healthScreening }, { healthScreening: CLEARED_SCREENING })).toMatchObject({
    healthScreening,
  });
});

test('deleting local data removes the recovery data from memory and storage', async () => {
  const device = await launchFixtureDevice();
  await deleteLocalData(device.stores, device);
  expect(collectRecoveryData(device.stores)).toEqual(collectRecoveryData(createDevice().stores));
  expect([...device.storage.values.keys()]).toEqual([]);
});
