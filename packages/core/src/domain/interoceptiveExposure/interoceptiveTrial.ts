import { z } from 'zod/v3';

import { isoDateSchema, timestampSchema, toIsoDate } from '../dates';
import { anxietyLevelSchema } from '../diary';
import { listRecords, type RecordsByMonth } from '../recordsByMonth';

/** A shorter trial is saved, but earns no points and completes no task. */
export const MIN_REWARDED_TRIAL_DURATION_S = 10;

const RISING_FEAR_DAY_COUNT = 3;

export const interoceptiveTrialSchema = z.object({
  id: z.string().uuid(),
  exerciseId: z.string().min(1),
  date: isoDateSchema,
  durationS: z.number().int().min(0),
  /** Rated before the exercise. */
  expectedFear: anxietyLevelSchema,
  /** Rated after the exercise. */
  actualFear: anxietyLevelSchema,
  /** How closely the sensations matched the user's attacks, from 0 to 10. */
  similarity: anxietyLevelSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type InteroceptiveTrial = z.infer<typeof interoceptiveTrialSchema>;

export function createInteroceptiveTrial(
  fields: Omit<InteroceptiveTrial, 'date' | 'createdAt' | 'updatedAt'>,
  now: Date,
): InteroceptiveTrial {
  return { ...fields, date: toIsoDate(now), createdAt: now.getTime(), updatedAt: now.getTime() };
}

/** Returns the trials of one exercise, oldest first. */
export function listExerciseTrials(
  months: RecordsByMonth<InteroceptiveTrial>,
  exerciseId: string,
): InteroceptiveTrial[] {
  return listRecords(months)
    .filter((trial) => trial.exerciseId === exerciseId)
    .sort((first, second) => first.createdAt - second.createdAt);
}

/** True when the day's last fear rating rose across the three latest practice days. `trials` is oldest first. */
export function isFearRising(trials: readonly InteroceptiveTrial[]): boolean {
  const fearByDate = new Map(trials.map(({ date, actualFear }) => [date, actualFear]));
  const levels = [...fearByDate.values()].slice(-RISING_FEAR_DAY_COUNT);
  return (
    levels.length === RISING_FEAR_DAY_COUNT &&
    levels.every((level, index) => level > (levels[index - 1] ?? -Infinity))
  );
}
