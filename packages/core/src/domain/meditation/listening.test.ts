import { expect, test } from 'vitest';

import {
  applyPlaybackEvent,
  findCurrentCue,
  INITIAL_LISTENING_SESSION,
  isListenComplete,
  type PlaybackEvent,
} from './listening';

/** Starts playback at position 0 and time 0, then applies `events`. */
function applyEvents(...events: [state: PlaybackEvent['state'], positionS: number, timeS: number][]) {
  return events
    .map(([state, positionS, timeS]) => ({ state, positionS, timeMs: timeS * 1000 }))
    .reduce(applyPlaybackEvent, { ...INITIAL_LISTENING_SESSION, state: 'playing', isPlaying: true });
}

test('a listen counts although no event arrived in the background', () => {
  expect(isListenComplete(applyEvents(['finished', 100, 100]), 100)).toBe(true);
});

test('a listen is not complete before the end', () => {
  expect(isListenComplete(applyEvents(['playing', 99, 99]), 100)).toBe(false);
});

test('seeking to the end does not complete a listen', () => {
  expect(isListenComplete(applyEvents(['playing', 10, 10], ['finished', 100, 11]), 100)).toBe(false);
});

test.each([
  [20, true],
  [21, false],
])('a listen that skips %i of 100 seconds is complete: %s', (skippedS, expected) => {
  const session = applyEvents(['playing', skippedS, 0], ['finished', 100, 100 - skippedS]);

  expect(isListenComplete(session, 100)).toBe(expected);
});

test('a seek during a long pause adds no listened time', () => {
  expect(applyEvents(['paused', 10, 10], ['playing', 90, 500]).listenedS).toBe(10);
});

test('seeking back takes no listened time away', () => {
  expect(applyEvents(['playing', 30, 30], ['playing', 5, 31]).listenedS).toBe(30);
});

test('buffering does not end playback', () => {
  expect(applyEvents(['loading', 0, 1]).isPlaying).toBe(true);
});

test('a failure and a reload keep the position', () => {
  expect(applyEvents(['playing', 30, 30], ['failed', 0, 31], ['loading', 0, 32]).positionS).toBe(30);
});

test.each([
  [4.9, undefined],
  [5, 'First'],
  [19, 'First'],
  [300, 'Second'],
])('the cue at %d s is %s', (positionS, expected) => {
  const cues = [
    { atS: 5, text: 'First' },
    { atS: 20, text: 'Second' },
  ];
  expect(findCurrentCue(cues, positionS)?.text).toBe(expected);
});
