import { DEFAULT_SETTINGS } from '@leeward/core';
import { createInMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { screen } from '@testing-library/react-native';

import { enterText, getStoredValue, pressControl, renderApp, settleAfter } from '../../testing/renderApp';
import { suspendStorage } from '../../testing/suspendStorage';

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await pressControl('Settings');
  return services;
}

async function confirmDeletion() {
  await pressControl(/^Delete local data/);
  await pressControl('Delete everything');
}

test('the language changes at once', async () => {
  await openSettings();
  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');
  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a second change during a slow write is saved too', async () => {
  const services = await openSettings();
  const resumeStorage = suspendStorage(services, 'setItem');
  await pressControl(/^Language/);
  await pressControl('English', 'radio');
  await pressControl(/^Theme/);
  await pressControl('Dark', 'radio');
  await resumeStorage();
  expect(getStoredValue(services, 'settings')).toMatchObject({ locale: 'en', theme: 'dark' });
});

test('the chosen country sets the emergency number', async () => {
  await openSettings();
  await pressControl(/^Country/);
  await pressControl('United States', 'radio');
  await pressControl('Safety note');
  await pressControl('Emergency and crisis lines');
  expect(screen.getByText('Call 911')).toBeOnTheScreen();
});

describe('voice', () => {
  test('the test speaks a sample', async () => {
    const { speech } = await openSettings();
    await pressControl('Test the voice');
    expect(speech.spokenTexts).toEqual([expect.stringMatching(/one slow breath/)]);
  });

  test('opening Help now stops the sample', async () => {
    const { speech } = await openSettings();
    await pressControl('Test the voice');
    await pressControl('Help now');
    expect(speech.isSpeaking()).toBe(false);
  });

  test('a phone without a voice for the language gets a hint', async () => {
    const services = createInMemoryServices();
    services.speech.setVoiceAvailable(false);
    await openSettings({ services });
    expect(screen.getByText(/no English voice/)).toBeOnTheScreen();
  });
});

describe('app lock', () => {
  test('turning it on takes one prompt and leaves the app open', async () => {
    const { authentication } = await openSettings();
    await pressControl('App lock', 'switch');
    expect(authentication.promptCount).toBe(1);
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  test('it stays on when the prompt is cancelled', async () => {
    const { authentication } = await renderApp({
      storedValues: { settings: { ...DEFAULT_SETTINGS, appLock: true } },
    });
    await pressControl('Unlock');
    await pressControl('Settings');
    authentication.setNextOutcome('cancelled');
    await pressControl('App lock', 'switch');
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  test('it cannot be turned on without a passcode', async () => {
    const services = createInMemoryServices();
    services.authentication.setAvailable(false);
    await openSettings({ services });
    await pressControl('App lock', 'switch');
    expect(screen.getByText(/needs a passcode/)).toBeOnTheScreen();
    expect(getStoredValue(services, 'settings')).toBeUndefined();
  });
});

describe('Delete local data', () => {
  test('empties the storage and returns to the first launch', async () => {
    const { storage } = await openSettings({
      storedValues: { settings: { ...DEFAULT_SETTINGS, safetyNoteSeen: true } },
    });
    await confirmDeletion();
    expect([...storage.values.keys()]).toEqual([]);
    expect(screen.getByText('Before you start')).toBeOnTheScreen();
  });

  test('no form keeps its text', async () => {
    await renderApp();
    await pressControl('Breathing');
    await enterText('Inhale', '9');
    await pressControl('Home', 'tab');
    await pressControl('Settings');
    await confirmDeletion();
    await pressControl('Breathing');
    expect(screen.getByLabelText('Inhale')).toHaveDisplayValue('4');
  });

  test('a talk-down that started meanwhile continues', async () => {
    const { files } = await openSettings();
    let finishDeletion = () => {};
    files.deleteAllFiles = () => new Promise((resolve) => (finishDeletion = resolve));
    await confirmDeletion();
    for (const name of ['Help now', 'Start', 'I feel better']) await pressControl(name);
    await settleAfter(finishDeletion);
    expect(screen.getByText('You rode it out.')).toBeOnTheScreen();
  });

  test('a failure is shown', async () => {
    const { storage } = await openSettings();
    storage.failWrites(() => true);
    await confirmDeletion();
    expect(screen.getByText(/Not everything could be deleted/)).toBeOnTheScreen();
  });
});
