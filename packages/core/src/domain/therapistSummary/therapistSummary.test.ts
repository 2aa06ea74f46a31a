import { expect, test } from 'vitest';

import { buildEntry } from '../../store/localData/testing/testRecords';
import { buildAttempt, buildStep, buildTrial } from '../../testing/recoveryRecords';

import { createTherapistSummary, type SummarySources } from '.';

const EMPTY_SOURCES: SummarySources = {
  diary: {},
  influences: [],
  exposureSteps: [buildStep(0)],
  exposureAttempts: {},
  interoceptiveExercises: [
    {
      id: 'head-turning',
      title: 'Turning',
      icon: 'compass',
      sensations: '',
      instructions: [],
      durationS: 30,
      caution: '',
    },
  ],
  interoceptiveTrials: {},
};

function summarizeSources(sources: Partial<SummarySources>, includesNotes = false) {
  const range = { startDate: '2027-01-02', endDate: '2027-01-29' };
  return createTherapistSummary({ ...EMPTY_SOURCES, ...sources }, { range, includesNotes });
}

test('episodes per week leaves out weeks without entries', () => {
  const entries = [buildEntry(1, { episode: true }), buildEntry(2, { date: '2027-01-28' })];
  expect(summarizeSources({ diary: { '2027-01': entries } }).episodesPerWeek).toBe(0.5);
});

test('episodes per week is null without entries', () => {
  expect(summarizeSources({}).episodesPerWeek).toBeNull();
});

test('holds no notes unless they are chosen', () => {
  expect(
    summarizeSources({ diary: { '2027-01': [buildEntry(1, { note: 'Private' })] } }).annotatedEntries,
  ).toEqual([]);
});

test('lists chosen notes oldest first', () => {
  const entries = [
    buildEntry(1, { date: '2027-01-20', note: 'Later' }),
    buildEntry(2, { note: 'Earlier' }),
    buildEntry(3),
  ];
  const { annotatedEntries } = summarizeSources({ diary: { '2027-01': entries } }, true);
  expect(annotatedEntries.map(({ note }) => note)).toEqual(['Earlier', 'Later']);
});

test('counts only finished attempts within the range', () => {
  const attempts = [
    buildAttempt(1, { date: '2027-01-01' }),
    buildAttempt(2),
    { ...buildAttempt(3), outcome: null },
  ];
  expect(summarizeSources({ exposureAttempts: { '2027-01': attempts } }).attemptCount).toBe(1);
});

test('counts attempts on both ends of the range', () => {
  const attempts = [buildAttempt(1, { date: '2027-01-02' }), buildAttempt(2, { date: '2027-01-29' })];
  expect(summarizeSources({ exposureAttempts: { '2027-01': attempts } }).attemptCount).toBe(2);
});

test('lists only trials within the range', () => {
  const trials = [buildTrial(1), buildTrial(2, { date: '2027-01-30' })];
  expect(summarizeSources({ interoceptiveTrials: { '2027-01': trials } }).practisedExercises).toEqual([
    { title: 'Turning', trials: [buildTrial(1)] },
  ]);
});
