import { type DiaryEntry, type Influence, resolveInfluences } from '../diary';
import type { Locale } from '../locale';

import type { BackupData } from './backupFile';
import { type LabelledMerge, mergeLabelledRecords } from './mergeRecords';

type DiaryData = Pick<BackupData, 'influences' | 'diary'>;

/** An unedited list contributes only the defaults in use, so that it never undoes the other side's deletions. */
function listInfluencesToKeep({ influences, diary }: DiaryData, locale: Locale): Influence[] {
  const usedIds = new Set(diary.flatMap(({ influenceIds }) => influenceIds));
  return resolveInfluences(influences, locale).filter(({ id }) => influences !== null || usedIds.has(id));
}

/** Returns null when both sides have the unedited defaults. Default labels are compared in `locale`. */
export function mergeInfluences(
  local: DiaryData,
  incoming: DiaryData,
  locale: Locale,
): LabelledMerge<Influence> | null {
  if (local.influences === null && incoming.influences === null) return null;
  return mergeLabelledRecords(
    listInfluencesToKeep(local, locale),
    listInfluencesToKeep(incoming, locale),
    ({ label }) => label,
  );
}

export function replaceInfluenceIds(
  entry: DiaryEntry,
  replacementIds: ReadonlyMap<string, string>,
): DiaryEntry {
  const influenceIds = new Set(entry.influenceIds.map((id) => replacementIds.get(id) ?? id));
  return { ...entry, influenceIds: [...influenceIds] };
}
