import { type Activity, POINT_KIND_BY_ACTIVITY } from '../domain/activity';

import { completeDailyTask, type ProgramContext, type ProgramStores } from './program';

export interface ActivityAward {
  /** The points for the activity itself. */
  points: number;
  /** 0 unless the activity completed today's task. Null when that completion could not be saved. */
  taskPoints: number | null;
}

/** Awards the points for a finished activity, and completes today's task if it asks for that activity. */
export async function recordActivity(
  stores: ProgramStores,
  activity: Activity,
  context: ProgramContext,
): Promise<ActivityAward> {
  const points = await stores.points.awardPoints(POINT_KIND_BY_ACTIVITY[activity.kind], activity.refId);
  const taskPoints = await completeDailyTask(stores, activity, context).catch(() => null);
  return { points, taskPoints };
}
