import { z } from 'zod/v3';

import { isoDateSchema, timestampSchema, toIsoDate } from '../dates';
import { groupRecords } from '../records';
import { memoizeByPartition, type RecordsByMonth } from '../recordsByMonth';

export const MAX_PREDICTION_LENGTH = 200;
export const MAX_SAFETY_HABIT_LENGTH = 80;
export const MAX_OBSERVATION_LENGTH = 500;
export const PREDICTION_RESULTS = ['no', 'partly', 'yes'] as const;

const percentSchema = z.number().int().min(0).max(100);

const exposurePlanSchema = z.object({
  prediction: z.string().min(1).max(MAX_PREDICTION_LENGTH),
  beliefBeforePercent: percentSchema,
  omittedSafetyHabit: z.string().max(MAX_SAFETY_HABIT_LENGTH),
});

const exposureOutcomeSchema = z.object({
  /** Whether the prediction came true. */
  result: z.enum(PREDICTION_RESULTS),
  observation: z.string().max(MAX_OBSERVATION_LENGTH),
  beliefAfterPercent: percentSchema,
});

export const exposureAttemptSchema = exposurePlanSchema.extend({
  id: z.string().uuid(),
  stepId: z.string().uuid(),
  /** The local date on which the attempt started. */
  date: isoDateSchema,
  /** Null while the attempt is in progress. */
  outcome: exposureOutcomeSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type ExposurePlan = z.infer<typeof exposurePlanSchema>;
export type ExposureOutcome = z.infer<typeof exposureOutcomeSchema>;
export type ExposureAttempt = z.infer<typeof exposureAttemptSchema>;
export type FinishedAttempt = ExposureAttempt & { outcome: ExposureOutcome };

export interface StepAttempts {
  /** Oldest first. */
  finishedAttempts: FinishedAttempt[];
  activeAttempt: ExposureAttempt | null;
}

export function createExposureAttempt(
  plan: ExposurePlan & Pick<ExposureAttempt, 'id' | 'stepId'>,
  now: Date,
): ExposureAttempt {
  return {
    ...plan,
    prediction: plan.prediction.trim(),
    omittedSafetyHabit: plan.omittedSafetyHabit.trim(),
    date: toIsoDate(now),
    outcome: null,
    createdAt: now.getTime(),
    updatedAt: now.getTime(),
  };
}

function isAttemptFinished(attempt: ExposureAttempt): attempt is FinishedAttempt {
  return attempt.outcome !== null;
}

const groupMonthByStep = memoizeByPartition((attempts: readonly ExposureAttempt[]) =>
  groupRecords(attempts, ({ stepId }) => stepId),
);

/** Returns the attempts at one step, oldest first. */
export function listStepAttempts(months: RecordsByMonth<ExposureAttempt>, stepId: string): ExposureAttempt[] {
  return Object.values(months)
    .flatMap((attempts) => groupMonthByStep(attempts).get(stepId) ?? [])
    .sort((first, second) => first.createdAt - second.createdAt);
}

export function getStepAttempts(months: RecordsByMonth<ExposureAttempt>, stepId: string): StepAttempts {
  const attempts = listStepAttempts(months, stepId);
  return {
    finishedAttempts: attempts.filter(isAttemptFinished),
    activeAttempt: attempts.find(({ outcome }) => outcome === null) ?? null,
  };
}

export function countPredictionResults(
  attempts: readonly FinishedAttempt[],
): Record<ExposureOutcome['result'], number> {
  const counts = { no: 0, partly: 0, yes: 0 };
  for (const { outcome } of attempts) counts[outcome.result] += 1;
  return counts;
}

/** Returns the belief before the first of `attempts`, followed by the belief after each. */
export function listBeliefPercents(attempts: readonly FinishedAttempt[]): number[] {
  const initialBelief = attempts.slice(0, 1).map(({ beliefBeforePercent }) => beliefBeforePercent);
  return [...initialBelief, ...attempts.map(({ outcome }) => outcome.beliefAfterPercent)];
}
