import { type Activity, POINT_KIND_BY_ACTIVITY } from '../domain/activity';

import type { Stores } from './stores';

export interface ActivityAward {
  points: number;
}

/** Awards the points for a finished activity. */
export async function recordActivity(stores: Stores, activity: Activity): Promise<ActivityAward> {
  return { points: await stores.points.awardPoints(POINT_KIND_BY_ACTIVITY[activity.kind], activity.refId) };
}
