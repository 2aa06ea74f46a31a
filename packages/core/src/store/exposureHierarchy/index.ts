import { z } from 'zod/v3';

import { toIsoMonth } from '../../domain/dates';
import {
  type ExposureAttempt,
  exposureAttemptSchema,
  type ExposureStep,
  exposureStepSchema,
  listStepAttempts,
} from '../../domain/exposureHierarchy';
import { removeRecord, upsertRecord } from '../../domain/records';
import { createDocumentStore, type DocumentStore } from '../documentStore';
import type { KeyValueStorage } from '../keyValueStorage';
import { createMonthlyStore, type MonthlyStore } from '../monthlyStore';
import { WriteRefusedError } from '../storedValue';

const ATTEMPTS_STORE_NAME = 'exposureAttempts';

export interface ExposureStores {
  exposureSteps: DocumentStore<ExposureStep[]>;
  exposureAttempts: MonthlyStore<ExposureAttempt>;
}

export function createExposureStores(storage: KeyValueStorage): ExposureStores {
  return {
    exposureSteps: createDocumentStore<ExposureStep[]>({
      storage,
      key: 'exposureSteps',
      schema: z.array(exposureStepSchema),
      defaultValue: [],
    }),
    exposureAttempts: createMonthlyStore({
      storage,
      name: ATTEMPTS_STORE_NAME,
      recordSchema: exposureAttemptSchema,
    }),
  };
}

export function saveExposureAttempt(
  { exposureAttempts }: ExposureStores,
  attempt: ExposureAttempt,
): Promise<void> {
  return exposureAttempts.updateMonth(toIsoMonth(attempt.date), (attempts) =>
    upsertRecord(attempts, attempt),
  );
}

export function deleteExposureAttempt(
  { exposureAttempts }: ExposureStores,
  { id, date }: ExposureAttempt,
): Promise<void> {
  return exposureAttempts.updateMonth(toIsoMonth(date), (attempts) => removeRecord(attempts, id));
}

/** Deletes the attempts first, and only when all can be read, so that none is left without its step. */
export async function deleteExposureStep(
  { exposureSteps, exposureAttempts }: ExposureStores,
  stepId: string,
): Promise<void> {
  await exposureAttempts.load();
  const { status, months } = exposureAttempts.getState();
  if (status === 'unreadable' || status === 'invalid')
    throw new WriteRefusedError(ATTEMPTS_STORE_NAME, status);

  for (const month of new Set(listStepAttempts(months, stepId).map(({ date }) => toIsoMonth(date)))) {
    await exposureAttempts.updateMonth(month, (attempts) =>
      attempts.filter((attempt) => attempt.stepId !== stepId),
    );
  }
  await exposureSteps.update((steps) => removeRecord(steps, stepId));
}
