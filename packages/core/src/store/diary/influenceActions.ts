import { type Influence, resolveInfluences } from '../../domain/diary';
import type { Locale } from '../../domain/locale';
import { removeRecord, upsertRecord } from '../../domain/records';
import { listRecords } from '../../domain/recordsByMonth';

import type { DiaryStore } from './diaryStore';
import type { InfluencesStore } from './influencesStore';

/** `archived`: entries use the influence. `refused`: an unread diary month might use it. */
export type InfluenceDeletionOutcome = 'deleted' | 'archived' | 'refused';

export function saveInfluence(store: InfluencesStore, influence: Influence, locale: Locale): Promise<void> {
  return store.update((stored) => upsertRecord(resolveInfluences(stored, locale), influence));
}

export async function deleteInfluence(
  { diary, influences }: { diary: DiaryStore; influences: InfluencesStore },
  influence: Influence,
  { locale, now }: { locale: Locale; now: Date },
): Promise<InfluenceDeletionOutcome> {
  const { status, months } = diary.getState();
  if (status !== 'ready') return 'refused';

  if (listRecords(months).some(({ influenceIds }) => influenceIds.includes(influence.id))) {
    await saveInfluence(influences, { ...influence, archived: true, updatedAt: now.getTime() }, locale);
    return 'archived';
  }
  await influences.update((stored) => removeRecord(resolveInfluences(stored, locale), influence.id));
  return 'deleted';
}
