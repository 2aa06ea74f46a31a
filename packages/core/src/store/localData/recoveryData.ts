import { type BackupData, mergeRecords } from '../../domain/backup';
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
export function planRecoveryWrites(stores: Stores, data: RecoveryData): PlannedWrite[] {
  const { skippedTasks = [], exposureSteps = [], healthScreening = null } = data;
  return [
    () => stores.exposureSteps.update((local) => mergeRecords(local, exposureSteps)),
    ...planVersionedWrites(stores.exposureAttempts, data.exposureAttempts ?? []),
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
