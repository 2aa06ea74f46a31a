import { type DiaryEntry, type DiaryEntryFields, reviseEntry } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';

import { EntryForm } from './EntryForm';
import { useEntryDraft } from './useEntryDraft';

export function EntryEditor({ entry }: { entry: DiaryEntry }): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const navigation = useNavigation();
  const { diary } = useStores();
  const showToast = useShowToast();
  const [draft, changeDraft] = useEntryDraft(entry);
  const [discardSheet, allowLeaving] = useUnsavedChangesGuard(draft !== entry);

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function saveChanges(fields: DiaryEntryFields): Promise<void> {
    await diary.saveEntry(reviseEntry(entry, fields, new Date()), entry);
    closeEditor();
    showToast({ kind: 'success', message: t('entrySaved') });
  }

  const [undoDeletion] = useSaveAction(() => diary.saveEntry(entry));

  const [deleteEntry] = useSaveAction(async () => {
    await diary.deleteEntry(entry);
    closeEditor();
    showToast({
      kind: 'success',
      message: t('entryDeleted'),
      action: { label: t('common:undo'), onPress: undoDeletion },
    });
  });

  return (
    <Screen>
      <NavigationBar title={t('editEntry')}>
        <IconButton icon={Trash} label={t('deleteEntry')} onPress={deleteEntry} />
      </NavigationBar>
      <EntryForm draft={draft} onChange={changeDraft} submitLabel={t('saveChanges')} onSubmit={saveChanges} />
      {discardSheet}
    </Screen>
  );
}
