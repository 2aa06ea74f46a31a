import type { DateRange } from '../dates';
import type { RecordsByMonth } from '../recordsByMonth';

import { type ExposureAttempt, getStepAttempts, type StepAttempts } from './exposureAttempt';
import { type ExposureStep, sortExposureSteps } from './exposureStep';

export interface StepProgress extends StepAttempts {
  step: ExposureStep;
}

/** Pairs each step with its attempts, in the order of the hierarchy. */
export function listStepProgress(
  steps: readonly ExposureStep[],
  months: RecordsByMonth<ExposureAttempt>,
): StepProgress[] {
  return sortExposureSteps(steps).map((step) => ({ step, ...getStepAttempts(months, step.id) }));
}

/** Prefers a step with an attempt in progress to the first uncompleted step. */
export function findCurrentStep(hierarchy: readonly StepProgress[]): StepProgress | undefined {
  return (
    hierarchy.find(({ activeAttempt }) => activeAttempt) ?? hierarchy.find(({ step }) => !step.isCompleted)
  );
}

/** Keeps the finished attempts that started within the range, and the steps that have any. */
export function filterProgressByRange(
  hierarchy: readonly StepProgress[],
  { startDate, endDate }: DateRange,
): StepProgress[] {
  return hierarchy
    .map((progress) => ({
      ...progress,
      finishedAttempts: progress.finishedAttempts.filter(({ date }) => date >= startDate && date <= endDate),
    }))
    .filter(({ finishedAttempts }) => finishedAttempts.length > 0);
}
