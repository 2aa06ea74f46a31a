import type { InteroceptiveExercise } from '../content';
import { type DateRange, toDayNumber } from '../dates';
import { type DiaryEntry, type Influence, sortEntries } from '../diary';
import {
  type ExposureAttempt,
  type ExposureStep,
  filterProgressByRange,
  listStepProgress,
  type StepProgress,
} from '../exposureHierarchy';
import { calculateInsights, type Insights } from '../insights';
import { type InteroceptiveTrial, listExerciseTrials } from '../interoceptiveExposure';
import { listRecordsInRange, type RecordsByMonth } from '../recordsByMonth';

export interface SummarySources {
  diary: RecordsByMonth<DiaryEntry>;
  influences: readonly Influence[];
  exposureSteps: readonly ExposureStep[];
  exposureAttempts: RecordsByMonth<ExposureAttempt>;
  interoceptiveExercises: readonly InteroceptiveExercise[];
  interoceptiveTrials: RecordsByMonth<InteroceptiveTrial>;
}

export interface SummaryOptions {
  range: DateRange;
  includesNotes: boolean;
}

export interface TherapistSummary {
  range: DateRange;
  insights: Insights;
  /** Null when no day in the range is logged. */
  episodesPerWeek: number | null;
  attemptedSteps: StepProgress[];
  attemptCount: number;
  practisedExercises: { title: string; trials: InteroceptiveTrial[] }[];
  /** Oldest first. Empty unless `includesNotes` is set. */
  annotatedEntries: DiaryEntry[];
}

/** Weeks without entries are excluded, because they say nothing about episodes. */
function calculateEpisodesPerWeek({ weeks, episodeCount }: Insights): number | null {
  const coveredDayCount = weeks
    .filter((week) => week.episodeCount !== null)
    .reduce((total, week) => total + toDayNumber(week.endDate) - toDayNumber(week.startDate) + 1, 0);
  // The divisor is at least one week, so that a few days are never extrapolated.
  return coveredDayCount === 0 ? null : episodeCount / Math.max(1, coveredDayCount / 7);
}

function listAnnotatedEntries(diary: RecordsByMonth<DiaryEntry>, range: DateRange): DiaryEntry[] {
  return sortEntries(listRecordsInRange(diary, range).filter(({ note }) => note.trim() !== ''));
}

export function createTherapistSummary(
  sources: SummarySources,
  { range, includesNotes }: SummaryOptions,
): TherapistSummary {
  const insights = calculateInsights(sources.diary, sources.influences, range);
  const attemptedSteps = filterProgressByRange(
    listStepProgress(sources.exposureSteps, sources.exposureAttempts),
    range,
  );
  const exercises = sources.interoceptiveExercises.map(({ id, title }) => ({
    title,
    trials: listExerciseTrials(sources.interoceptiveTrials, id).filter(
      ({ date }) => date >= range.startDate && date <= range.endDate,
    ),
  }));

  return {
    range,
    insights,
    episodesPerWeek: calculateEpisodesPerWeek(insights),
    attemptedSteps,
    attemptCount: attemptedSteps.flatMap(({ finishedAttempts }) => finishedAttempts).length,
    practisedExercises: exercises.filter(({ trials }) => trials.length > 0),
    annotatedEntries: includesNotes ? listAnnotatedEntries(sources.diary, range) : [],
  };
}
