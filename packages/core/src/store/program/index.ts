import type { Activity } from '../../domain/activity';
import { hasInteroceptiveOptIn } from '../../domain/interoceptiveExposure';
import {
  EMPTY_TASK_SCHEDULE,
  getDailyTask,
  isTaskActivity,
  type ProgramInput,
  summarizeTaskHistory,
  type TaskSchedule,
  taskScheduleSchema,
} from '../../domain/program';
import { createDocumentStore, type DocumentStore } from '../documentStore';
import type { KeyValueStorage } from '../keyValueStorage';
import type { Stores } from '../stores';

export type ProgramStores = Pick<Stores, 'points' | 'taskSchedule' | 'healthScreening'>;

type ProgramStates = { [Name in keyof ProgramStores]: ReturnType<ProgramStores[Name]['getState']> };

export type ProgramContext = Pick<ProgramInput, 'content' | 'today'>;

export function createTaskScheduleStore(storage: KeyValueStorage): DocumentStore<TaskSchedule> {
  return createDocumentStore({
    storage,
    key: 'taskSchedule',
    schema: taskScheduleSchema,
    defaultValue: EMPTY_TASK_SCHEDULE,
  });
}

export function listProgramStores({
  points,
  taskSchedule,
  healthScreening,
}: ProgramStores): ProgramStores[keyof ProgramStores][] {
  return [points, taskSchedule, healthScreening];
}

/** Returns null unless every state is `ready`, because a partial history would select a completed task. */
export function createProgramInput(states: ProgramStates, context: ProgramContext): ProgramInput | null {
  if (Object.values(states).some(({ status }) => status !== 'ready')) return null;
  return {
    ...context,
    history: summarizeTaskHistory(states.points.months, context.today),
    schedule: states.taskSchedule.value,
    includesInteroceptiveTasks: hasInteroceptiveOptIn(states.healthScreening.value),
  };
}

async function loadProgramInput(
  stores: ProgramStores,
  context: ProgramContext,
): Promise<ProgramInput | null> {
  const pendingStores = listProgramStores(stores).filter((store) => store.getState().status === 'loading');
  await Promise.all(pendingStores.map((store) => store.load()));
  const states = {
    points: stores.points.getState(),
    taskSchedule: stores.taskSchedule.getState(),
    healthScreening: stores.healthScreening.getState(),
  };
  return createProgramInput(states, context);
}

/** Stores which task is today's. Nothing is stored before the user has completed a first task. */
export async function assignDailyTask(stores: ProgramStores, context: ProgramContext): Promise<void> {
  const input = await loadProgramInput(stores, context);
  if (!input?.history.startDate || input.schedule.assignment?.date === context.today) return;
  const task = getDailyTask(input);
  if (task?.status !== 'open') return;
  const assignment = { taskId: task.id, date: context.today };
  await stores.taskSchedule.update((schedule) => ({ ...schedule, assignment }));
}

/** Resolves with the task's points when `activity` completes today's task, and with 0 otherwise. */
export async function completeDailyTask(
  stores: ProgramStores,
  activity: Activity,
  context: ProgramContext,
): Promise<number> {
  const input = await loadProgramInput(stores, context);
  const task = input && getDailyTask(input);
  if (task?.status !== 'open' || !isTaskActivity(task, activity)) return 0;
  return stores.points.awardPoints('task', task.id);
}
