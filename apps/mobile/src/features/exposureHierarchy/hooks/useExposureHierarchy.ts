import { listStepProgress, type StepProgress } from '@leeward/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../../providers/contexts';

export function useExposureHierarchy(): StepProgress[] {
  const stores = useStores();
  const steps = useStore(stores.exposureSteps).value;
  const { months } = useStore(stores.exposureAttempts);
  return useMemo(() => listStepProgress(steps, months), [steps, months]);
}
