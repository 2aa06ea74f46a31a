import { expect, test } from 'vitest';

import { getStepDelayMs, reduceTalkDown, startTalkDown, type TalkDownAction } from './talkDown';

function applyActions(...actions: TalkDownAction[]) {
  return actions.reduce(reduceTalkDown, startTalkDown(2));
}

test('completes after the last step', () => {
  expect(applyActions('next', 'next').status).toBe('completed');
});

test('Next while paused shows the next step and stays paused', () => {
  expect(applyActions('pause', 'next')).toMatchObject({ status: 'paused', stepIndex: 1 });
});

test('an interruption after the end does not reopen the script', () => {
  expect(applyActions('reportRelief', 'pause').status).toBe('relieved');
});

test('a restart begins at the first step', () => {
  expect(applyActions('next', 'next', 'restart')).toEqual(startTalkDown(2));
});

test.each([
  [true, 3000],
  [false, 5000],
])('with wasSpoken=%s, a four-word step with a 3 s pause waits %i ms', (wasSpoken, expectedMs) => {
  expect(getStepDelayMs({ text: 'Let the wave pass.', pauseS: 3 }, wasSpoken)).toBe(expectedMs);
});
