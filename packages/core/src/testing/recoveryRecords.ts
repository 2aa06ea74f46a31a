import type { ExposureStep, FinishedAttempt } from '../domain/exposureHierarchy';
import type { HealthScreening, InteroceptiveTrial } from '../domain/interoceptiveExposure';
import { formatId } from '../store/localData/testing/testRecords';

export const CLEARED_SCREENING: HealthScreening = {
  result: 'cleared',
  includesDailyTasks: false,
  updatedAt: 1,
};

export function buildStep(index: number, fields: Partial<ExposureStep> = {}): ExposureStep {
  return {
    id: formatId(index),
    situation: `Situation ${index}`,
    difficulty: 5,
    position: index,
    isCompleted: false,
    updatedAt: 1,
    ...fields,
  };
}

export function buildAttempt(index: number, fields: Partial<FinishedAttempt> = {}): FinishedAttempt {
  return {
    id: formatId(index),
    stepId: formatId(0),
    date: '2027-01-05',
    prediction: 'I will collapse',
    beliefBeforePercent: 80,
    omittedSafetyHabit: '',
    outcome: { result: 'no', observation: '', beliefAfterPercent: 50 },
    createdAt: index,
    updatedAt: 1,
    ...fields,
  };
}

export function buildTrial(index: number, fields: Partial<InteroceptiveTrial> = {}): InteroceptiveTrial {
  return {
    id: formatId(index),
    exerciseId: 'head-turning',
    date: '2027-01-05',
    durationS: 30,
    expectedFear: 7,
    actualFear: 4,
    similarity: 6,
    createdAt: index,
    updatedAt: 1,
    ...fields,
  };
}
