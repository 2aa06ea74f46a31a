import { expect, test } from 'vitest';

import { buildEntry } from '../../store/localData/testing/testRecords';
import { addDays } from '../dates';

import { shouldSuggestProfessionalHelp } from './professionalHelp';

const START_DATE = '2027-01-01';

test.each([
  ['as many attacks as at the start', [1, 13, 14, 27], 27, true],
  ['repeated attacks that began later', [20, 25], 27, true],
  ['fewer attacks than at the start', [1, 5, 9, 20, 25], 27, false],
  ['a single recent attack', [25], 27, false],
  ['no attacks', [], 27, false],
  ['less than four weeks', [20, 21, 22], 26, false],
])('suggests professional help or not: %s', (_, attackDayIndexes, todayIndex, expected) => {
  const entries = attackDayIndexes.map((index) =>
    buildEntry(index, { date: addDays(START_DATE, index), episode: true }),
  );
  expect(
    shouldSuggestProfessionalHelp({ '2027-01': entries }, START_DATE, addDays(START_DATE, todayIndex)),
  ).toBe(expected);
});
