import { z } from 'zod/v3';

import { isoDateSchema, timestampSchema } from '../dates';

const POINT_KINDS = ['read', 'practise', 'breathe', 'meditate', 'diary', 'talkdown', 'post', 'task'] as const;

export type PointKind = (typeof POINT_KINDS)[number];

export const POINT_VALUES: Record<PointKind, number> = {
  read: 10,
  practise: 5,
  breathe: 5,
  meditate: 10,
  diary: 5,
  talkdown: 5,
  post: 2,
  task: 15,
};

export const MAX_POST_POINTS_PER_DAY = 10;

export const pointEventSchema = z.object({
  id: z.string().uuid(),
  kind: z.enum(POINT_KINDS),
  refId: z.string(),
  points: z.number().int().positive(),
  at: timestampSchema,
  /** The local date at the time of the award. Travel and clock changes never move it. */
  date: isoDateSchema,
});

export type PointEvent = z.infer<typeof pointEventSchema>;

type AwardIdentity = Pick<PointEvent, 'kind' | 'refId' | 'date'>;

/** Returns the points that `award` earns after `earlierEvents`, or 0 when a daily limit applies. */
export function calculateAward(earlierEvents: readonly PointEvent[], award: AwardIdentity): number {
  const points = POINT_VALUES[award.kind];
  const sameDayEvents = earlierEvents.filter(({ kind, date }) => kind === award.kind && date === award.date);
  const isRepeat = sameDayEvents.some(({ refId }) => refId === award.refId);
  const exceedsPostLimit =
    award.kind === 'post' && sumPoints(sameDayEvents) + points > MAX_POST_POINTS_PER_DAY;
  return isRepeat || exceedsPostLimit ? 0 : points;
}

export function sumPoints(events: readonly { points: number }[]): number {
  return events.reduce((total, { points }) => total + points, 0);
}
