import type { ContentBundle, DailyTask, ProgramWeek } from '../content';
import type { IsoDate } from '../dates';

import type { TaskHistory } from './taskHistory';
import type { TaskSchedule } from './taskSchedule';

export interface ProgramInput {
  content: Pick<ContentBundle, 'dailyTasks' | 'programWeeks'>;
  today: IsoDate;
  history: TaskHistory;
  schedule: TaskSchedule;
  includesInteroceptiveTasks: boolean;
}

export type TaskStatus = 'open' | 'done' | 'skipped';

export interface ProgramTask extends DailyTask {
  status: TaskStatus;
}

export interface WeekProgress extends ProgramWeek {
  tasks: ProgramTask[];
}

export interface RecoveryProgram {
  weeks: WeekProgress[];
  /** The first week with an open task. Null after the last week. */
  currentWeek: WeekProgress | null;
}

export function isTaskAllowed({ kind }: DailyTask, input: ProgramInput): boolean {
  return kind !== 'interoceptive' || input.includesInteroceptiveTasks;
}

export function isTaskOpen({ status }: ProgramTask): boolean {
  return status === 'open';
}

function getTaskStatus(taskId: string, { history, schedule }: ProgramInput): TaskStatus {
  if (history.completedTaskIds.has(taskId)) return 'done';
  return schedule.skippedTasks.some(({ id }) => id === taskId) ? 'skipped' : 'open';
}

/** Omits open interoceptive tasks without an opt-in, and those in past weeks, which a late opt-in would reopen. */
function listProgramTasks(input: ProgramInput): ProgramTask[] {
  const getWeekNumber = ({ programWeek }: DailyTask): number => programWeek ?? Infinity;
  const tasks = input.content.dailyTasks.map((task) => ({ ...task, status: getTaskStatus(task.id, input) }));
  const reachedWeekNumber = Math.max(...tasks.filter((task) => !isTaskOpen(task)).map(getWeekNumber));

  return tasks.filter((task) => {
    if (task.kind !== 'interoceptive' || !isTaskOpen(task)) return true;
    return isTaskAllowed(task, input) && getWeekNumber(task) >= reachedWeekNumber;
  });
}

/** Progress depends only on which tasks were completed or skipped, never on the date. */
export function getRecoveryProgram(input: ProgramInput): RecoveryProgram {
  const tasks = listProgramTasks(input);
  const weeks = input.content.programWeeks.map((week) => ({
    ...week,
    tasks: tasks.filter(({ programWeek }) => programWeek === week.number),
  }));
  return { weeks, currentWeek: weeks.find((week) => week.tasks.some(isTaskOpen)) ?? null };
}

/** Returns the share of the week's tasks that are done or skipped, from 0 to 1. */
export function getWeekFraction({ tasks }: WeekProgress): number {
  return tasks.length === 0 ? 1 : 1 - tasks.filter(isTaskOpen).length / tasks.length;
}
