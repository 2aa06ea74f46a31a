import { expect, test } from 'vitest';

import { findMissingHermesApis } from './hermesApis';

test.each([
  ['entries?.toSorted()', 'toSorted'],
  ['Object.groupBy(entries, getDate)', 'Object.groupBy'],
  ['new Intl.RelativeTimeFormat("de")', 'Intl.RelativeTimeFormat'],
  ['globalThis.crypto.randomUUID()', 'crypto.randomUUID'],
  ['entriesById\n  .values()\n  .map(getDate)', '.values().map'],
])('finds the missing API in %j', (code, expectedApi) => {
  expect(findMissingHermesApis('module.js', code)).toEqual([expectedApi]);
});

test.each(['// entries.toSorted()', 'warn("Intl.PluralRules")', 'Object.values(entries).map(getDate)'])(
  'finds nothing in %j',
  (code) => {
    expect(findMissingHermesApis('module.js', code)).toEqual([]);
  },
);
