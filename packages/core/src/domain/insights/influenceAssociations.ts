import { formatNumber } from '../../i18n/formatting';
import type { Influence } from '../diary';
import type { Locale } from '../locale';

import { calculateMeanLevel, type DailySummary } from './dailySummaries';

/** A delta needs this many logged days with the influence, and as many without it. */
export const MIN_ASSOCIATION_DAY_COUNT = 3;

/** A delta is marked as early until both groups have this many days. */
const ESTABLISHED_DAY_COUNT = 7;

export interface InfluenceAssociation {
  influence: Influence;
  dayCountWith: number;
  dayCountWithout: number;
  /** Mean level with the influence minus mean level without it, to one decimal. Null with too few days. */
  delta: number | null;
  isEarly: boolean;
}

function calculateAssociation(influence: Influence, days: readonly DailySummary[]): InfluenceAssociation {
  const daysWith = days.filter(({ influenceIds }) => influenceIds.has(influence.id));
  const daysWithout = days.filter(({ influenceIds }) => !influenceIds.has(influence.id));
  const counts = { influence, dayCountWith: daysWith.length, dayCountWithout: daysWithout.length };
  const smallerDayCount = Math.min(daysWith.length, daysWithout.length);
  if (smallerDayCount < MIN_ASSOCIATION_DAY_COUNT) return { ...counts, delta: null, isEarly: false };

  const delta = Number((calculateMeanLevel(daysWith) - calculateMeanLevel(daysWithout)).toFixed(1));
  return { ...counts, delta, isEarly: smallerDayCount < ESTABLISHED_DAY_COUNT };
}

function compareAssociations(first: InfluenceAssociation, second: InfluenceAssociation): number {
  if (first.delta !== null && second.delta !== null) return second.delta - first.delta;
  if (first.delta === second.delta) return second.dayCountWith - first.dayCountWith;
  return first.delta === null ? 1 : -1;
}

/** Lists the influences used on `days`: highest delta first, then those without a delta. */
export function listInfluenceAssociations(
  days: readonly DailySummary[],
  influences: readonly Influence[],
): InfluenceAssociation[] {
  return influences
    .map((influence) => calculateAssociation(influence, days))
    .filter(({ dayCountWith }) => dayCountWith > 0)
    .sort(compareAssociations);
}

/** Formats a rounded delta as "+3.0", "−1.8" or "0.0". Hermes on iOS ignores `signDisplay`. */
export function formatDelta(delta: number, locale: Locale): string {
  const magnitude = formatNumber(Math.abs(delta), locale, 1);
  if (delta === 0) return magnitude;
  return `${delta > 0 ? '+' : '−'}${magnitude}`;
}
