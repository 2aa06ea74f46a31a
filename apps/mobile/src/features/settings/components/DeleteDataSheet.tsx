import { deleteLocalData } from '@leeward/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices, useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';

import { WarningNotice } from './WarningNotice';

export function DeleteDataSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const services = useServices();
  const stores = useStores();
  const showToast = useShowToast();
  const [hasFailed, setHasFailed] = useState(false);

  /** A new Tabs route remounts every form. A help flow that the user opened meanwhile stays on top. */
  function resetNavigation(): void {
    navigation.dispatch(({ routes }) => {
      const helpIndex = routes.findIndex(({ name }) => name === 'HelpNow');
      const helpRoutes = helpIndex === -1 ? [] : routes.slice(helpIndex);
      return CommonActions.reset({
        index: helpRoutes.length,
        routes: [{ name: 'Tabs' }, ...helpRoutes.map(({ key, name, params }) => ({ key, name, params }))],
      });
    });
  }

  const [deleteData, isDeleting] = useSaveAction(async () => {
    try {
      await deleteLocalData(stores, services);
      resetNavigation();
      showToast({ kind: 'success', message: t('deleteData.done') });
    } catch {
      setHasFailed(true);
    }
  });

  function openBackup(): void {
    onClose();
    navigation.navigate('Backup');
  }

  return (
    <ConfirmSheet
      title={t('deleteData.question')}
      message={t('deleteData.message')}
      confirmLabel={t('deleteData.confirm')}
      isBusy={isDeleting}
      onConfirm={deleteData}
      onClose={onClose}
    >
      {hasFailed && <WarningNotice message={t('deleteData.failed')} />}
      {!hasFailed && (
        <Button
          variant="secondary"
          label={t('deleteData.backUpFirst')}
          isDisabled={isDeleting}
          onPress={openBackup}
        />
      )}
    </ConfirmSheet>
  );
}
