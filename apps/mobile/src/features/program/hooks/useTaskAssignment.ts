import { assignDailyTask } from '@leeward/core';
import { useEffect, useEffectEvent } from 'react';

import { useContent } from '../../../content/useContent';
import { useToday } from '../../../hooks/useToday';
import { useStores } from '../../../providers/contexts';

/** Fixes today's task once a day. After a failed write, the task is still derived from the history. */
export function useTaskAssignment(): void {
  const stores = useStores();
  const content = useContent();
  const today = useToday();
  const assignTask = useEffectEvent(() => assignDailyTask(stores, { content, today }));

  useEffect(() => {
    assignTask().catch(() => undefined);
  }, [today]);
}
