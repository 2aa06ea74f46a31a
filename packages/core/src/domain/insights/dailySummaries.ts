import type { IsoDate } from '../dates';
import { type DiaryEntry, groupEntriesByDay } from '../diary';

export interface DailySummary {
  date: IsoDate;
  meanLevel: number;
  episodeCount: number;
  influenceIds: ReadonlySet<string>;
}

function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns one summary per logged day, oldest first. Unlogged days are absent. */
export function summarizeDays(entries: readonly DiaryEntry[]): DailySummary[] {
  return groupEntriesByDay(entries)
    .reverse()
    .map((day) => ({
      date: day.date,
      meanLevel: calculateMean(day.entries.map(({ anxietyLevel }) => anxietyLevel)),
      episodeCount: day.entries.filter(({ episode }) => episode).length,
      influenceIds: new Set(day.entries.flatMap(({ influenceIds }) => influenceIds)),
    }));
}

/** Weights every day equally, however many entries it has. `days` must not be empty. */
export function calculateMeanLevel(days: readonly DailySummary[]): number {
  return calculateMean(days.map(({ meanLevel }) => meanLevel));
}
