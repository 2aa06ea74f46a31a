import { buildEvent, formatId } from '@leeward/core/src/store/localData/testing/testRecords';
import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, TODAY } from '../../testing/renderApp';

import { findRecordKind, listPointDays, listWeekDays } from './pointHistory';

const JANUARY_EVENTS = [
  buildEvent(1, 'post', 'thread', '2027-01-03'),
  buildEvent(2, 'read', 'removed-chapter', '2027-01-07'),
  buildEvent(3, 'practise', 'five-senses', TODAY),
];
const MONTHS = { '2026-12': [buildEvent(4, 'diary', '', '2026-12-28')], '2027-01': JANUARY_EVENTS };

async function openPoints(storedValues: Record<string, unknown> = { 'points/2027-01': JANUARY_EVENTS }) {
  await renderApp({ storedValues });
  await pressControl(/in a row$/);
}

test('shows the total, today, the streak and the active days of the week', async () => {
  await openPoints();
  for (const text of ['17 points', '5', '2', '2 active days'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('names an award by its content title', async () => {
  await openPoints();
  expect(screen.getByText('Five senses')).toBeOnTheScreen();
});

test('names an award for removed content by its kind', async () => {
  await openPoints();
  expect(screen.getByText('Chapter')).toBeOnTheScreen();
});

test('the empty state leads to breathing', async () => {
  await openPoints({});
  await pressControl('Try a breathing round');
  expect(screen.getByLabelText('Inhale')).toBeOnTheScreen();
});

test('a damaged history is reported, not shown as empty', async () => {
  await openPoints({ 'points/2027-01': 'invalid' });
  expect(screen.getByText('Some of your data is damaged')).toBeOnTheScreen();
  expect(screen.queryByText('No points yet')).not.toBeOnTheScreen();
});

test('Home does not show a damaged history as 0 points', async () => {
  await renderApp({ storedValues: { 'points/2027-01': 'invalid' } });
  expect(screen.getByRole('button', { name: /^– points/ })).toBeOnTheScreen();
});

test('the first page holds only the newest month, newest day first', () => {
  expect(listPointDays(MONTHS, 1).map(({ date }) => date)).toEqual([TODAY, '2027-01-07', '2027-01-03']);
});

test('a week runs from Monday to Sunday across the turn of the year', () => {
  const days = listWeekDays(MONTHS, '2027-01-03');
  expect(days.map(({ isActive }) => isActive)).toEqual([true, false, false, false, false, false, true]);
});

test.each([
  ['diary', TODAY, 'entry'],
  ['diary', formatId(1), 'review'],
  ['diary', 'exposure-hierarchy', 'exposureStep'],
  ['practise', `exposure/${formatId(1)}`, 'exposureAttempt'],
] as const)('a %s award for %s refers to the record kind %s', (kind, refId, expectedKind) => {
  expect(findRecordKind(buildEvent(1, kind, refId))).toBe(expectedKind);
});
