import { afterEach, expect, test, vi } from 'vitest';

import { addDays, getTrailingRange, parseIsoDate, toIsoDate } from './dates';

afterEach(() => vi.unstubAllEnvs());

test('toIsoDate uses the local date, not the UTC date', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');

  expect(toIsoDate(new Date('2027-01-08T20:00:00Z'))).toBe('2027-01-09');
});

test('parseIsoDate keeps the day in a zone west of UTC', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(parseIsoDate('2027-01-08').getDate()).toBe(8);
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a trailing range counts both of its ends', () => {
  expect(getTrailingRange('2027-01-08', 30)).toEqual({ startDate: '2026-12-10', endDate: '2027-01-08' });
});
