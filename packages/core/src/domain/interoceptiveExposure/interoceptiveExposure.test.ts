import { expect, test } from 'vitest';

import { buildTrial } from '../../testing/recoveryRecords';
import { addDays } from '../dates';

import { evaluateHealthAnswers, HEALTH_QUESTIONS, type HealthAnswers, isFearRising } from '.';

const NEGATIVE_ANSWERS: HealthAnswers = Object.fromEntries(
  HEALTH_QUESTIONS.map((question) => [question, 'no']),
);

test('"no" to every question clears the user', () => {
  expect(evaluateHealthAnswers(NEGATIVE_ANSWERS)).toBe('cleared');
});

test.each(HEALTH_QUESTIONS)('"yes" to %s refers the user to a doctor', (question) => {
  expect(evaluateHealthAnswers({ ...NEGATIVE_ANSWERS, [question]: 'yes' })).toBe('askDoctor');
});

test('an unanswered question gives no result', () => {
  expect(evaluateHealthAnswers({ ...NEGATIVE_ANSWERS, heart: undefined })).toBeNull();
});

test.each([
  [[9, 3, 5, 7], true],
  [[3, 5, 5], false],
  [[3, 9], false],
])('daily fear ratings %j count as rising: %s', (levels, expected) => {
  const trials = levels.map((actualFear, index) =>
    buildTrial(index, { actualFear, date: addDays('2027-01-01', index) }),
  );
  expect(isFearRising(trials)).toBe(expected);
});

test('a rise within one day does not count as rising', () => {
  expect(isFearRising([3, 5, 7].map((actualFear, index) => buildTrial(index, { actualFear })))).toBe(false);
});
