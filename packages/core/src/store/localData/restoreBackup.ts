import {
  type BackupData,
  mergeBreathingPreferences,
  mergeInfluences,
  mergePointEvents,
  mergeProgress,
  mergeSettings,
  replaceInfluenceIds,
} from '../../domain/backup';
import type { Locale } from '../../domain/locale';
import { listRecords } from '../../domain/recordsByMonth';
import type { Stores } from '../stores';

import { IncompleteDataError, loadUserData } from './loadUserData';
import { planMonthlyWrites, type PlannedWrite, planVersionedWrites } from './monthlyWrites';
import { planRecoveryWrites } from './recoveryData';
import { runExclusively } from './runExclusively';

interface RestoreOptions {
  /** The language in which default influences are compared with the user's own. */
  locale: Locale;
  onProgress?: (fraction: number) => void;
}

/** Influences are written before the entries that refer to them. */
function planDiaryWrites({ influences, diary }: Stores, data: BackupData, locale: Locale): PlannedWrite[] {
  const local = { influences: influences.getState().value, diary: listRecords(diary.getState().months) };
  const merge = mergeInfluences(local, data, locale);
  if (!merge) return planVersionedWrites(diary, data.diary);
  const entries = data.diary.map((entry) => replaceInfluenceIds(entry, merge.replacementIds));
  return [() => influences.update(() => merge.records), ...planVersionedWrites(diary, entries)];
}

function planWrites(stores: Stores, data: BackupData, locale: Locale): PlannedWrite[] {
  return [
    ...planDiaryWrites(stores, data, locale),
    ...planMonthlyWrites(stores.points, data.points, mergePointEvents),
    ...planRecoveryWrites(stores, data),
    () => stores.progress.update((local) => mergeProgress(local, data.progress)),
    () => stores.breathing.update((local) => mergeBreathingPreferences(local, data.breathing)),
    () => stores.settings.update((local) => mergeSettings(local, data.settings)),
  ];
}

/**
 * Merges `data` into the stores. The store is consistent after every write, and a second call
 * completes an interrupted one. Rejects with `IncompleteDataError`, before any write, unless the
 * phone's own data can be read in full.
 */
export function restoreBackup(
  stores: Stores,
  data: BackupData,
  { locale, onProgress }: RestoreOptions,
): Promise<void> {
  return runExclusively(stores, async () => {
    if (!(await loadUserData(stores))) throw new IncompleteDataError();
    const writes = planWrites(stores, data, locale);
    for (const [index, runWrite] of writes.entries()) {
      await runWrite();
      onProgress?.((index + 1) / writes.length);
    }
  });
}
