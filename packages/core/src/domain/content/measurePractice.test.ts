import { expect, test } from 'vitest';

import { isMeasurePractised } from './measurePractice';

const steps = [
  { text: 'First', seconds: 20 },
  { text: 'Second', seconds: 40 },
];

test.each([
  [0, false],
  [29, false],
  [30, true],
  [60, true],
])('practising for %i of 60 seconds counts: %s', (practisedS, expected) => {
  expect(isMeasurePractised({ steps }, practisedS)).toBe(expected);
});
