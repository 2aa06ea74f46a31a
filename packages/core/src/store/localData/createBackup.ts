import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, type BackupData } from '../../domain/backup';
import { listRecords } from '../../domain/recordsByMonth';
import type { Stores } from '../stores';

import { loadUserData } from './loadUserData';
import { collectRecoveryData } from './recoveryData';
import { runExclusively } from './runExclusively';

function collectBackupData(stores: Stores): BackupData {
  const { appLock, ...settings } = stores.settings.getState().value;
  return {
    settings,
    breathing: stores.breathing.getState().value,
    progress: stores.progress.getState().value,
    influences: stores.influences.getState().value,
    diary: listRecords(stores.diary.getState().months),
    points: listRecords(stores.points.getState().months),
    ...collectRecoveryData(stores),
  };
}

/** Collects everything that can be read. The caller must tell the user when `isComplete` is false. */
export function createBackup(stores: Stores, now: Date): Promise<Backup> {
  return runExclusively(stores, async () => {
    const isComplete = await loadUserData(stores);
    const data = collectBackupData(stores);
    return { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt: now.getTime(), isComplete, data };
  });
}
