import { expect, test } from 'vitest';

import {
  collapseBlankLines,
  findLengthViolation,
  getPostAge,
  isMuteActive,
  isPlausibleEmail,
  normalizeSignInCode,
  parseMuteDays,
} from '.';

const NOW = '2027-01-08T12:00:00Z';

test.each([
  ['title', ' a    b ', undefined],
  ['title', '  ab  ', 'min_length'],
  ['message', ' \r\n ', 'min_length'],
  ['displayName', '🌊'.repeat(24), undefined],
  ['displayName', 'u\u0308'.repeat(24), undefined],
  ['displayName', 'a'.repeat(25), 'max_length'],
  ['password', '   abc  ', undefined],
] as const)('a %s of %j has the length violation %s', (kind, text, expectedCode) => {
  expect(findLengthViolation(kind, text)?.code).toBe(expectedCode);
});

test('a Windows line end counts as one character', () => {
  expect(findLengthViolation('message', `${'a'.repeat(998)}\r\nb`)).toBeNull();
});

test.each([
  [' Robin@Example.org ', true],
  ['robin@example', false],
  ['robin @example.org', false],
])('isPlausibleEmail(%j) is %s', (email, expected) => {
  expect(isPlausibleEmail(email)).toBe(expected);
});

test.each(['123 456', ' 123456\n', 'Your code is 123456. It works for 10 minutes.'])(
  'the code in %j is 123456',
  (text) => {
    expect(normalizeSignInCode(text)).toBe('123456');
  },
);

test.each([
  [' 7 ', 7],
  ['365', 365],
  ['366', null],
  ['0', null],
  ['1.5', null],
  ['', null],
])('parseMuteDays(%j) is %s', (text, expected) => {
  expect(parseMuteDays(text)).toBe(expected);
});

test('a mute ends exactly at mutedUntil', () => {
  expect(isMuteActive(NOW, Date.parse(NOW) - 1)).toBe(true);
  expect(isMuteActive(NOW, Date.parse(NOW))).toBe(false);
});

test.each([
  [-5, 'justNow'],
  [59, { unit: 'minutes', count: 59 }],
  [60, { unit: 'hours', count: 1 }],
  [1440, { unit: 'days', count: 1 }],
  [8 * 1440, 'overAWeek'],
])('after %i minutes a post has the age %j', (minutes, expected) => {
  expect(getPostAge(NOW, Date.parse(NOW) + minutes * 60_000)).toEqual(expected);
});

test('a run of blank lines is displayed as one', () => {
  expect(collapseBlankLines('a\nb\n\n \n\n  c')).toBe('a\nb\n\n  c');
});
