import { deleteExposureStep } from '@leeward/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';

export function DeleteStepButton({
  stepId,
  onDeleted,
}: {
  stepId: string;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation(['exposureHierarchy', 'common']);
  const stores = useStores();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteStep, isDeleting] = useSaveAction(async () => {
    await deleteExposureStep(stores, stepId);
    onDeleted();
    showToast({ kind: 'success', message: t('editor.deleted') });
  });

  return (
    <>
      <Button variant="danger" label={t('editor.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('editor.deleteTitle')}
          message={t('editor.deleteBody')}
          confirmLabel={t('common:delete')}
          isBusy={isDeleting}
          onConfirm={deleteStep}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
