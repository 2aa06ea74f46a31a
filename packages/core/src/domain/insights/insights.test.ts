import { describe, expect, test } from 'vitest';

import {
  buildCoffeeEntries,
  buildDailyEntries,
  buildEntry,
  getDefaultInfluence,
  partitionByMonth,
} from '../../testing/diaryFixtures';
import { getTrailingRange } from '../dates';
import { type DiaryEntry, EMPTY_EPISODE_REVIEW, type EpisodeReview, resolveInfluences } from '../diary';

import { formatDelta } from './influenceAssociations';
import { calculateInsights } from './insights';
import { extendToWholeWeeks } from './weeklyEpisodes';

const TODAY = '2027-01-08';

function getInsights(entries: DiaryEntry[], dayCount = 30) {
  return calculateInsights(
    partitionByMonth(entries),
    resolveInfluences(null, 'en'),
    getTrailingRange(TODAY, dayCount),
  );
}

describe('daily means', () => {
  test('a day counts once however many entries it has, and unlogged days do not count', () => {
    const insights = getInsights([
      buildEntry(TODAY, { anxietyLevel: 10 }),
      buildEntry(TODAY, { anxietyLevel: 6 }),
      buildEntry('2026-12-20', { anxietyLevel: 2 }),
    ]);

    expect(insights.days.map(({ meanLevel }) => meanLevel)).toEqual([2, 8]);
    expect(insights.meanLevel).toBe(5);
  });

  test('the range includes both ends and nothing beyond them', () => {
    const entries = ['2026-12-09', '2026-12-10', TODAY, '2027-01-09'].map((date) => buildEntry(date));
    expect(getInsights(entries).days.map(({ date }) => date)).toEqual(['2026-12-10', TODAY]);
  });

  test('an empty range has no mean', () => {
    expect(getInsights([]).meanLevel).toBeNull();
  });
});

describe('influence associations', () => {
  test('acceptance check 5: four days with coffee averaging 7 and four averaging 4 give 3', () => {
    expect(getInsights(buildCoffeeEntries(TODAY, [6, 8, 7, 7], [3, 5, 4, 4])).associations).toEqual([
      {
        influence: getDefaultInfluence('Coffee'),
        dayCountWith: 4,
        dayCountWithout: 4,
        delta: 3,
        isEarly: true,
      },
    ]);
  });

  test.each([
    [2, 9, { delta: null }],
    [9, 2, { delta: null }],
    [3, 3, { delta: 1, isEarly: true }],
    [9, 6, { delta: 1, isEarly: true }],
    [7, 7, { delta: 1, isEarly: false }],
  ])('%i days with and %i without give %j', (countWith, countWithout, expected) => {
    const entries = buildCoffeeEntries(TODAY, Array(countWith).fill(5), Array(countWithout).fill(4));
    expect(getInsights(entries).associations).toMatchObject([expected]);
  });

  test('a day with the influence in only one of its entries counts as a day with it', () => {
    const entries = [
      ...buildCoffeeEntries(TODAY, [8, 5, 5], [4, 4, 4]),
      buildEntry(TODAY, { anxietyLevel: 2 }),
    ];
    expect(getInsights(entries).associations).toMatchObject([
      { dayCountWith: 3, dayCountWithout: 3, delta: 1 },
    ]);
  });

  test('the highest delta comes first and a missing delta last', () => {
    const withInfluence = (label: string, anxietyLevel: number) => ({
      anxietyLevel,
      influenceIds: [getDefaultInfluence(label).id],
    });
    const entries = buildDailyEntries(TODAY, [
      withInfluence('Slept well', 5),
      ...Array.from({ length: 3 }, () => withInfluence('Friends', 1)),
      ...Array.from({ length: 3 }, () => withInfluence('Stress', 9)),
    ]);

    expect(getInsights(entries).associations.map(({ influence }) => influence.label)).toEqual([
      'Stress',
      'Friends',
      'Slept well',
    ]);
  });

  test('a negative delta that rounds to zero is shown without a sign', () => {
    const entries = buildCoffeeEntries(TODAY, [4, 4, 4], [5, ...Array(24).fill(4)]);
    expect(formatDelta(getInsights(entries).associations[0]?.delta ?? NaN, 'en')).toBe('0.0');
  });

  test.each([
    [3, 'en', '+3.0'],
    [-1.8, 'de', '−1,8'],
  ] as const)('%d is formatted in %s as %s', (delta, locale, expected) => {
    expect(formatDelta(delta, locale)).toBe(expected);
  });
});

describe('episodes per week', () => {
  test('a week without episodes differs from a week without entries', () => {
    const entries = [
      buildEntry(TODAY, { episode: true }),
      buildEntry('2027-01-02', { episode: true }),
      buildEntry('2027-01-01'),
    ];

    expect(getInsights(entries, 16).weeks).toEqual([
      { startDate: '2026-12-24', endDate: '2026-12-25', episodeCount: null },
      { startDate: '2026-12-26', endDate: '2027-01-01', episodeCount: 0 },
      { startDate: '2027-01-02', endDate: TODAY, episodeCount: 2 },
    ]);
  });

  test('30 days extend to five whole weeks', () => {
    expect(extendToWholeWeeks(getTrailingRange(TODAY, 30))).toEqual(getTrailingRange(TODAY, 35));
  });
});

describe('review summary', () => {
  function buildReviewedEntry(answers: Partial<EpisodeReview>, episode = true) {
    return buildEntry(TODAY, { episode, review: { ...EMPTY_EPISODE_REVIEW, ...answers } });
  }

  test('sensations are ordered by frequency', () => {
    const entries = [
      buildReviewedEntry({ sensations: ['nausea', 'dizziness'] }),
      buildReviewedEntry({ sensations: ['dizziness'] }),
    ];

    expect(getInsights(entries).reviews.sensations).toEqual([
      { option: 'dizziness', count: 2 },
      { option: 'nausea', count: 1 },
    ]);
  });

  test('a fear with an unanswered outcome is not counted as evidence', () => {
    const entries = [false, true, null].map((fearOccurred) =>
      buildReviewedEntry({ fear: 'fainting', fearOccurred }),
    );

    expect(getInsights(entries).reviews).toMatchObject({
      checkedFearCount: 2,
      occurredFearCount: 1,
      fears: [{ option: 'fainting', count: 2, occurredCount: 1 }],
    });
  });

  test('the review of an entry that is no longer an episode is ignored', () => {
    expect(getInsights([buildReviewedEntry({ location: 'car' }, false)]).reviews.reviewCount).toBe(0);
  });
});
