import { createInMemoryStorage } from '@leeward/dev/stand-ins/storage';
import { expect, test } from 'vitest';

import { listRecords } from '../../domain/recordsByMonth';
import { buildAttempt, buildStep } from '../../testing/recoveryRecords';
import { serializeStoredValue, WriteRefusedError } from '../storedValue';

import { createExposureStores, deleteExposureStep } from '.';

const OTHER_ATTEMPT = buildAttempt(3, { stepId: buildStep(1).id });

function createStorage() {
  const storage = createInMemoryStorage();
  storage.values.set('exposureSteps', serializeStoredValue([buildStep(0), buildStep(1)]));
  storage.values.set(
    'exposureAttempts/2026-12',
    serializeStoredValue([buildAttempt(1, { date: '2026-12-01' })]),
  );
  storage.values.set('exposureAttempts/2027-01', serializeStoredValue([buildAttempt(2), OTHER_ATTEMPT]));
  return storage;
}

test('deletes the step with its attempts in every month, and nothing else', async () => {
  const stores = createExposureStores(createStorage());
  await deleteExposureStep(stores, buildStep(0).id);
  expect(stores.exposureSteps.getState().value).toEqual([buildStep(1)]);
  expect(listRecords(stores.exposureAttempts.getState().months)).toEqual([OTHER_ATTEMPT]);
});

test('deletes nothing while a month of attempts is unreadable', async () => {
  const storage = createStorage();
  storage.failReads((key) => key === 'exposureAttempts/2026-12');
  await expect(deleteExposureStep(createExposureStores(storage), buildStep(0).id)).rejects.toThrow(
    WriteRefusedError,
  );
  expect(storage.values).toEqual(createStorage().values);
});
