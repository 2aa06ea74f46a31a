import { type PointSummary, summarizePoints } from '@leeward/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../providers/contexts';

import { useToday } from './useToday';

/** Returns null until the history has loaded, so that a partial total is never shown as final. */
export function usePointSummary(): PointSummary | null {
  const { status, months } = useStore(useStores().points);
  const today = useToday();
  return useMemo(
    () => (status === 'loading' ? null : summarizePoints(months, today)),
    [status, months, today],
  );
}
