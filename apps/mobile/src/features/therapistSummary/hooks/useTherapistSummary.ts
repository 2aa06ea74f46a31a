import { createTherapistSummary, type SummaryOptions, type TherapistSummary } from '@leeward/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useContent } from '../../../content/useContent';
import { useInfluences } from '../../../hooks/useInfluences';
import { useStores } from '../../../providers/contexts';

export function useTherapistSummary({ range, includesNotes }: SummaryOptions): TherapistSummary {
  const stores = useStores();
  const diary = useStore(stores.diary).months;
  const influences = useInfluences();
  const exposureSteps = useStore(stores.exposureSteps).value;
  const exposureAttempts = useStore(stores.exposureAttempts).months;
  const { interoceptiveExercises } = useContent();
  const interoceptiveTrials = useStore(stores.interoceptiveTrials).months;

  const sources = useMemo(
    () => ({
      diary,
      influences,
      exposureSteps,
      exposureAttempts,
      interoceptiveExercises,
      interoceptiveTrials,
    }),
    [diary, influences, exposureSteps, exposureAttempts, interoceptiveExercises, interoceptiveTrials],
  );
  return useMemo(
    () => createTherapistSummary(sources, { range, includesNotes }),
    [sources, range, includesNotes],
  );
}
