import { addDays, type DateRange, getTrailingRange, toDayNumber } from '../dates';

import type { DailySummary } from './dailySummaries';

const DAYS_PER_WEEK = 7;

export interface WeeklyEpisodes extends DateRange {
  /** Null for a week without entries, which is not the same as a week without episodes. */
  episodeCount: number | null;
}

function countWeeks({ startDate, endDate }: DateRange): number {
  return Math.ceil((toDayNumber(endDate) - toDayNumber(startDate) + 1) / DAYS_PER_WEEK);
}

/** Moves the start of `range` back until its length is a multiple of seven days. */
export function extendToWholeWeeks(range: DateRange): DateRange {
  return getTrailingRange(range.endDate, countWeeks(range) * DAYS_PER_WEEK);
}

/** Returns seven-day periods, oldest first. The last ends with `range`; the first may be shorter. */
export function countEpisodesByWeek(days: readonly DailySummary[], range: DateRange): WeeklyEpisodes[] {
  const weeks = Array.from({ length: countWeeks(range) }, (_, weekIndex): WeeklyEpisodes => {
    const week = getTrailingRange(addDays(range.endDate, -weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK);
    const startDate = week.startDate < range.startDate ? range.startDate : week.startDate;
    return { ...week, startDate, episodeCount: null };
  });
  for (const { date, episodeCount } of days) {
    const week = weeks[countWeeks({ startDate: date, endDate: range.endDate }) - 1];
    if (week) week.episodeCount = (week.episodeCount ?? 0) + episodeCount;
  }
  return weeks.reverse();
}
