import { createSequentialIdGenerator } from '@leeward/dev/stand-ins/ids';
import { createInMemoryStorage } from '@leeward/dev/stand-ins/storage';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { addDays } from '../domain/dates';
import { type PointKind, summarizePoints } from '../domain/points';

import { createPointsStore } from './pointsStore';

afterEach(() => vi.unstubAllEnvs());

function createFixture() {
  let now = new Date();
  const store = createPointsStore({
    storage: createInMemoryStorage(),
    createId: createSequentialIdGenerator(),
    getCurrentTime: () => now,
  });
  return {
    awardAt: (localTime: string, kind: PointKind = 'breathe', refId = 'a') => {
      now = new Date(localTime);
      return store.awardPoints(kind, refId);
    },
    getSummary: (today: string) => summarizePoints(store.getState().months, today),
  };
}

const NOON = '2027-01-08T12:00';

describe('awards', () => {
  test.each([
    ['read', 10],
    ['practise', 5],
    ['breathe', 5],
    ['meditate', 10],
    ['diary', 5],
    ['talkdown', 5],
    ['post', 2],
    ['task', 15],
  ] as const)('%s earns %i points', async (kind, expectedPoints) => {
    expect(await createFixture().awardAt(NOON, kind)).toBe(expectedPoints);
  });

  test('a reference earns once a day, also when awarded concurrently', async () => {
    const { awardAt } = createFixture();

    expect(await Promise.all([awardAt(NOON), awardAt(NOON)])).toEqual([5, 0]);
  });

  test('a reference earns again after local midnight', async () => {
    const { awardAt } = createFixture();
    await awardAt('2027-01-08T23:59');

    expect(await awardAt('2027-01-09T00:00')).toBe(5);
  });

  test('posts earn at most 10 points a day', async () => {
    const { awardAt } = createFixture();

    const points = await Promise.all(
      ['1', '2', '3', '4', '5', '6'].map((postId) => awardAt(NOON, 'post', postId)),
    );

    expect(points).toEqual([2, 2, 2, 2, 2, 0]);
  });

  test('the total spans all months and today’s points span one day', async () => {
    const { awardAt, getSummary } = createFixture();
    await awardAt('2026-12-01T12:00', 'read');
    await awardAt('2027-01-07T12:00', 'task');
    await awardAt(NOON, 'diary');

    expect(getSummary('2027-01-08')).toMatchObject({ totalPoints: 30, todayPoints: 5 });
  });
});

describe('the streak', () => {
  test.each([
    ['counts across a month boundary', '2027-01-01', 3],
    ['still stands on the following day', '2027-01-02', 3],
    ['ends after a day without points', '2027-01-03', 0],
    ['ignores a day that lies ahead after a flight westwards', '2026-12-31', 2],
  ])('%s', async (_, today, expectedDays) => {
    const { awardAt, getSummary } = createFixture();
    for (const date of ['2026-12-28', '2026-12-30', '2026-12-31', '2027-01-01'])
      await awardAt(`${date}T12:00`);

    expect(getSummary(today).streakDays).toBe(expectedDays);
  });

  test('counts consecutive local days through any travel and clock change', async () => {
    const day = fc.record({
      timeZone: fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'),
      time: fc.constantFrom('00:00', '02:30', '12:00', '23:59'),
    });
    const startDateBeforeClockChange = fc.constantFrom(
      '2027-03-12',
      '2027-03-26',
      '2027-10-29',
      '2027-11-05',
    );

    await fc.assert(
      fc.asyncProperty(
        startDateBeforeClockChange,
        fc.array(day, { minLength: 1 }),
        async (startDate, days) => {
          const { awardAt, getSummary } = createFixture();
          for (const [index, { timeZone, time }] of days.entries()) {
            vi.stubEnv('TZ', timeZone);
            await awardAt(`${addDays(startDate, index)}T${time}`);
          }

          expect(getSummary(addDays(startDate, days.length - 1)).streakDays).toBe(days.length);
        },
      ),
    );
  });
});
