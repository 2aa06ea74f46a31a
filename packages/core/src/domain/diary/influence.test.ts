import { describe, expect, test } from 'vitest';

import { buildInfluence, getDefaultInfluence } from '../../testing/diaryFixtures';

import { resolveInfluences } from './defaultInfluences';
import { validateInfluenceLabel } from './influence';

describe('validateInfluenceLabel', () => {
  const influences = [buildInfluence('Spät essen'), buildInfluence('News', { archived: true })];

  test.each([
    ['  \n', 'required'],
    ['x'.repeat(41), 'tooLong'],
    ['tea; cake', 'separator'],
    [' SPA\u0308T   essen ', 'duplicate'],
    ['news', 'archivedDuplicate'],
    [` ${'x'.repeat(40)} `, null],
  ])('%j gives %s', (text, expectedError) => {
    expect(validateInfluenceLabel(text, influences)).toBe(expectedError);
  });
});

describe('resolveInfluences', () => {
  const coffee = getDefaultInfluence('Coffee');

  test('a default has the same id in both languages', () => {
    expect(resolveInfluences(null, 'de')).toContainEqual({ ...coffee, label: 'Kaffee', updatedAt: 0 });
  });

  test('a stored, unedited default follows the language', () => {
    expect(resolveInfluences([coffee], 'de')).toEqual([{ ...coffee, label: 'Kaffee' }]);
  });

  test('an edited default keeps its label', () => {
    const espresso = { ...coffee, label: 'Espresso', updatedAt: 1 };
    expect(resolveInfluences([espresso], 'de')).toEqual([espresso]);
  });

  test('a translation never duplicates a label of the user', () => {
    const stored = [coffee, buildInfluence('kaffee')];
    expect(resolveInfluences(stored, 'de')).toEqual(stored);
  });

  test('deleted defaults do not return', () => {
    expect(resolveInfluences([], 'en')).toEqual([]);
  });
});
