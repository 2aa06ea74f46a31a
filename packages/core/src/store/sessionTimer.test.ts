import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createSessionTimer } from './sessionTimer';

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

function startTimer(durationS: number, getTimeMs = () => performance.now()) {
  const timer = createSessionTimer(durationS, getTimeMs);
  timer.start();
  return timer;
}

test('50 rounds end within one tick of the plan when every tick is late', () => {
  const tickDelayMs = 300;
  let totalDelayMs = 0;
  const getTimeMs = () => performance.now() + totalDelayMs;
  const startTimeMs = getTimeMs();
  const timer = startTimer(500, getTimeMs);

  while (timer.getState().status === 'running') {
    totalDelayMs += tickDelayMs;
    vi.advanceTimersToNextTimer();
  }

  expect(getTimeMs() - startTimeMs).toBe(500_000 + tickDelayMs);
});

test('notifies subscribers once a second', () => {
  const listener = vi.fn();
  startTimer(60).subscribe(listener);

  vi.advanceTimersByTime(10_000);

  expect(listener).toHaveBeenCalledTimes(10);
});

test('time spent paused does not count', () => {
  const timer = startTimer(60);
  vi.advanceTimersByTime(1500);

  timer.pause();
  vi.advanceTimersByTime(30_000);
  timer.start();
  vi.advanceTimersByTime(500);

  expect(timer.getState()).toEqual({ status: 'running', elapsedS: 2 });
});

test('skipping while paused stays paused', () => {
  const timer = startTimer(60);
  timer.pause();

  timer.skipTo(20);

  expect(timer.getState()).toEqual({ status: 'paused', elapsedS: 20 });
});

test('a stopped timer cannot be started again', () => {
  const timer = startTimer(60);
  vi.advanceTimersByTime(3000);
  timer.stop();

  timer.start();
  vi.advanceTimersByTime(3000);

  expect(timer.getState()).toEqual({ status: 'done', elapsedS: 3 });
});
