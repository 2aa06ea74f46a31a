import { expect, test } from 'vitest';

import { de } from './de';
import { en } from './en';

function listPlaceholders(entry: unknown, path: string): string[] {
  if (typeof entry !== 'string') {
    return Object.entries(entry as object).flatMap(([key, value]) =>
      listPlaceholders(value, `${path}.${key}`),
    );
  }
  // A singular form may spell out its count.
  if (path.endsWith('_one')) return [];
  return [...new Set(entry.match(/{{.+?}}/g))].map((placeholder) => `${path} ${placeholder}`);
}

test('German uses the same placeholders as English', () => {
  expect(listPlaceholders(de, '').sort()).toEqual(listPlaceholders(en, '').sort());
});
