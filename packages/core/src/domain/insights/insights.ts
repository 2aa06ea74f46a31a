import type { DateRange } from '../dates';
import type { DiaryEntry, Influence } from '../diary';
import { listRecordsInRange, type RecordsByMonth } from '../recordsByMonth';

import { calculateMeanLevel, type DailySummary, summarizeDays } from './dailySummaries';
import { type InfluenceAssociation, listInfluenceAssociations } from './influenceAssociations';
import { type ReviewSummary, summarizeReviews } from './reviewSummary';
import { countEpisodesByWeek, type WeeklyEpisodes } from './weeklyEpisodes';

export interface Insights {
  days: DailySummary[];
  /** Null when no day in the range is logged. */
  meanLevel: number | null;
  episodeCount: number;
  weeks: WeeklyEpisodes[];
  associations: InfluenceAssociation[];
  reviews: ReviewSummary;
}

/** Reads only the months that overlap `range`. */
export function calculateInsights(
  months: RecordsByMonth<DiaryEntry>,
  influences: readonly Influence[],
  range: DateRange,
): Insights {
  const entries = listRecordsInRange(months, range);
  const days = summarizeDays(entries);
  return {
    days,
    meanLevel: days.length === 0 ? null : calculateMeanLevel(days),
    episodeCount: entries.filter(({ episode }) => episode).length,
    weeks: countEpisodesByWeek(days, range),
    associations: listInfluenceAssociations(days, influences),
    reviews: summarizeReviews(entries),
  };
}
