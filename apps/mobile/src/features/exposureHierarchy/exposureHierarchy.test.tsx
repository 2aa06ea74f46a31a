import { buildAttempt, buildStep } from '@leeward/core/src/testing/recoveryRecords';
import { screen } from '@testing-library/react-native';

import { openRecoveryTool } from '../../testing/openRecoveryTool';
import { enterText, getStoredValue, pressControl, renderApp, restartApp } from '../../testing/renderApp';
import { setSliderValue } from '../../testing/setSliderValue';

const STEPS = [buildStep(0, { situation: 'Shop' }), buildStep(1, { situation: 'Bus' })];
const PREDICTION_LABEL = 'What do you fear will happen?';

async function openHierarchy(storedValues: Record<string, unknown> = { exposureSteps: STEPS }) {
  const services = await renderApp({ storedValues });
  await openRecoveryTool('Fear ladder');
  return services;
}

async function startAttempt() {
  await pressControl('Plan an attempt');
  await enterText(PREDICTION_LABEL, 'I will faint');
  await setSliderValue('How likely does it feel?', 80);
  await pressControl('Start attempt');
}

test('adds a suggested situation with its rating', async () => {
  await openHierarchy({});
  await pressControl('Add a step');
  await pressControl('Taking the lift');
  await setSliderValue('How much fear would it bring?', 7);
  await pressControl('Save');
  expect(
    screen.getByRole('button', { name: 'Taking the lift, Fear 7 of 10 · Not tried yet' }),
  ).toBeOnTheScreen();
});

test('refuses a situation that is already on the ladder', async () => {
  await openHierarchy();
  await pressControl('Add a step');
  await enterText('Which situation do you avoid?', ' shop ');
  await pressControl('Save');
  expect(screen.getByText('That is already on your ladder.')).toBeOnTheScreen();
});

test('moves a step up', async () => {
  const services = await openHierarchy();
  await pressControl('Reorder');
  await pressControl('Move up: Bus');
  expect(getStoredValue(services, 'exposureSteps')).toMatchObject([
    { situation: 'Bus', position: 0 },
    { situation: 'Shop', position: 1 },
  ]);
});

test('deleting a step returns to the ladder without it', async () => {
  await openHierarchy();
  for (const name of [/^Shop,/, 'Edit step', 'Delete step', 'Delete']) await pressControl(name);
  expect(screen.getByText('1 step')).toBeOnTheScreen();
});

test('an attempt in progress survives a restart', async () => {
  const services = await openHierarchy();
  await startAttempt();
  await restartApp(services);
  await openRecoveryTool('Fear ladder');
  await pressControl('Continue attempt');
  expect(screen.getByText('I will faint')).toBeOnTheScreen();
});

test('an attempt earns points even when the prediction came true and the belief rose', async () => {
  await openHierarchy();
  await startAttempt();
  await pressControl('Record what happened');
  await pressControl('Yes', 'radio');
  await setSliderValue('How likely does it feel now?', 100);
  await pressControl('Save');
  expect(screen.getByText('You tried it · +5 points')).toBeOnTheScreen();
});

test('a step’s chart shows the belief across its attempts', async () => {
  await openHierarchy({ exposureSteps: STEPS, 'exposureAttempts/2027-01': [buildAttempt(1)] });
  await pressControl(/^Shop,/);
  expect(screen.getByLabelText(/80% before the first attempt, 50% after the latest/)).toBeOnTheScreen();
});

test('a failed save keeps the prediction in the form', async () => {
  const { storage } = await openHierarchy();
  storage.failWrites(() => true);
  await startAttempt();
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('I will faint')).toBeOnTheScreen();
});

test('asks before discarding a typed prediction', async () => {
  await openHierarchy();
  await pressControl('Plan an attempt');
  await enterText(PREDICTION_LABEL, 'I will faint');
  await pressControl('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a deleted attempt can be brought back with Undo', async () => {
  await openHierarchy({ exposureSteps: STEPS, 'exposureAttempts/2027-01': [buildAttempt(1)] });
  await pressControl(/^Shop,/);
  await pressControl('Delete attempt 1');
  expect(screen.queryByText('I will collapse')).not.toBeOnTheScreen();
  await pressControl('Undo');
  expect(screen.getByText('I will collapse')).toBeOnTheScreen();
});
