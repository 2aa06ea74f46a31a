import { describe, expect, test } from 'vitest';

import { resolveInfluences } from '../../domain/diary';
import { sumPoints } from '../../domain/points';

import { IncompleteDataError } from './loadUserData';
import { restoreBackup } from './restoreBackup';
import { createBackupData, exportData, launchDevice, mergeData, restoreData } from './testing/testDevice';
import { buildEntry, buildEvent, buildInfluence, formatId } from './testing/testRecords';

const DEFAULT_INFLUENCES = resolveInfluences(null, 'en');

describe('entries', () => {
  const older = buildEntry(1, { note: 'older', updatedAt: 1 });
  const newer = buildEntry(1, { note: 'newer', updatedAt: 2 });

  test('a newer entry in the backup replaces the local one', async () => {
    expect((await mergeData({ diary: [older] }, { diary: [newer] })).diary).toEqual([newer]);
  });

  test('a newer local entry is kept', async () => {
    expect((await mergeData({ diary: [newer] }, { diary: [older] })).diary).toEqual([newer]);
  });

  test('an entry whose date moved leaves its old month', async () => {
    const moved = { ...newer, date: '2026-12-31' };
    const device = await launchDevice({ diary: [older] });
    await restoreData(device, await createBackupData({ diary: [moved] }));
    expect(device.stores.diary.getState().months).toEqual({ '2026-12': [moved] });
  });

  test('an entry that is saved during the restore is kept', async () => {
    const device = await launchDevice();
    const data = await createBackupData({ diary: [buildEntry(1, { date: '2026-12-01' }), buildEntry(2)] });
    const saves: Promise<void>[] = [];
    const onProgress = () => saves.push(device.stores.diary.saveEntry(buildEntry(10 + saves.length)));
    await restoreBackup(device.stores, data, { locale: 'en', onProgress });
    await Promise.all(saves);
    expect((await exportData(device)).diary).toHaveLength(2 + saves.length);
  });
});

describe('influences', () => {
  test('the same label under two ids becomes one influence that all entries use', async () => {
    const { influences, diary } = await mergeData(
      { influences: [buildInfluence(1, 'Sauna')] },
      { influences: [buildInfluence(2, 'SAUNA')], diary: [buildEntry(1, { influenceIds: [formatId(2)] })] },
    );
    expect(influences).toEqual([buildInfluence(1, 'Sauna')]);
    expect(diary[0]?.influenceIds).toEqual([formatId(1)]);
  });

  test('default influences match across languages', async () => {
    const { influences } = await mergeData(
      { influences: DEFAULT_INFLUENCES },
      { influences: resolveInfluences(null, 'de') },
    );
    expect(influences).toEqual(DEFAULT_INFLUENCES);
  });

  test('a new phone does not bring back the defaults that the user deleted', async () => {
    const influences = DEFAULT_INFLUENCES.slice(1);
    expect((await mergeData({}, { influences })).influences).toEqual(influences);
  });

  test('a deleted default returns when a restored entry uses it', async () => {
    const usedDefaults = DEFAULT_INFLUENCES.slice(0, 1);
    const entry = buildEntry(1, { influenceIds: usedDefaults.map(({ id }) => id) });
    expect((await mergeData({ influences: [] }, { diary: [entry] })).influences).toEqual(usedDefaults);
  });

  test('a rename to a label that is taken is skipped', async () => {
    const influences = [buildInfluence(1, 'Sauna'), buildInfluence(2, 'Choir')];
    const renamed = buildInfluence(1, 'Choir', { updatedAt: 2 });
    expect((await mergeData({ influences }, { influences: [renamed] })).influences).toEqual(influences);
  });
});

describe('points', () => {
  test('an award counts once per kind, reference and day', async () => {
    const { points } = await mergeData(
      { points: [buildEvent(1, 'read', 'alarm')] },
      { points: [buildEvent(2, 'read', 'alarm'), buildEvent(3, 'read', 'alarm', '2027-01-06')] },
    );
    expect(points.map(({ id }) => id)).toEqual([formatId(1), formatId(3)]);
  });

  test('the posts of two phones share the daily limit', async () => {
    const buildPosts = (indices: number[]) =>
      indices.map((index) => buildEvent(index, 'post', `post-${index}`));
    const { points } = await mergeData({ points: buildPosts([1, 2, 3]) }, { points: buildPosts([4, 5, 6]) });
    expect(sumPoints(points)).toBe(10);
  });
});

describe('settings', () => {
  test('fills in defaults and keeps local choices', async () => {
    const { settings } = await mergeData(
      { settings: { theme: 'dark' } },
      { settings: { theme: 'light', countryCode: 'AT' } },
    );
    expect(settings).toMatchObject({ theme: 'dark', countryCode: 'AT' });
  });

  test.each([true, false])('leaves appLock at %s', async (appLock) => {
    const device = await launchDevice({ settings: { appLock } });
    await restoreData(device, await createBackupData({ settings: { appLock: !appLock } }));
    expect(device.stores.settings.getState().value.appLock).toBe(appLock);
  });
});

test('refuses to write while a stored month is invalid', async () => {
  const device = await launchDevice();
  device.storage.values.set('diary/2026-03', '{');
  const expectedValues = new Map(device.storage.values);
  const data = await createBackupData({ diary: [buildEntry(1)] });
  await expect(restoreData(device, data)).rejects.toThrow(IncompleteDataError);
  expect(device.storage.values).toEqual(expectedValues);
});

test('reports progress after each write', async () => {
  const { stores } = await launchDevice();
  const data = await createBackupData({ diary: [buildEntry(1)] });
  const fractions: number[] = [];
  await restoreBackup(stores, data, { locale: 'en', onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions[0]).toBeLessThan(1);
  expect(fractions.at(-1)).toBe(1);
});
