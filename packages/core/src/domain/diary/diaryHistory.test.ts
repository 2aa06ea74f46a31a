import { expect, test } from 'vitest';

import { buildDailyEntries, buildEntry, partitionByMonth } from '../../testing/diaryFixtures';

import {
  findLatestUnreviewedEpisode,
  getFullDiaryRange,
  groupEntriesByDay,
  listRecentDiaryDays,
} from './diaryHistory';
import { EMPTY_EPISODE_REVIEW } from './episodeReview';

const tenYears = partitionByMonth(
  buildDailyEntries(
    '2027-01-08',
    Array.from({ length: 3650 }, () => ({})),
  ),
);

test('days and their entries are ordered newest first', () => {
  const morning = buildEntry('2027-01-08', { createdAt: 1 });
  const evening = buildEntry('2027-01-08', { createdAt: 2 });
  const backDated = buildEntry('2027-01-02', { createdAt: 3 });

  expect(groupEntriesByDay([morning, backDated, evening])).toEqual([
    { date: '2027-01-08', entries: [evening, morning] },
    { date: '2027-01-02', entries: [backDated] },
  ]);
});

test('a page of ten years ends with the first month that fills it', () => {
  expect(listRecentDiaryDays(tenYears, 20).at(-1)?.date).toBe('2026-12-01');
});

test('a change to one month keeps the identity of the days of other months', () => {
  const changedMonths = { ...tenYears, '2027-01': [buildEntry('2027-01-08')] };
  expect(listRecentDiaryDays(changedMonths, 20).at(-1)).toBe(listRecentDiaryDays(tenYears, 20).at(-1));
});

test.each([
  [[], '2027-01-08', '2027-01-08'],
  [['2026-03-09', '2026-03-02', '2026-12-01'], '2026-03-02', '2027-01-08'],
  [['2027-01-09'], '2027-01-08', '2027-01-09'],
])('the full range of %j runs from %s to %s', (dates: string[], startDate, endDate) => {
  const months = partitionByMonth(dates.map((date) => buildEntry(date)));
  expect(getFullDiaryRange(months, '2027-01-08')).toEqual({ startDate, endDate });
});

test('the latest unreviewed episode skips plain entries and reviewed episodes', () => {
  const entries = buildDailyEntries('2027-01-08', [
    {},
    { episode: true, review: EMPTY_EPISODE_REVIEW },
    { episode: true },
    { episode: true },
  ]);
  expect(findLatestUnreviewedEpisode(entries)?.date).toBe('2027-01-06');
});
