import { DEFAULT_SETTINGS } from '@leeward/core';
import { screen } from '@testing-library/react-native';

import { CONTENT, getItem, publishContent } from '../../content/testing/publishContent';
import { advanceTime, getStoredValue, pressControl, renderApp } from '../../testing/renderApp';

const STEP_TEXTS = getItem(CONTENT.measures, 'feel-the-ground').steps.map(({ text }) => text);

async function openMeasure(storedValues = {}) {
  const services = await renderApp({ storedValues });
  await pressControl('Practice', 'tab');
  await pressControl(/^Feel the ground/);
  return services;
}

async function startPractice(storedValues = {}) {
  const services = await openMeasure(storedValues);
  await pressControl('Practise');
  return services;
}

test('a favourite appears in Help now', async () => {
  await renderApp();
  await pressControl('Practice', 'tab');

  await pressControl('Favourite: Kind words', 'checkbox');
  await pressControl('Help now');

  expect(screen.getByRole('button', { name: 'Kind words, 2 min' })).toBeOnTheScreen();
});

test('speaks every step in turn and earns 5 points', async () => {
  const { speech } = await startPractice();

  await advanceTime(60_000);

  expect(speech.spokenTexts).toEqual(STEP_TEXTS);
  expect(screen.getByText('+5 points')).toBeOnTheScreen();
});

test('skipping through every step earns nothing', async () => {
  const services = await startPractice();

  for (let stepIndex = 0; stepIndex < STEP_TEXTS.length; stepIndex += 1) await pressControl('Next');

  expect(screen.getByText('Stopping is fine.')).toBeOnTheScreen();
  expect(getStoredValue(services, 'points/2027-01')).toBeUndefined();
});

test('Pause stops the voice and the countdown', async () => {
  const { speech } = await startPractice();

  await pressControl('Pause');
  expect(speech.isSpeaking()).toBe(false);

  await advanceTime(20_000);
  expect(screen.getByLabelText('10 seconds left in this step')).toBeOnTheScreen();
});

test('stays silent when the voice is off in Settings', async () => {
  const { speech } = await startPractice({ settings: { ...DEFAULT_SETTINGS, voice: false } });

  await advanceTime(11_000);

  expect(speech.spokenTexts).toEqual([]);
});

test('stays muted when it is restarted', async () => {
  const { speech } = await startPractice();
  await pressControl('Turn the voice off');
  await pressControl('Close');

  await pressControl('Go through it again');

  expect(speech.spokenTexts).toHaveLength(1);
});

test('shows the caution when started from Help now', async () => {
  await renderApp();
  await pressControl(/^Help now/);

  await pressControl(/^Ride the wave/);

  expect(screen.getByText(getItem(CONTENT.measures, 'ride-the-wave').caution)).toBeOnTheScreen();
});

test('an update does not change a running practice', async () => {
  const services = await startPractice();

  await publishContent(services, { measures: [] });
  await advanceTime(10_000);

  expect(services.speech.spokenTexts).toEqual(STEP_TEXTS.slice(0, 2));
});

test('the detail page says when an update has removed its measure', async () => {
  const services = await openMeasure();

  await publishContent(services, { measures: [] });

  expect(screen.getByText('This measure has gone')).toBeOnTheScreen();
});
