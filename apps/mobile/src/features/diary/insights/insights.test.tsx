import { buildCoffeeEntries } from '@leeward/core/src/testing/diaryFixtures';
import { screen } from '@testing-library/react-native';

import { pressControl, TODAY } from '../../../testing/renderApp';
import { openDiary } from '../testing/openDiary';

test('acceptance check 2: an empty diary shows "No entries yet" and a "Log today" button', async () => {
  await openDiary();

  await pressControl('Insights', 'tab');

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  await pressControl('Log today');
  expect(screen.getByRole('button', { name: 'Save entry' })).toBeOnTheScreen();
});

test('acceptance check 5: coffee on 4 days averaging 7 against 4 days averaging 4 shows +3.0', async () => {
  await openDiary(buildCoffeeEntries(TODAY, [6, 8, 7, 7], [3, 5, 4, 4]));

  await pressControl('Insights', 'tab');

  expect(screen.getByText('Coffee')).toBeOnTheScreen();
  expect(screen.getByText('+3.0')).toBeOnTheScreen();
});

test('the table follows the chosen period', async () => {
  await openDiary(buildCoffeeEntries('2026-12-11', [7, 7, 7], [5, 5, 5]));
  await pressControl('Insights', 'tab');
  expect(screen.getByText('not enough data')).toBeOnTheScreen();

  await pressControl('90 days', 'tab');

  expect(screen.getByText('+2.0')).toBeOnTheScreen();
});
