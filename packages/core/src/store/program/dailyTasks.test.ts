import { expect, test } from 'vitest';

import type { Activity } from '../../domain/activity';
import { addDays } from '../../domain/dates';
import { getDailyTask, getRecoveryProgram, restoreSkippedTask, skipTask } from '../../domain/program';
import { CLEARED_SCREENING } from '../../testing/recoveryRecords';
import { createDevice, createStorageWith, launchDevice } from '../localData/testing/testDevice';
import { buildEvent } from '../localData/testing/testRecords';
import { recordActivity } from '../recordActivity';
import type { Stores } from '../stores';

import { assignDailyTask, createProgramInput, type ProgramContext } from '.';

const TODAY = '2027-01-08';
const NOW = new Date(`${TODAY}T12:00:00`);
const content = createDevice().bundledContent.bundles.en;
const CONTEXT = { content, today: TODAY };
const BREATHING: Activity = { kind: 'breathe', refId: '4-0-6-0' };
const FIRST_CHAPTER: Activity = { kind: 'read', refId: 'false-alarm' };
const OPT_IN = { ...CLEARED_SCREENING, includesDailyTasks: true };

/** Returns events that complete every task before `taskId`, except the interoceptive ones. */
function completeTasksBefore(taskId: string) {
  return content.dailyTasks
    .slice(
      0,
      content.dailyTasks.findIndex(({ id }) => id === taskId),
    )
    .filter(({ kind }) => kind !== 'interoceptive')
    .map(({ id }, index) => buildEvent(index, 'task', id, addDays('2026-10-01', index)));
}

function getInput(stores: Stores, context: Partial<ProgramContext> = {}) {
  const states = {
    points: stores.points.getState(),
    taskSchedule: stores.taskSchedule.getState(),
    healthScreening: stores.healthScreening.getState(),
  };
  const input = createProgramInput(states, { ...CONTEXT, ...context });
  if (!input) throw new Error('At least one programme store is not ready.');
  return input;
}

function getTask(stores: Stores, context?: Partial<ProgramContext>) {
  return getDailyTask(getInput(stores, context));
}

test('the activity of today’s task earns its own points and 15 for the task', async () => {
  const { stores } = await launchDevice();
  expect(await recordActivity(stores, BREATHING, CONTEXT)).toEqual({ points: 5, taskPoints: 15 });
});

test('another chapter does not complete a reading task', async () => {
  const { stores } = await launchDevice({ points: completeTasksBefore('read-false-alarm') });
  expect(await recordActivity(stores, { kind: 'read', refId: 'brain' }, CONTEXT)).toEqual({
    points: 10,
    taskPoints: 0,
  });
});

test('an episode review does not complete a diary task', async () => {
  const { stores } = await launchDevice({ points: completeTasksBefore('first-diary-entry') });
  await recordActivity(stores, { kind: 'review', refId: 'entry' }, CONTEXT);
  expect(getTask(stores)).toMatchObject({ id: 'first-diary-entry', status: 'open' });
});

test('a completed task stays until the next day', async () => {
  const { stores } = await launchDevice();
  await recordActivity(stores, BREATHING, CONTEXT);
  await recordActivity(stores, FIRST_CHAPTER, CONTEXT);
  expect(getTask(stores)).toMatchObject({ id: 'first-breathing-round', status: 'done' });
  expect(getTask(stores, { today: addDays(TODAY, 1) })).toMatchObject({
    id: 'read-false-alarm',
    status: 'open',
  });
});

test('concurrent activities complete the task once', async () => {
  const { stores } = await launchDevice();
  const awards = await Promise.all([1, 2].map(() => recordActivity(stores, BREATHING, CONTEXT)));
  expect(awards.map(({ taskPoints }) => taskPoints)).toEqual([15, 0]);
});

test('waits for a history that is still loading', async () => {
  const { stores } = createDevice(createStorageWith({ points: completeTasksBefore('read-false-alarm') }));
  expect((await recordActivity(stores, FIRST_CHAPTER, CONTEXT)).taskPoints).toBe(15);
});

test('completes no task while a month of the history is unreadable', async () => {
  const storage = createStorageWith({ points: completeTasksBefore('read-false-alarm') });
  storage.failReads((key) => key === 'points/2026-10');
  expect(await recordActivity(createDevice(storage).stores, BREATHING, CONTEXT)).toEqual({
    points: 5,
    taskPoints: 0,
  });
});

