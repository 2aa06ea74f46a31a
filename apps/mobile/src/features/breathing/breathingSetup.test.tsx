import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp, restartApp, settleAfter } from '../../testing/renderApp';
import { suspendStorage } from '../../testing/suspendStorage';

async function openSetup() {
  const services = await renderApp();
  await pressControl('Breathing');
  return services;
}

async function savePreset(name: string) {
  await enterText('Inhale', '5');
  await pressControl('Save preset');
  await enterText('Name', name);
  await pressControl('Save');
}

test('acceptance check 4: an inhale of 1 s disables Save and shows "At least 2 seconds"', async () => {
  await openSetup();

  await enterText('Inhale', '1');

  expect(screen.getByText('At least 2 seconds')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save preset' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('stepping an out-of-range value returns it to the range', async () => {
  await openSetup();
  await enterText('Exhale', '40');

  await pressControl('Decrease: Exhale');

  expect(screen.getByLabelText('Exhale')).toHaveDisplayValue('15');
});

test('a saved preset restores its values after a restart', async () => {
  const services = await openSetup();
  await savePreset('  On the   bus ');

  await restartApp(services);
  await pressControl('Breathing');
  await pressControl('On the bus', 'radio');

  expect(screen.getByLabelText('Inhale')).toHaveDisplayValue('5');
});

test('refuses a preset name that differs from another only in case', async () => {
  await openSetup();

  await savePreset('EVENING');

  expect(screen.getByText('You already have a preset with this name')).toBeOnTheScreen();
});

test('renames a preset', async () => {
  await openSetup();
  await savePreset('Bus');

  await pressControl('Edit preset');
  await enterText('Name', 'Train');
  await pressControl('Save');

  expect(screen.getByRole('radio', { name: 'Train' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Bus' })).not.toBeOnTheScreen();
});

test('Undo restores a deleted preset', async () => {
  await openSetup();
  await savePreset('Bus');
  await pressControl('Edit preset');
  await pressControl('Delete preset');
  expect(screen.queryByRole('radio', { name: 'Bus' })).not.toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByRole('radio', { name: 'Bus' })).toBeOnTheScreen();
});

test('a failed write is shown and keeps the typed name', async () => {
  const { storage } = await openSetup();
  storage.failWrites(() => true);

  await savePreset('Bus');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bus');
});

test('submitting twice stores one preset', async () => {
  const resumeStorage = suspendStorage(await openSetup(), 'setItem');
  await savePreset('Bus');

  await settleAfter(() => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
  await resumeStorage();

  expect(screen.getAllByRole('radio', { name: 'Bus' })).toHaveLength(1);
});

test('a second session starts while the settings of the first are still being stored', async () => {
  suspendStorage(await openSetup(), 'setItem');

  for (const name of ['Start', 'Stop', 'Done', 'Start']) await pressControl(name);

  expect(screen.getByText('Round 1 of 12')).toBeOnTheScreen();
});

test('cautions against long holds', async () => {
  await openSetup();

  await pressControl('Box', 'radio');

  expect(screen.getByText(/long holds can make you dizzy/)).toBeOnTheScreen();
});
