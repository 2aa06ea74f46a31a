import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatId } from '../../store/localData/testing/testRecords';
import { buildAttempt, buildStep } from '../../testing/recoveryRecords';

import {
  type ExposureStep,
  findCurrentStep,
  getStepAttempts,
  listBeliefPercents,
  listStepProgress,
  moveExposureStep,
  sortExposureSteps,
  upsertExposureStep,
  validateSituation,
} from '.';

const SHOP = buildStep(0, { situation: 'Shop', difficulty: 3 });
const BUS = buildStep(1, { situation: 'Bus', difficulty: 6 });

function listSituations(steps: ExposureStep[]) {
  return sortExposureSteps(steps).map(({ situation }) => situation);
}

test('steps added in any order are sorted by difficulty', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 10 })), (difficulties) => {
      const steps = difficulties.reduce<ExposureStep[]>(
        (current, difficulty, index) =>
          upsertExposureStep(current, { id: formatId(index), situation: 'Any', difficulty }, 2),
        [],
      );
      expect(sortExposureSteps(steps).map(({ difficulty }) => difficulty)).toEqual(
        [...difficulties].sort((first, second) => first - second),
      );
    }),
  );
});

test('a moved step keeps its position when it is renamed', () => {
  const steps = moveExposureStep([SHOP, BUS], BUS, 0, 2);
  expect(
    listSituations(upsertExposureStep(steps, { id: BUS.id, situation: ' Night  bus ', difficulty: 6 }, 3)),
  ).toEqual(['Night bus', 'Shop']);
});

test('a re-rated step moves to the position of its new rating', () => {
  expect(
    listSituations(upsertExposureStep([SHOP, BUS], { id: SHOP.id, situation: 'Shop', difficulty: 9 }, 2)),
  ).toEqual(['Bus', 'Shop']);
});

test('a move separates steps that share a position after a restore', () => {
  const bus = { ...BUS, position: 0 };
  expect(listSituations(moveExposureStep([SHOP, bus], bus, 0, 2))).toEqual(['Bus', 'Shop']);
});

test.each([
  ['  ', 'required'],
  [' sHOP ', 'duplicate'],
  ['Lift', null],
])('validates the situation "%s" as %s', (situation, expected) => {
  expect(validateSituation(situation, [SHOP])).toBe(expected);
});

test('the current step is the first that is not completed', () => {
  expect(findCurrentStep(listStepProgress([{ ...SHOP, isCompleted: true }, BUS], {}))?.step).toBe(BUS);
});

test('an attempt in progress makes its step current', () => {
  const months = { '2027-01': [{ ...buildAttempt(1, { stepId: BUS.id }), outcome: null }] };
  expect(findCurrentStep(listStepProgress([SHOP, BUS], months))?.step).toBe(BUS);
});

test('lists beliefs in chronological order across months', () => {
  const months = {
    '2027-01': [buildAttempt(2, { outcome: { result: 'no', observation: '', beliefAfterPercent: 20 } })],
    '2026-12': [buildAttempt(1, { date: '2026-12-30', beliefBeforePercent: 90 })],
  };
  expect(listBeliefPercents(getStepAttempts(months, SHOP.id).finishedAttempts)).toEqual([90, 50, 20]);
});
