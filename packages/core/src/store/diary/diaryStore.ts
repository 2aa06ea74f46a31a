import { toIsoMonth } from '../../domain/dates';
import { type DiaryEntry, diaryEntrySchema } from '../../domain/diary';
import { removeRecord, upsertRecord } from '../../domain/records';
import { listRecords } from '../../domain/recordsByMonth';
import type { KeyValueStorage } from '../keyValueStorage';
import { createMonthlyStore, type MonthlyStore } from '../monthlyStore';

export interface DiaryStore extends MonthlyStore<DiaryEntry> {
  /** Pass `previousVersion` when editing, so that an entry whose date changed leaves its old month. */
  saveEntry: (entry: DiaryEntry, previousVersion?: DiaryEntry) => Promise<void>;
  deleteEntry: (entry: DiaryEntry) => Promise<void>;
}

/** Returns the older copies that an interrupted move between two months left behind. */
function findSupersededEntries(entries: readonly DiaryEntry[]): DiaryEntry[] {
  const newestById = new Map<string, DiaryEntry>();
  for (const entry of entries) {
    if (entry.updatedAt >= (newestById.get(entry.id)?.updatedAt ?? 0)) newestById.set(entry.id, entry);
  }
  return entries.filter((entry) => newestById.get(entry.id) !== entry);
}

export function createDiaryStore(storage: KeyValueStorage): DiaryStore {
  const store = createMonthlyStore({ storage, name: 'diary', recordSchema: diaryEntrySchema });

  function deleteEntry({ id, date }: DiaryEntry): Promise<void> {
    return store.updateMonth(toIsoMonth(date), (entries) => removeRecord(entries, id));
  }

  async function saveEntry(entry: DiaryEntry, previousVersion?: DiaryEntry): Promise<void> {
    const month = toIsoMonth(entry.date);
    // The new month is written first: an interruption leaves two copies, never none.
    await store.updateMonth(month, (entries) => upsertRecord(entries, entry));
    if (previousVersion && toIsoMonth(previousVersion.date) !== month) await deleteEntry(previousVersion);
  }

  async function load(): Promise<void> {
    await store.load();
    await Promise.allSettled(findSupersededEntries(listRecords(store.getState().months)).map(deleteEntry));
  }

  return { ...store, load, saveEntry, deleteEntry };
}
