import { type BackupData, mergeLabelledRecords, mergeRecords } from '../../domain/backup';
import { mergeHealthScreenings } from '../../domain/interoceptiveExposure';
import { listRecords } from '../../domain/recordsByMonth';
import type { Stores } from '../stores';

import { type PlannedWrite, planVersionedWrites } from './monthlyWrites';

type RecoveryData = Pick<
  BackupData,
  'skippedTasks' | 'exposureSteps' | 'exposureAttempts' | 'healthScreening' | 'interoceptiveTrials'
>;

export function collectRecoveryData(stores: Stores): RecoveryData {
  return {
    skippedTasks: stores.taskSchedule.getState().value.skippedTasks,
    exposureSteps: stores.exposureSteps.getState().value,
    exposureAttempts: listRecords(stores.exposureAttempts.getState().months),
    healthScreening: stores.healthScreening.getState().value,
    interoceptiveTrials: listRecords(stores.interoceptiveTrials.getState().months),
  };
}

/** Steps are written before the attempts that refer to them. */
function planExposureWrites({ exposureSteps, exposureAttempts }: Stores, data: RecoveryData): PlannedWrite[] {
  const { records, replacementIds } = mergeLabelledRecords(
    exposureSteps.getState().value,
    data.exposureSteps ?? [],
    ({ situation }) => situation,
  );
  const attempts = (data.exposureAttempts ?? []).map((attempt) => ({
    ...attempt,
    stepId: replacementIds.get(attempt.stepId) ?? attempt.stepId,
  }));
  return [() => exposureSteps.update(() => records), ...planVersionedWrites(exposureAttempts, attempts)];
}

export function planRecoveryWrites(stores: Stores, data: RecoveryData): PlannedWrite[] {
  const { skippedTasks = [], healthScreening = null } = data;
  return [
    ...planExposureWrites(stores, data),
    () => stores.healthScreening.update((local) => mergeHealthScreenings(local, healthScreening)),
    ...planVersionedWrites(stores.interoceptiveTrials, data.interoceptiveTrials ?? []),
    // Today's assignment is dropped, because the restored history can put the programme further on.
    () =>
      stores.taskSchedule.update((local) => ({
        assignment: null,
        skippedTasks: mergeRecords(local.skippedTasks, skippedTasks),
      })),
  ];
}
