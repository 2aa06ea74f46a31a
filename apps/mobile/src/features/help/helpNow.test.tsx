import { DEFAULT_BREATHING_SETTINGS, DEFAULT_SETTINGS, EMPTY_PROGRESS, type Settings } from '@leeward/core';
import { createInMemoryServices, type InMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { SETTINGS_TIMEOUT_MS } from '../../hooks/useMuteToggle';
import { advanceTime, enterText, pressControl, renderApp, restartApp } from '../../testing/renderApp';
import { suspendStorage } from '../../testing/suspendStorage';

describe('the safety note', () => {
  test('is shown on first launch without blocking Help now', async () => {
    await renderApp();
    expect(screen.getByText(/not therapy/)).toBeOnTheScreen();

    await pressControl('Help now');

    expect(screen.getByText('Talk-down')).toBeOnTheScreen();
  });

  test('gives way to the storage notice when the settings are damaged', async () => {
    await renderApp({ storedValues: { settings: 'invalid' } });

    await pressControl('Unlock');

    expect(screen.getByText('Some of your data is damaged')).toBeOnTheScreen();
    expect(screen.queryByText(/not therapy/)).not.toBeOnTheScreen();
  });

  test('does not return once acknowledged', async () => {
    const services = await renderApp();
    await pressControl('I understand');

    await restartApp(services);

    expect(screen.queryByText(/not therapy/)).not.toBeOnTheScreen();
  });
});

test.each([
  ['fails', ({ storage }: InMemoryServices) => storage.failReads(() => true)],
  ['hangs', (services: InMemoryServices) => suspendStorage(services, 'getItem')],
])('the talk-down speaks two taps after launch when storage %s', async (_, breakStorage) => {
  const services = createInMemoryServices();
  breakStorage(services);
  await renderApp({ services });

  await pressControl('Help now');
  await pressControl('Start');
  await advanceTime(SETTINGS_TIMEOUT_MS);

  expect(services.speech.spokenTexts).toHaveLength(1);
});

describe('an exercise that starts before the settings have loaded', () => {
  async function startBeforeSettings(controlName: string | RegExp, changes: Partial<Settings>) {
    const services = createInMemoryServices();
    const resumeStorage = suspendStorage(services, 'getItem');
    await renderApp({ services, storedValues: { settings: { ...DEFAULT_SETTINGS, ...changes } } });
    await pressControl('Help now');
    await pressControl(controlName);
    await resumeStorage();
    return services;
  }

  test.each(['Start', /^Quick breathing/, /^Five senses/])('%s respects "voice off"', async (controlName) => {
    const { speech } = await startBeforeSettings(controlName, { voice: false });

    await advanceTime(SETTINGS_TIMEOUT_MS);

    expect(speech.spokenTexts).toEqual([]);
  });

  test.each(['Start', /^Quick breathing/, /^Five senses/])(
    '%s speaks only the chosen language',
    async (controlName) => {
      const { speech } = await startBeforeSettings(controlName, { locale: 'de' });

      expect(speech.utterances).toMatchObject([{ locale: 'de' }]);
    },
  );
});

test('a German phone is guided in German', async () => {
  const services = createInMemoryServices();
  services.deviceInfo.languageCodes = ['fr', 'de'];
  await renderApp({ services });

  await pressControl('Soforthilfe');
  await pressControl('Starten');

  expect(services.speech.utterances).toMatchObject([
    { locale: 'de', text: expect.stringContaining('Schritt') },
  ]);
});

test('leeward://help opens Help now above Home', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('leeward://help');
  await renderApp();
  expect(screen.getByText('Talk-down')).toBeOnTheScreen();

  await pressControl('Close');

  expect(screen.getByText('Leeward')).toBeOnTheScreen();
});

test('opening Help now dismisses an error from the previous screen', async () => {
  const { storage } = await renderApp();
  storage.failWrites(() => true);
  await pressControl('I understand');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();

  await pressControl('Help now');

  expect(screen.queryByText(/Couldn’t save/)).not.toBeOnTheScreen();
});

test('lists the favourite measures', async () => {
  await renderApp({
    storedValues: { progress: { ...EMPTY_PROGRESS, favouriteMeasureIds: ['ride-the-wave'] } },
  });

  await pressControl('Help now');

  expect(screen.getByText('Ride the wave')).toBeOnTheScreen();
  expect(screen.queryByText('Five senses')).not.toBeOnTheScreen();
});

describe('Quick breathing', () => {
  test('offers 4-0-6-0 at first', async () => {
    await renderApp();

    await pressControl('Help now');

    expect(screen.getByText('In 4 · out 6 · 12 rounds')).toBeOnTheScreen();
  });

  test('uses the settings of the last session', async () => {
    const services = await renderApp();
    await pressControl('Breathing');
    await enterText('Rounds', '3');
    await pressControl('Start');
    await restartApp(services);

    await pressControl('Help now');
    await pressControl(/^Quick breathing/);

    expect(screen.getByText('Round 1 of 3')).toBeOnTheScreen();
  });

  test('offers the gentle pattern in one tap when the last one has long holds', async () => {
    const lastUsed = { ...DEFAULT_BREATHING_SETTINGS, holdInS: 7, rounds: 3 };
    await renderApp({ storedValues: { breathing: { lastUsed, presets: [] } } });
    await pressControl('Help now');

    await pressControl(/^Slow and light instead/);

    expect(screen.getByText('Round 1 of 12')).toBeOnTheScreen();
  });
});
