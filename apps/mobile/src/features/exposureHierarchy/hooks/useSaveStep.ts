import { type ExposureStepInput, upsertExposureStep } from '@leeward/core';
import { useTranslation } from 'react-i18next';

import { useRecordActivity } from '../../../hooks/useRecordActivity';
import { useServices, useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';

/** Returns a function that saves a step. Without `stepId` it adds one, which earns points. */
export function useSaveStep(
  stepId: string | undefined,
): (input: Omit<ExposureStepInput, 'id'>) => Promise<void> {
  const { t } = useTranslation('exposureHierarchy');
  const { createId } = useServices();
  const { exposureSteps } = useStores();
  const recordActivity = useRecordActivity();
  const showToast = useShowToast();

  return async (input) => {
    const id = stepId ?? createId();
    await exposureSteps.update((steps) => upsertExposureStep(steps, { ...input, id }, Date.now()));
    const message = t('editor.saved');
    if (stepId) showToast({ kind: 'success', message });
    else void recordActivity({ kind: 'hierarchy', refId: 'exposure-hierarchy' }, { message });
  };
}
