import { createInMemoryStorage, type InMemoryStorage } from '@leeward/dev/stand-ins/storage';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { type DiaryEntry, reviseEntry } from '../../domain/diary';
import { createDiaryCsv } from '../../domain/diaryExport';
import { listRecords } from '../../domain/recordsByMonth';
import { buildEntry, getDefaultInfluence } from '../../testing/diaryFixtures';
import { WriteRefusedError } from '../storedValue';

import { createDiaryStore } from './diaryStore';
import { deleteInfluence } from './influenceActions';
import { createInfluencesStore } from './influencesStore';

const coffee = getDefaultInfluence('Coffee');
const december = buildEntry('2026-12-31', { influenceIds: [coffee.id] });
const january = buildEntry('2027-01-01');

async function createStorage(entries: DiaryEntry[]) {
  const storage = createInMemoryStorage();
  const diary = createDiaryStore(storage);
  for (const entry of entries) await diary.saveEntry(entry);
  return storage;
}

async function loadDiary(storage: InMemoryStorage) {
  const diary = createDiaryStore(storage);
  await diary.load();
  return diary;
}

async function loadEntries(storage: InMemoryStorage) {
  return listRecords((await loadDiary(storage)).getState().months);
}

afterEach(() => vi.unstubAllEnvs());

describe('moving an entry to another month', () => {
  const moved = reviseEntry(december, { ...december, date: '2027-01-02' }, new Date(0));

  async function interruptMove(failingKey: string) {
    const storage = await createStorage([december]);
    storage.failWrites((key) => key === failingKey);
    await expect(createDiaryStore(storage).saveEntry(moved, december)).rejects.toThrow();
    storage.failWrites(null);
    return storage;
  }

  test('removes it from the old month', async () => {
    const diary = await loadDiary(await createStorage([december]));
    await diary.saveEntry(moved, december);
    expect(diary.getState().months).toEqual({ '2027-01': [moved] });
  });

  test('keeps the old version when interrupted at the first write', async () => {
    expect(await loadEntries(await interruptMove('diary/2027-01'))).toEqual([december]);
  });

  test('keeps only the new version when interrupted at the second write', async () => {
    expect(await loadEntries(await interruptMove('diary/2026-12'))).toEqual([moved]);
  });
});

test('saving into an unreadable month is refused and keeps its entries', async () => {
  const storage = await createStorage([december]);
  storage.failReads(() => true);

  await expect(createDiaryStore(storage).saveEntry(buildEntry('2026-12-01'))).rejects.toThrow(
    WriteRefusedError,
  );

  storage.failReads(null);
  expect(await loadEntries(storage)).toEqual([december]);
});

test('an invalid month does not block saving in another month', async () => {
  const storage = await createStorage([]);
  storage.values.set('diary/2026-12', '{"version":1,"data":[{');

  await (await loadDiary(storage)).saveEntry(january);

  expect(await loadEntries(storage)).toEqual([january]);
  expect(storage.values.get('diary/2026-12')).toBe('{"version":1,"data":[{');
});

test('an entry is exported under its own date after a time zone change', async () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const storage = await createStorage([buildEntry('2027-01-01')]);

  vi.stubEnv('TZ', 'Pacific/Honolulu');

  expect(createDiaryCsv(await loadEntries(storage), [])).toContain('2027-01-01,4');
});

describe('deleteInfluence', () => {
  async function deleteCoffee(storage: InMemoryStorage, { isLoaded = true } = {}) {
    const diary = isLoaded ? await loadDiary(storage) : createDiaryStore(storage);
    const influences = createInfluencesStore(storage);
    await influences.update(() => [coffee]);
    const outcome = await deleteInfluence({ diary, influences }, coffee, { locale: 'en', now: new Date(5) });
    return { outcome, stored: influences.getState().value };
  }

  test('deletes an unused influence', async () => {
    expect(await deleteCoffee(await createStorage([january]))).toEqual({ outcome: 'deleted', stored: [] });
  });

  test('archives a used influence', async () => {
    expect(await deleteCoffee(await createStorage([december]))).toEqual({
      outcome: 'archived',
      stored: [{ ...coffee, archived: true, updatedAt: 5 }],
    });
  });

  test('refuses while the diary is loading', async () => {
    expect(await deleteCoffee(await createStorage([december]), { isLoaded: false })).toEqual({
      outcome: 'refused',
      stored: [coffee],
    });
  });

  test('refuses while a month is unreadable', async () => {
    const storage = await createStorage([december, january]);
    storage.failReads((key) => key === 'diary/2026-12');
    expect(await deleteCoffee(storage)).toEqual({ outcome: 'refused', stored: [coffee] });
  });

  test('refuses while a month is invalid', async () => {
    const storage = await createStorage([january]);
    storage.values.set('diary/2026-12', '{');
    expect(await deleteCoffee(storage)).toEqual({ outcome: 'refused', stored: [coffee] });
  });
});
