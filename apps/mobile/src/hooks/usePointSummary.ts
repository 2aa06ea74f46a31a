import { type PointSummary, summarizePoints } from '@leeward/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../providers/contexts';

import { useToday } from './useToday';

/** Returns null while the history loads and when none of it can be read, so that neither shows as 0 points. */
export function usePointSummary(): PointSummary | null {
  const { status, months } = useStore(useStores().points);
  const today = useToday();
  const isKnown = status === 'ready' || (status !== 'loading' && Object.keys(months).length > 0);
  return useMemo(() => (isKnown ? summarizePoints(months, today) : null), [isKnown, months, today]);
}
