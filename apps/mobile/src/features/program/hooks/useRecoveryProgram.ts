import {
  createProgramInput,
  getDailyTask,
  getRecoveryProgram,
  type IsoDate,
  type ProgramTask,
  type RecoveryProgram,
} from '@leeward/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useContent } from '../../../content/useContent';
import { useToday } from '../../../hooks/useToday';
import { useStores } from '../../../providers/contexts';

export interface ProgramOverview extends RecoveryProgram {
  dailyTask: ProgramTask | null;
  startDate: IsoDate | null;
}

/** Returns null until the history has been read in full. */
export function useRecoveryProgram(): ProgramOverview | null {
  const stores = useStores();
  const content = useContent();
  const today = useToday();
  const points = useStore(stores.points);
  const taskSchedule = useStore(stores.taskSchedule);
  const healthScreening = useStore(stores.healthScreening);

  return useMemo(() => {
    const input = createProgramInput({ points, taskSchedule, healthScreening }, { content, today });
    if (!input) return null;
    return {
      ...getRecoveryProgram(input),
      dailyTask: getDailyTask(input),
      startDate: input.history.startDate,
    };
  }, [points, taskSchedule, healthScreening, content, today]);
}
