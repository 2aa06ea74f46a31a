import { describe, expect, test } from 'vitest';

import { parseBreathingForm, toBreathingForm, validateBreathingField } from './breathingForm';
import { countCompletedRounds, getBreathingPosition, getBreathVolume } from './breathingPhase';
import { DEFAULT_BREATHING_SETTINGS, isGentlePattern } from './breathingSettings';

const settings = { inhaleS: 4, holdInS: 2, exhaleS: 6, holdOutS: 1, rounds: 2, voice: true };

describe('getBreathingPosition', () => {
  test.each([
    [0, { phase: 'inhale', round: 1, remainingS: 4 }],
    [4, { phase: 'holdIn', round: 1, remainingS: 2 }],
    [11, { phase: 'exhale', round: 1, remainingS: 1 }],
    [12, { phase: 'holdOut', round: 1, remainingS: 1 }],
    [13, { phase: 'inhale', round: 2, remainingS: 4 }],
    [26, null],
  ])('after %i s', (elapsedS, expectedPosition) => {
    expect(getBreathingPosition(settings, elapsedS)).toEqual(expectedPosition);
  });

  test('skips a phase of 0 s', () => {
    expect(getBreathingPosition({ ...settings, holdInS: 0 }, 4)?.phase).toBe('exhale');
  });
});

test('an unfinished round is not counted', () => {
  expect(countCompletedRounds(settings, 25)).toBe(1);
});

test.each([
  [0, 0],
  [2, 0.5],
  [5, 1],
  [9, 0.5],
  [12.5, 0],
])('the breath volume after %d s is %d', (elapsedS, expectedVolume) => {
  expect(getBreathVolume(settings, elapsedS)).toBeCloseTo(expectedVolume);
});

test.each([
  ['inhaleS', '1', 'belowMinimum'],
  ['inhaleS', '2', null],
  ['exhaleS', '1', 'belowMinimum'],
  ['exhaleS', '15', null],
  ['exhaleS', '16', 'aboveMaximum'],
  ['holdInS', '0', null],
  ['holdOutS', '-1', 'belowMinimum'],
  ['rounds', '0', 'belowMinimum'],
  ['rounds', '50', null],
  ['rounds', '51', 'aboveMaximum'],
  ['rounds', '', 'notInteger'],
  ['inhaleS', '4,5', 'notInteger'],
] as const)('%s of "%s" validates as %s', (field, text, expectedError) => {
  expect(validateBreathingField(field, text)).toBe(expectedError);
});

test('spaces and a leading zero in a typed value make no difference', () => {
  expect(parseBreathingForm({ ...toBreathingForm(settings), inhaleS: ' 04 ' })).toEqual(settings);
});

test.each([
  [{}, true],
  [{ inhaleS: 3, exhaleS: 4 }, true],
  [{ inhaleS: 3, exhaleS: 3 }, false],
  [{ holdInS: 7 }, false],
  [{ holdOutS: 4 }, false],
])('isGentlePattern with %o is %s', (changes, expected) => {
  expect(isGentlePattern({ ...DEFAULT_BREATHING_SETTINGS, ...changes })).toBe(expected);
});
