import { DEFAULT_SETTINGS } from '@leeward/core';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { advanceTime, enterText, pressControl, renderApp, settleAfter } from '../../testing/renderApp';

async function startSession(rounds: number, storedValues = {}) {
  const services = await renderApp({ storedValues });
  await pressControl('Breathing');
  await enterText('Rounds', String(rounds));
  await pressControl('Start');
  return services;
}

test('acceptance check 3: 4-0-6-0 for 2 rounds skips the holds and earns 5 points', async () => {
  const { speech } = await startSession(2);

  for (const round of [1, 2]) {
    expect(screen.getByText(`Round ${round} of 2`)).toBeOnTheScreen();
    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
    await advanceTime(4000);
    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
    await advanceTime(6000);
  }

  expect(speech.spokenTexts).toEqual(['Breathe in', 'Breathe out', 'Breathe in', 'Breathe out']);
  expect(screen.getByText('2 rounds')).toBeOnTheScreen();
  expect(screen.getByText('+5 points')).toBeOnTheScreen();
});

test('inhale, exhale and finish each have their own haptic cue', async () => {
  const { haptics } = await startSession(1);

  await advanceTime(10_000);

  expect(haptics.playedCues).toEqual(['inhale', 'exhale', 'finish']);
});

test('announces each phase to screen readers', async () => {
  await startSession(1);

  await advanceTime(4000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Breathe out');
});

test('Pause freezes the countdown until Resume', async () => {
  await startSession(1);
  await advanceTime(3000);

  await pressControl('Pause');
  await advanceTime(20_000);
  await pressControl('Resume');

  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
});

test('pauses when the app goes to the background', async () => {
  const { lifecycle } = await startSession(1);

  await settleAfter(() => lifecycle.setActivity('background'));

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('keeps the screen awake only while running', async () => {
  const services = await startSession(1);
  expect(services.screen.isKeptAwake()).toBe(true);

  await advanceTime(10_000);

  expect(services.screen.isKeptAwake()).toBe(false);
});

test('an early stop reports the rounds that were completed', async () => {
  await startSession(5);
  await advanceTime(19_000);

  await pressControl('Stop');

  expect(screen.getByText('1 round')).toBeOnTheScreen();
});

test('a stop within the first round earns no points', async () => {
  await startSession(5);

  await pressControl('Stop');

  expect(screen.getByText('0 rounds')).toBeOnTheScreen();
  expect(screen.queryByText('+5 points')).not.toBeOnTheScreen();
});

test('stays silent when the voice is off in Settings', async () => {
  const { speech } = await startSession(1, { settings: { ...DEFAULT_SETTINGS, voice: false } });

  await advanceTime(10_000);

  expect(speech.spokenTexts).toEqual([]);
});

test('Breathe again starts from the first round', async () => {
  await startSession(1);
  await advanceTime(10_000);

  await pressControl('Breathe again');

  expect(screen.getByText('Round 1 of 1')).toBeOnTheScreen();
});

test('Breathe again keeps the voice off', async () => {
  const { speech } = await startSession(1);
  await pressControl('Turn the voice off');
  await advanceTime(10_000);

  await pressControl('Breathe again');

  expect(speech.isSpeaking()).toBe(false);
});

test('the Android back button ends the session with its summary', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await startSession(5);
  platform.restore();
  await advanceTime(10_000);

  await settleAfter(() => addListener.mock.lastCall?.[1]());

  expect(screen.getByText('1 round')).toBeOnTheScreen();
});

test('the summary of a session started from Practice offers Help now', async () => {
  await startSession(1);
  await pressControl('Stop');

  await pressControl('Help now');

  expect(screen.getByText('Talk-down')).toBeOnTheScreen();
});
