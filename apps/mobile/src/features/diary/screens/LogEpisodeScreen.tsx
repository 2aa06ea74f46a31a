import { type DiaryEntryFields, EPISODE_ENTRY_DRAFT } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { useLeaveHelpFlow } from '../../../hooks/useLeaveHelpFlow';
import { useRecordActivity } from '../../../hooks/useRecordActivity';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useShowToast } from '../../../providers/ToastProvider';
import { EntryForm } from '../entry/EntryForm';
import { useAddEntry } from '../entry/useAddEntry';
import { useEntryDraft } from '../entry/useEntryDraft';

export function LogEpisodeScreen(): ReactNode {
  const { t } = useTranslation('diary');
  const navigation = useNavigation();
  const addEntry = useAddEntry();
  const recordActivity = useRecordActivity();
  const leaveHelpFlow = useLeaveHelpFlow();
  const showToast = useShowToast();
  const [draft, changeDraft] = useEntryDraft(EPISODE_ENTRY_DRAFT);
  const [discardSheet, allowLeaving] = useUnsavedChangesGuard(draft.note.trim() !== '');

  async function saveEpisode(fields: DiaryEntryFields, { opensReview = false } = {}): Promise<void> {
    const { id, date, episode } = await addEntry(fields);
    allowLeaving();
    leaveHelpFlow();
    if (opensReview) navigation.navigate('EpisodeReview', { id, date });
    else showToast({ kind: 'success', message: t(episode ? 'episodeLogged' : 'entrySaved') });
    await recordActivity({ kind: 'diary', refId: date }, { feedback: 'none' });
  }

  const reviewAction = {
    label: t('review.saveAndStart'),
    icon: Lightbulb,
    onSubmit: (fields: DiaryEntryFields) => saveEpisode(fields, { opensReview: true }),
  };

  return (
    <Screen>
      <NavigationBar title={t('logEpisode')} />
      <EntryForm
        draft={draft}
        onChange={changeDraft}
        submitLabel={t('saveEntry')}
        onSubmit={saveEpisode}
        secondaryAction={draft.episode ? reviewAction : undefined}
      />
      {discardSheet}
    </Screen>
  );
}
