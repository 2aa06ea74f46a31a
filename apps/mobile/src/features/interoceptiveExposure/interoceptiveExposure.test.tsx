import { CLEARED_SCREENING } from '@leeward/core/src/testing/recoveryRecords';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { openRecoveryTool } from '../../testing/openRecoveryTool';
import {
  advanceTime,
  getStoredValue,
  pressControl,
  renderApp,
  settleAfter,
  TODAY,
} from '../../testing/renderApp';
import { setSliderValue } from '../../testing/setSliderValue';

async function openPractice(storedValues: Record<string, unknown> = { healthScreening: CLEARED_SCREENING }) {
  const services = await renderApp({ storedValues });
  await openRecoveryTool('Sensation practice');
  return services;
}

async function startTrial() {
  const services = await openPractice();
  await pressControl(/^Turning your head/);
  await setSliderValue('How much fear do you expect?', 7);
  await pressControl('Start · 30 seconds');
  return services;
}

async function rateTrial() {
  await setSliderValue('How much fear did you feel?', 9);
  await setSliderValue('How much was it like an attack?', 6);
  await pressControl('Save');
}

test('"no" to every question opens the exercises, without opting into daily tasks', async () => {
  await openPractice({});
  for (const answer of screen.getAllByRole('radio', { name: 'No' })) fireEvent.press(answer);
  await pressControl('Continue');
  expect(screen.getByText('Turning your head')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Include in my daily tasks' })).not.toBeChecked();
});

test('a "yes" leads to "Ask a doctor first" instead of the exercises', async () => {
  await openPractice();
  await pressControl('Answer the health questions again');
  fireEvent.press(within(screen.getByLabelText(/^Are you pregnant/)).getByRole('radio', { name: 'Yes' }));
  await pressControl('Continue');
  expect(screen.getByText('Ask a doctor first')).toBeOnTheScreen();
  expect(screen.queryByText('Turning your head')).not.toBeOnTheScreen();
});

test('shows the exercise’s caution before it starts', async () => {
  await openPractice();
  await pressControl(/^Fast breathing/);
  expect(screen.getByText(/^Never do this in water/)).toBeOnTheScreen();
});

test('saves the ratings from before and after the exercise', async () => {
  const services = await startTrial();
  await advanceTime(30_000);
  await rateTrial();
  expect(getStoredValue(services, 'interoceptiveTrials/2027-01')).toMatchObject([
    { exerciseId: 'head-turning', durationS: 30, expectedFear: 7, actualFear: 9, similarity: 6 },
  ]);
});

test('says aloud when the time is up', async () => {
  const { speech } = await startTrial();
  await advanceTime(30_000);
  expect(speech.spokenTexts).toEqual(['Time’s up. Just notice.']);
});

test('an exercise that is stopped halfway earns points', async () => {
  await startTrial();
  await advanceTime(15_000);
  await pressControl('Stop');
  await rateTrial();
  expect(screen.getByText('+5 points')).toBeOnTheScreen();
});

test('an exercise that is stopped at once earns no points', async () => {
  const services = await startTrial();
  await pressControl('Stop');
  await rateTrial();
  expect(getStoredValue(services, 'points/2027-01')).toBeUndefined();
});

test('Stop is one tap after an interruption too', async () => {
  const { lifecycle } = await startTrial();
  await settleAfter(() => lifecycle.setActivity('background'));
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await pressControl('Stop');
  expect(screen.getByText('Stopping is fine.')).toBeOnTheScreen();
});

test('a daily task opens its exercise after an opt-in', async () => {
  const assignment = { taskId: 'interoceptive-head-turning', date: TODAY };
  await openPractice({ healthScreening: CLEARED_SCREENING, taskSchedule: { assignment, skippedTasks: [] } });
  await pressControl('Include in my daily tasks', 'switch');
  await pressControl('Back');
  await pressControl('Home', 'tab');
  await pressControl(/Meet a little dizziness$/);
  expect(screen.getByRole('button', { name: 'Start · 30 seconds' })).toBeOnTheScreen();
});
