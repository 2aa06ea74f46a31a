import { type IsoDate, toDayNumber } from '../dates';
import {
  listPartitions,
  listRecordsInRange,
  memoizeByPartition,
  type RecordsByMonth,
} from '../recordsByMonth';

import { type PointEvent, sumPoints } from './pointEvent';

export interface PointSummary {
  totalPoints: number;
  todayPoints: number;
  streakDays: number;
}

interface MonthSummary {
  points: number;
  /** Day numbers with at least one event, newest first. */
  activeDays: number[];
}

const summarizeMonth = memoizeByPartition((events: readonly PointEvent[]): MonthSummary => {
  const dates = [...new Set(events.map(({ date }) => date))];
  return { points: sumPoints(events), activeDays: dates.sort().reverse().map(toDayNumber) };
});

/** A streak that reached yesterday still stands until today ends. */
function countStreakDays(monthsNewestFirst: readonly MonthSummary[], today: number): number {
  let streakDays = 0;
  let previousDay = today;
  for (const { activeDays } of monthsNewestFirst) {
    // After a flight westwards, an event can be dated later than today.
    for (const day of activeDays.filter((activeDay) => activeDay <= today)) {
      if (previousDay - day > 1) return streakDays;
      streakDays += 1;
      previousDay = day;
    }
  }
  return streakDays;
}

export function summarizePoints(months: RecordsByMonth<PointEvent>, today: IsoDate): PointSummary {
  const summaries = listPartitions(months).map(summarizeMonth);
  return {
    totalPoints: sumPoints(summaries),
    todayPoints: sumPoints(listRecordsInRange(months, { startDate: today, endDate: today })),
    streakDays: countStreakDays(summaries, toDayNumber(today)),
  };
}
