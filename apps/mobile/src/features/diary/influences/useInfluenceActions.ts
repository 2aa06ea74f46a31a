import { deleteInfluence, type Influence, saveInfluence } from '@leeward/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveAction } from '../../../hooks/useSaveAction';
import { useLocale } from '../../../hooks/useSettings';
import { useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';

interface InfluenceActions {
  submitInfluence: (influence: Omit<Influence, 'updatedAt'>, confirmation?: string) => void;
  requestDeletion: (influence: Influence) => void;
  isSaving: boolean;
  isDeletionRefused: boolean;
}

export function useInfluenceActions(onSuccess: (influenceId: string) => void): InfluenceActions {
  const { t } = useTranslation(['influences', 'common']);
  const stores = useStores();
  const locale = useLocale();
  const showToast = useShowToast();
  const [isDeletionRefused, setIsDeletionRefused] = useState(false);

  const [submitInfluence, isSaving] = useSaveAction(
    async (influence: Omit<Influence, 'updatedAt'>, confirmation?: string) => {
      await saveInfluence(stores.influences, { ...influence, updatedAt: Date.now() }, locale);
      onSuccess(influence.id);
      if (confirmation !== undefined) showToast({ kind: 'success', message: confirmation });
    },
  );

  const [undoDeletion] = useSaveAction((influence: Influence) =>
    saveInfluence(stores.influences, influence, locale),
  );

  const [requestDeletion] = useSaveAction(async (influence: Influence) => {
    const outcome = await deleteInfluence(stores, influence, { locale, now: new Date() });
    if (outcome === 'refused') {
      setIsDeletionRefused(true);
      return;
    }

    onSuccess(influence.id);
    if (outcome === 'archived') {
      showToast({ kind: 'success', message: t('archivedInstead') });
      return;
    }
    const action = { label: t('common:undo'), onPress: () => undoDeletion(influence) };
    showToast({ kind: 'success', message: t('deleted'), action });
  });

  return { submitInfluence, requestDeletion, isSaving, isDeletionRefused };
}
