import type { Activity, ActivityKind } from '../activity';
import type { DailyTask } from '../content';
import { toDayNumber } from '../dates';

import {
  getRecoveryProgram,
  isTaskAllowed,
  isTaskOpen,
  type ProgramInput,
  type ProgramTask,
} from './recoveryProgram';

/** Programme tasks of these kinds return in the rotation. */
const REPEATABLE_KINDS: readonly ActivityKind[] = ['practise', 'meditate', 'interoceptive'];

function findAssignedTask(input: ProgramInput): DailyTask | undefined {
  const { assignment } = input.schedule;
  if (assignment?.date !== input.today) return undefined;
  return input.content.dailyTasks.find((task) => task.id === assignment.taskId && isTaskAllowed(task, input));
}

function findRotatingTask(input: ProgramInput): DailyTask | undefined {
  const { content, schedule, today } = input;
  const tasks = content.dailyTasks
    .filter(({ programWeek, kind }) => programWeek === null || REPEATABLE_KINDS.includes(kind))
    .filter((task) => isTaskAllowed(task, input))
    .filter((task) => !schedule.skippedTasks.some(({ id, date }) => id === task.id && date === today));
  return tasks.length === 0 ? undefined : tasks[toDayNumber(today) % tasks.length];
}

/** Returns the one task of `input.today`, or null when none is left for that day. */
export function getDailyTask(input: ProgramInput): ProgramTask | null {
  const { todayTaskId } = input.history;
  if (todayTaskId !== null) {
    const completedTask = input.content.dailyTasks.find(({ id }) => id === todayTaskId);
    return completedTask ? { ...completedTask, status: 'done' } : null;
  }

  const task =
    findAssignedTask(input) ??
    getRecoveryProgram(input).currentWeek?.tasks.find(isTaskOpen) ??
    findRotatingTask(input);
  return task ? { ...task, status: 'open' } : null;
}

/** A task with an empty `refId` accepts any activity of its kind. */
export function isTaskActivity(task: DailyTask, activity: Activity): boolean {
  return task.kind === activity.kind && (task.refId === '' || task.refId === activity.refId);
}
