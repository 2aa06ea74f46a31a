import { z } from 'zod/v3';

import { isoDateSchema, timestampSchema, toIsoDate } from '../dates';
import { removeRecord, upsertRecord } from '../records';

/** `id` is the id of the skipped task. */
export const skippedTaskSchema = z.object({
  id: z.string(),
  date: isoDateSchema,
  updatedAt: timestampSchema,
});

export const taskScheduleSchema = z.object({
  /** Holds the task of `date` in place when the content or the user's opt-in changes on that day. */
  assignment: z.object({ taskId: z.string(), date: isoDateSchema }).nullable(),
  skippedTasks: z.array(skippedTaskSchema),
});

export type TaskSchedule = z.infer<typeof taskScheduleSchema>;

export const EMPTY_TASK_SCHEDULE: TaskSchedule = { assignment: null, skippedTasks: [] };

export function skipTask({ skippedTasks }: TaskSchedule, taskId: string, now: Date): TaskSchedule {
  const skippedTask = { id: taskId, date: toIsoDate(now), updatedAt: now.getTime() };
  return { assignment: null, skippedTasks: upsertRecord(skippedTasks, skippedTask) };
}

export function restoreSkippedTask({ skippedTasks }: TaskSchedule, taskId: string, now: Date): TaskSchedule {
  return { assignment: { taskId, date: toIsoDate(now) }, skippedTasks: removeRecord(skippedTasks, taskId) };
}
