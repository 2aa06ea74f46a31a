import { addDays } from '@leeward/core';
import { buildEntry, buildEvent } from '@leeward/core/src/store/localData/testing/testRecords';
import { createInMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressControl, renderApp, settleAfter, TODAY } from '../../testing/renderApp';

const FIRST_TASK = 'Today’s task · +15: Do one breathing round';
const SECOND_TASK = 'Today’s task · +15: Meet the false alarm';

function buildFirstTaskEvent(date: string) {
  return buildEvent(1, 'task', 'first-breathing-round', date);
}

async function startFirstTask() {
  await renderApp();
  await pressControl(FIRST_TASK);
  await enterText('Rounds', '1');
  await pressControl('Start');
}

test('finishing today’s task shows its 15 points apart from the activity’s own', async () => {
  await startFirstTask();
  await advanceTime(11_000);
  expect(screen.getByText('+5 points')).toBeOnTheScreen();
  expect(screen.getByText('Today’s task +15')).toBeOnTheScreen();
});

test('an abandoned activity leaves the task open', async () => {
  await startFirstTask();
  await pressControl('Stop');
  await pressControl('Done');
  await pressControl('Home', 'tab');
  expect(screen.getByRole('button', { name: FIRST_TASK })).toBeOnTheScreen();
});

test('a completed task gives way to the next one after midnight', async () => {
  await renderApp({ storedValues: { 'points/2027-01': [buildFirstTaskEvent(TODAY)] } });
  expect(screen.getByText('Today’s task is done')).toBeOnTheScreen();
  await settleAfter(() => jest.setSystemTime(new Date(`${addDays(TODAY, 1)}T00:00:00`)));
  await advanceTime(30_000);
  expect(screen.getByRole('button', { name: SECOND_TASK })).toBeOnTheScreen();
});

test('a skipped task can be brought back with Undo', async () => {
  await renderApp();
  await pressControl('Your programme: Week 1 of 6');
  await pressControl('Skip this task');
  expect(screen.getByRole('button', { name: SECOND_TASK })).toBeOnTheScreen();
  await pressControl('Undo');
  expect(screen.getByRole('button', { name: FIRST_TASK })).toBeOnTheScreen();
});

test('shows no task while part of the history is unreadable', async () => {
  const services = createInMemoryServices();
  services.storage.failReads((key) => key === 'points/2026-12');
  await renderApp({ services, storedValues: { 'points/2026-12': [buildFirstTaskEvent('2026-12-01')] } });
  expect(screen.queryByText(/Today’s task/)).not.toBeOnTheScreen();
});

test('the Courage section reports an unreadable history in place of the programme', async () => {
  const services = createInMemoryServices();
  services.storage.failReads((key) => key === 'taskSchedule');
  await renderApp({ services });

  await pressControl('Practice', 'tab');
  await pressControl('Courage', 'tab');

  expect(screen.getByText('Some of your data couldn’t be loaded')).toBeOnTheScreen();
});

test('suggests professional help when attacks have not become rarer', async () => {
  const attacks = [1, 2].map((index) => buildEntry(index, { episode: true }));
  await renderApp({
    storedValues: { 'points/2026-12': [buildFirstTaskEvent('2026-12-01')], 'diary/2027-01': attacks },
  });
  await pressControl('Your programme: Week 1 of 6');
  expect(screen.getByText('You don’t have to do this alone')).toBeOnTheScreen();
});