test('a failed task write keeps the points of the activity', async () => {
  const { stores, storage } = await launchDevice();
  storage.failWrites((key) => storage.values.has(key));
  expect(await recordActivity(stores, BREATHING, CONTEXT)).toEqual({ points: 5, taskPoints: null });
});

test('a year without activity does not move the programme', async () => {
  const { stores } = await launchDevice({ points: completeTasksBefore('read-why-me') });
  expect(getRecoveryProgram(getInput(stores, { today: addDays(TODAY, 365) })).currentWeek?.number).toBe(2);
});

test('an assigned task survives a content update on the same day', async () => {
  const { stores } = await launchDevice({ points: completeTasksBefore('read-false-alarm') });
  await assignDailyTask(stores, CONTEXT);
  const reorderedContent = { ...content, dailyTasks: [...content.dailyTasks].reverse() };
  expect(getTask(stores, { content: reorderedContent })?.id).toBe('read-false-alarm');
});

test('an assigned task that an update removed is replaced', async () => {
  const { stores } = await launchDevice({ points: completeTasksBefore('read-false-alarm') });
  await assignDailyTask(stores, CONTEXT);
  const dailyTasks = content.dailyTasks.filter(({ id }) => id !== 'read-false-alarm');
  expect(getTask(stores, { content: { ...content, dailyTasks } })?.id).toBe('first-diary-entry');
});

test('skipping a task offers the next one on the same day', async () => {
  const { stores } = await launchDevice({ points: completeTasksBefore('start-fear-ladder') });
  await assignDailyTask(stores, CONTEXT);
  await stores.taskSchedule.update((schedule) => skipTask(schedule, 'start-fear-ladder', NOW));
  expect(getTask(stores)?.id).toBe('practise-keep-going');
});

test('a restored task is today’s task again', async () => {
  const { stores } = await launchDevice();
  const taskId = 'first-breathing-round';
  await stores.taskSchedule.update((schedule) =>
    restoreSkippedTask(skipTask(schedule, taskId, NOW), taskId, NOW),
  );
  expect(getTask(stores)?.id).toBe(taskId);
});

test.each([
  ['no screening', null, 'read-in-public'],
  ['a cleared screening without opt-in', CLEARED_SCREENING, 'read-in-public'],
  ['an opt-in followed by a "yes"', { ...OPT_IN, result: 'askDoctor' as const }, 'read-in-public'],
  ['an opt-in', OPT_IN, 'interoceptive-head-turning'],
])('an interoceptive task needs an opt-in: %s', async (_, healthScreening, expectedTaskId) => {
  const { stores } = await launchDevice({ healthScreening, points: completeTasksBefore('read-in-public') });
  expect(getTask(stores)?.id).toBe(expectedTaskId);
});

test('opting out withdraws an assigned interoceptive task at once', async () => {
  const { stores } = await launchDevice({
    healthScreening: OPT_IN,
    points: completeTasksBefore('read-in-public'),
  });
  await assignDailyTask(stores, CONTEXT);
  await stores.healthScreening.update(() => CLEARED_SCREENING);
  expect(getTask(stores)?.id).toBe('read-in-public');
});

test('a late opt-in does not reopen a past week', async () => {
  const { stores } = await launchDevice({
    healthScreening: OPT_IN,
    points: completeTasksBefore('read-night-panic'),
  });
  expect(getTask(stores)?.id).toBe('read-night-panic');
});

test('tasks rotate after the programme, without interoceptive ones', async () => {
  const { stores } = await launchDevice({ points: completeTasksBefore('everyday-breathing') });
  const tasks = Array.from({ length: 60 }, (_, index) => getTask(stores, { today: addDays(TODAY, index) }));
  expect(new Set(tasks.slice(0, 14).map((task) => task?.id)).size).toBe(14);
  expect(tasks.map((task) => task?.kind)).not.toContain('interoceptive');
});

test('content without tasks gives no task', async () => {
  const { stores } = await launchDevice();
  expect(getTask(stores, { content: { ...content, dailyTasks: [] } })).toBeNull();
});
