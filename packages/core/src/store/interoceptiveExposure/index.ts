import { toIsoMonth } from '../../domain/dates';
import {
  type HealthScreening,
  healthScreeningSchema,
  type InteroceptiveTrial,
  interoceptiveTrialSchema,
} from '../../domain/interoceptiveExposure';
import { upsertRecord } from '../../domain/records';
import { createDocumentStore, type DocumentStore } from '../documentStore';
import type { KeyValueStorage } from '../keyValueStorage';
import { createMonthlyStore, type MonthlyStore } from '../monthlyStore';

export interface InteroceptiveStores {
  /** The value is null until the user has answered the health questions. */
  healthScreening: DocumentStore<HealthScreening | null>;
  interoceptiveTrials: MonthlyStore<InteroceptiveTrial>;
}

export function createInteroceptiveStores(storage: KeyValueStorage): InteroceptiveStores {
  return {
    healthScreening: createDocumentStore({
      storage,
      key: 'healthScreening',
      schema: healthScreeningSchema.nullable(),
      defaultValue: null,
    }),
    interoceptiveTrials: createMonthlyStore({
      storage,
      name: 'interoceptiveTrials',
      recordSchema: interoceptiveTrialSchema,
    }),
  };
}

export function saveInteroceptiveTrial(
  { interoceptiveTrials }: InteroceptiveStores,
  trial: InteroceptiveTrial,
): Promise<void> {
  return interoceptiveTrials.updateMonth(toIsoMonth(trial.date), (trials) => upsertRecord(trials, trial));
}
