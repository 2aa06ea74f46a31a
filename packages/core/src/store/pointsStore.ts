import { toIsoDate, toIsoMonth } from '../domain/dates';
import { calculateAward, type PointEvent, pointEventSchema, type PointKind } from '../domain/points';

import { createMonthlyStore, type MonthlyStore } from './monthlyStore';
import type { StoreDependencies } from './storeDependencies';

export interface PointsStore extends MonthlyStore<PointEvent> {
  /** Resolves with the points earned, which are 0 when a daily limit applies. */
  awardPoints: (kind: PointKind, refId: string) => Promise<number>;
}

export function createPointsStore({
  storage,
  createId,
  getCurrentTime,
}: Pick<StoreDependencies, 'storage' | 'createId' | 'getCurrentTime'>): PointsStore {
  const store = createMonthlyStore({ storage, name: 'points', recordSchema: pointEventSchema });

  async function awardPoints(kind: PointKind, refId: string): Promise<number> {
    const now = getCurrentTime();
    const award = { kind, refId, date: toIsoDate(now) };
    let points = 0;
    await store.updateMonth(toIsoMonth(award.date), (events) => {
      points = calculateAward(events, award);
      return points === 0 ? events : [...events, { ...award, id: createId(), points, at: now.getTime() }];
    });
    return points;
  }

  return { ...store, awardPoints };
}
