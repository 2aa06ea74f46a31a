import { createTherapistSummary, type SummaryOptions, type TherapistSummary } from '@leeward/core';
import { useStore } from 'zustand';

import { useContent } from '../../../content/useContent';
import { useInfluences } from '../../../hooks/useInfluences';
import { useStores } from '../../../providers/contexts';

export function useTherapistSummary(options: SummaryOptions): TherapistSummary {
  const stores = useStores();
  const sources = {
    diary: useStore(stores.diary).months,
    influences: useInfluences(),
    exposureSteps: useStore(stores.exposureSteps).value,
    exposureAttempts: useStore(stores.exposureAttempts).months,
    interoceptiveExercises: useContent().interoceptiveExercises,
    interoceptiveTrials: useStore(stores.interoceptiveTrials).months,
  };
  return createTherapistSummary(sources, options);
}
