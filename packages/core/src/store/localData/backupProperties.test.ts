import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import type { BackupData } from '../../domain/backup';
import { DEFAULT_BREATHING_SETTINGS } from '../../domain/breathing';
import { resolveInfluences } from '../../domain/diary';

import {
  createBackupData,
  createDevice,
  exportData,
  launchDevice,
  mergeData,
  restoreData,
  type UserData,
} from './testing/testDevice';
import { buildEntry, buildEvent, buildInfluence, formatId } from './testing/testRecords';

// Each property launches hundreds of stores, which can exceed the default timeout on a busy machine.
vi.setConfig({ testTimeout: 60_000 });

// Small pools make two phones collide on ids, labels and days.
const indexArbitrary = fc.nat(5);
const updatedAtArbitrary = fc.integer({ min: 1, max: 3 });
const dateArbitrary = fc.constantFrom('2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01');

const labelledRecordsArbitrary = fc.uniqueArray(
  fc.record({
    index: indexArbitrary,
    label: fc.constantFrom('Sauna', 'SAUNA', 'Choir', 'Überstunden', 'Gardening'),
    updatedAt: updatedAtArbitrary,
  }),
  {
    comparator: (first, second) =>
      first.index === second.index || first.label.toLowerCase() === second.label.toLowerCase(),
  },
);

const influencesArbitrary = fc.option(
  fc
    .tuple(fc.subarray(resolveInfluences(null, 'en')), labelledRecordsArbitrary)
    .map(([defaults, records]) => [
      ...defaults,
      ...records.map(({ index, label, updatedAt }) => buildInfluence(index, label, { updatedAt })),
    ]),
);

const pointsArbitrary = fc.uniqueArray(
  fc
    .tuple(fc.nat(), fc.constantFrom('read', 'post', 'task'), fc.constantFrom('a', 'b', 'c'), dateArbitrary)
    .map((fields) => buildEvent(...fields)),
  { selector: ({ kind, refId, date }) => `${kind}/${refId}/${date}` },
);

const breathingArbitrary = fc.record({
  lastUsed: fc.integer({ min: 10, max: 13 }).map((rounds) => ({ ...DEFAULT_BREATHING_SETTINGS, rounds })),
  presets: labelledRecordsArbitrary.map((records) =>
    records.map(({ index, label, updatedAt }) => ({
      ...DEFAULT_BREATHING_SETTINGS,
      id: formatId(index),
      name: label,
      updatedAt,
    })),
  ),
});

function createDiaryArbitrary(influenceIds: string[]) {
  const fieldsArbitrary = fc.record({
    date: dateArbitrary,
    anxietyLevel: fc.nat(10),
    influenceIds: fc.subarray(influenceIds),
    note: fc.string({ unit: 'binary' }),
    episode: fc.boolean(),
    updatedAt: updatedAtArbitrary,
  });
  return fc.uniqueArray(
    fc.tuple(indexArbitrary, fieldsArbitrary).map((fields) => buildEntry(...fields)),
    { selector: ({ id }) => id },
  );
}

const userDataArbitrary: fc.Arbitrary<UserData> = influencesArbitrary.chain((influences) =>
  fc.record({
    influences: fc.constant(influences),
    diary: createDiaryArbitrary(listIds(resolveInfluences(influences, 'en'))),
    points: pointsArbitrary,
    breathing: breathingArbitrary,
    progress: fc.record({
      readChapters: fc.uniqueArray(fc.record({ chapterId: fc.constantFrom('a', 'b'), readAt: fc.nat(3) }), {
        selector: ({ chapterId }) => chapterId,
      }),
      favouriteMeasureIds: fc.subarray(['a', 'b']),
    }),
    settings: fc.record({
      theme: fc.constantFrom('system', 'light', 'dark'),
      voice: fc.boolean(),
      trustedContact: fc.constantFrom(null, { name: 'Sam', number: '07700 900123' }),
    }),
  }),
);

function listIds(records: readonly { id: string }[]) {
  return records.map(({ id }) => id);
}

/** Restores `data` on a phone whose storage stops after `writeCount` writes. Returns the relaunched phone. */
async function interruptRestore(local: UserData, data: BackupData, writeCount: number) {
  const device = await launchDevice(local);
  let attemptCount = 0;
  device.storage.failWrites(() => ++attemptCount > writeCount);
  const [result] = await Promise.allSettled([restoreData(device, data)]);
  device.storage.failWrites(null);
  return result.status === 'rejected' ? createDevice(device.storage) : null;
}

async function listInterruptedDevices(local: UserData, data: BackupData) {
  const devices = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const device = await interruptRestore(local, data, writeCount);
    if (!device) return devices;
    devices.push(device);
  }
}

function assertForTwoPhones(check: (local: UserData, incoming: UserData) => Promise<void>, numRuns = 60) {
  return fc.assert(fc.asyncProperty(userDataArbitrary, userDataArbitrary, check), { numRuns });
}

test('backup then restore on an empty phone reproduces the data', () =>
  fc.assert(
    fc.asyncProperty(userDataArbitrary, async (data) => {
      expect(await mergeData({}, data)).toEqual(await createBackupData(data));
    }),
  ));

test('restoring twice changes nothing', () =>
  assertForTwoPhones(async (local, incoming) => {
    const device = await launchDevice(local);
    const data = await createBackupData(incoming);
    await restoreData(device, data);
    const expectedValues = new Map(device.storage.values);
    await restoreData(device, data);
    expect(device.storage.values).toEqual(expectedValues);
  }));

test('a merge leaves no label twice', () =>
  assertForTwoPhones(async (local, incoming) => {
    const { influences } = await mergeData(local, incoming);
    const labels = resolveInfluences(influences, 'en').map(({ label }) => label.toLowerCase());
    expect(labels).toEqual([...new Set(labels)]);
  }));

test('an interruption after any write loses no earlier record', () =>
  assertForTwoPhones(async (local, incoming) => {
    for (const device of await listInterruptedDevices(local, await createBackupData(incoming))) {
      const data = await exportData(device);
      for (const section of ['diary', 'points', 'influences'] as const) {
        expect(listIds(data[section] ?? [])).toEqual(expect.arrayContaining(listIds(local[section] ?? [])));
      }
    }
  }, 15));

test('an interruption after any write leaves no entry without its influences', () =>
  assertForTwoPhones(async (local, incoming) => {
    for (const device of await listInterruptedDevices(local, await createBackupData(incoming))) {
      const { diary, influences } = await exportData(device);
      const usedIds = diary.flatMap(({ influenceIds }) => influenceIds);
      expect(listIds(resolveInfluences(influences, 'en'))).toEqual(expect.arrayContaining(usedIds));
    }
  }, 15));

test('a second restore completes an interrupted one', () =>
  assertForTwoPhones(async (local, incoming) => {
    const data = await createBackupData(incoming);
    const expectedData = await mergeData(local, incoming);
    for (const device of await listInterruptedDevices(local, data)) {
      await restoreData(device, data);
      const { diary, ...otherSections } = await exportData(device);
      expect({ ...otherSections, diary: new Set(diary) }).toEqual({
        ...expectedData,
        diary: new Set(expectedData.diary),
      });
    }
  }, 15));
