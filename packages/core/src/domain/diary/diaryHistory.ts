import { type DateRange, type IsoDate, toIsoMonth } from '../dates';
import { listPartitions, memoizeByPartition, type RecordsByMonth } from '../recordsByMonth';

import type { DiaryEntry } from './diaryEntry';

/** Identifies an entry and the month that stores it. */
export type DiaryEntryKey = Pick<DiaryEntry, 'id' | 'date'>;

export interface DiaryDay {
  date: IsoDate;
  /** Newest first. */
  entries: DiaryEntry[];
}

/** Sorts by date, then by time of creation, oldest first. */
export function sortEntries(entries: readonly DiaryEntry[]): DiaryEntry[] {
  return [...entries].sort((first, second) => {
    if (first.date === second.date) return first.createdAt - second.createdAt;
    return first.date < second.date ? -1 : 1;
  });
}

/** Returns the logged days, newest first. */
export function groupEntriesByDay(entries: readonly DiaryEntry[]): DiaryDay[] {
  const days: DiaryDay[] = [];
  for (const entry of sortEntries(entries).reverse()) {
    const currentDay = days.at(-1);
    if (currentDay?.date === entry.date) currentDay.entries.push(entry);
    else days.push({ date: entry.date, entries: [entry] });
  }
  return days;
}

const groupPartitionByDay = memoizeByPartition(groupEntriesByDay);

/** Returns whole months of days, newest first, and stops once it has `minimumDayCount` days. */
export function listRecentDiaryDays(months: RecordsByMonth<DiaryEntry>, minimumDayCount: number): DiaryDay[] {
  const days: DiaryDay[] = [];
  for (const entries of listPartitions(months)) {
    if (days.length >= minimumDayCount) break;
    days.push(...groupPartitionByDay(entries));
  }
  return days;
}

export function findEntry(months: RecordsByMonth<DiaryEntry>, key: DiaryEntryKey): DiaryEntry | undefined {
  return months[toIsoMonth(key.date)]?.find(({ id }) => id === key.id);
}

function findFirstEntryDate(months: RecordsByMonth<DiaryEntry>): IsoDate | undefined {
  return sortEntries(listPartitions(months).at(-1) ?? [])[0]?.date;
}

/** Spans every entry and `today`. An entry from a time zone farther east can be dated after `today`. */
export function getFullDiaryRange(months: RecordsByMonth<DiaryEntry>, today: IsoDate): DateRange {
  const firstDate = findFirstEntryDate(months) ?? today;
  const lastDate = listRecentDiaryDays(months, 1)[0]?.date ?? today;
  return { startDate: firstDate < today ? firstDate : today, endDate: lastDate > today ? lastDate : today };
}

export function findLatestUnreviewedEpisode(entries: readonly DiaryEntry[]): DiaryEntry | undefined {
  return sortEntries(entries.filter(({ episode, review }) => episode && !review)).at(-1);
}
