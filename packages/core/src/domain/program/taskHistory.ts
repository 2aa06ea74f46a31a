import type { IsoDate } from '../dates';
import type { PointEvent } from '../points';
import { listRecordsInRange, memoizeByPartition, type RecordsByMonth } from '../recordsByMonth';

export interface TaskHistory {
  completedTaskIds: ReadonlySet<string>;
  /** The id of the task that was completed today. */
  todayTaskId: string | null;
  /** The date of the first completed task. */
  startDate: IsoDate | null;
}

function isTaskEvent({ kind }: PointEvent): boolean {
  return kind === 'task';
}

const summarizeMonth = memoizeByPartition((events: readonly PointEvent[]) => {
  const taskEvents = events.filter(isTaskEvent);
  return {
    taskIds: [...new Set(taskEvents.map(({ refId }) => refId))],
    firstDate: taskEvents.map(({ date }) => date).sort()[0],
  };
});

/** The `task` point events are the only record of completed tasks. */
export function summarizeTaskHistory(months: RecordsByMonth<PointEvent>, today: IsoDate): TaskHistory {
  const summaries = Object.values(months).map(summarizeMonth);
  const todayEvents = listRecordsInRange(months, { startDate: today, endDate: today });
  return {
    completedTaskIds: new Set(summaries.flatMap(({ taskIds }) => taskIds)),
    todayTaskId: todayEvents.find(isTaskEvent)?.refId ?? null,
    startDate: summaries.flatMap(({ firstDate }) => firstDate ?? []).sort()[0] ?? null,
  };
}
