import { type DiaryEntryFields, type DiaryEntryKey, EMPTY_ENTRY_DRAFT, formatDate } from '@leeward/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordActivity } from '../../../hooks/useRecordActivity';
import { useLocale } from '../../../hooks/useSettings';
import { ReviewOffer } from '../review/ReviewOffer';

import { EntryForm } from './EntryForm';
import { useAddEntry } from './useAddEntry';
import type { EntryDraftProps } from './useEntryDraft';

export function TodaySection({ draft, onChange }: EntryDraftProps): ReactNode {
  const { t } = useTranslation('diary');
  const locale = useLocale();
  const addEntry = useAddEntry();
  const recordActivity = useRecordActivity();
  const [savedEpisodeKey, setSavedEpisodeKey] = useState<DiaryEntryKey | null>(null);

  async function saveEntry(fields: DiaryEntryFields): Promise<void> {
    const { id, date, episode } = await addEntry(fields);
    onChange(EMPTY_ENTRY_DRAFT);
    setSavedEpisodeKey(episode ? { id, date } : null);
    await recordActivity({ kind: 'diary', refId: date }, { message: t('entrySaved') });
  }

  return (
    <EntryForm
      draft={draft}
      onChange={onChange}
      submitLabel={
        draft.date === null
          ? t('saveEntry')
          : t('saveForDate', { date: formatDate(draft.date, 'dayAndMonth', locale) })
      }
      onSubmit={saveEntry}
      header={
        savedEpisodeKey && <ReviewOffer entryKey={savedEpisodeKey} onClose={() => setSavedEpisodeKey(null)} />
      }
    />
  );
}
