import { type InteroceptiveTrial, listExerciseTrials } from '@leeward/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../../providers/contexts';

export function useExerciseTrials(exerciseId: string): InteroceptiveTrial[] {
  const { months } = useStore(useStores().interoceptiveTrials);
  return useMemo(() => listExerciseTrials(months, exerciseId), [months, exerciseId]);
}
