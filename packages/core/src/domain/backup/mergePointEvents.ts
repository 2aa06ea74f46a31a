import { calculateAward, type PointEvent } from '../points';
import { groupRecords } from '../records';

/** Only events with the same key can limit each other. A day's posts share one limit. */
function getLimitKey({ date, kind, refId }: PointEvent): string {
  return kind === 'post' ? `${date}/${kind}` : `${date}/${kind}/${refId}`;
}

/** Keeps every event in `local`, and adds those in `incoming` that the daily limits allow. */
export function mergePointEvents(
  local: readonly PointEvent[],
  incoming: readonly PointEvent[],
): PointEvent[] {
  const events = [...local];
  const eventsByLimitKey = groupRecords(local, getLimitKey);
  for (const event of incoming) {
    const limitKey = getLimitKey(event);
    const earlierEvents = eventsByLimitKey.get(limitKey) ?? [];
    if (calculateAward(earlierEvents, event) === 0) continue;
    eventsByLimitKey.set(limitKey, [...earlierEvents, event]);
    events.push(event);
  }
  return events;
}
