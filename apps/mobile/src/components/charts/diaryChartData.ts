import {
  addDays,
  type DailySummary,
  type DateRange,
  type IsoDate,
  MAX_ANXIETY_LEVEL,
  toDayNumber,
  type WeeklyEpisodes,
} from '@leeward/core';

import type { BarDatum } from './barChartLayout';
import type { LineChartData } from './lineChartLayout';

type DateFormatter = (date: IsoDate) => string;

/** Plots daily means by date on the whole anxiety scale, and highlights days with an episode. */
export function createAnxietyChartData(
  days: readonly DailySummary[],
  { startDate, endDate }: DateRange,
  formatLabel: DateFormatter,
): LineChartData {
  const xDomain = [toDayNumber(startDate), toDayNumber(endDate)] as const;
  const middleDate = addDays(startDate, Math.round((xDomain[1] - xDomain[0]) / 2));
  return {
    points: days.map(({ date, meanLevel, episodeCount }) => ({
      x: toDayNumber(date),
      y: meanLevel,
      isHighlighted: episodeCount > 0,
    })),
    xDomain,
    yMaximum: MAX_ANXIETY_LEVEL,
    xTicks: [...new Set([startDate, middleDate, endDate])].map((date) => ({
      value: toDayNumber(date),
      label: formatLabel(date),
    })),
    yTicks: [0, MAX_ANXIETY_LEVEL / 2, MAX_ANXIETY_LEVEL].map((value) => ({ value, label: String(value) })),
    maxStep: 1,
  };
}

export function createWeeklyEpisodeChartData(
  weeks: readonly WeeklyEpisodes[],
  formatLabel: DateFormatter,
): BarDatum[] {
  return weeks.map(({ startDate, episodeCount }) => ({ label: formatLabel(startDate), value: episodeCount }));
}
