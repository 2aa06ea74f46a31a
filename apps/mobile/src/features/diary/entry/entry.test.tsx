import { getDefaultInfluence } from '@leeward/core/src/testing/diaryFixtures';
import { screen } from '@testing-library/react-native';

import { enterText, getStoredValue, pressControl, TODAY } from '../../../testing/renderApp';
import { setSliderValue } from '../../../testing/setSliderValue';
import { getStoredEntries, openDiary } from '../testing/openDiary';

async function startEntry() {
  const services = await openDiary();
  await setSliderValue('How anxious do you feel?', 0);
  return services;
}

async function backDateEntry(date: string) {
  await pressControl(/^Date,/);
  await enterText('Date', date);
}

async function finishTalkDown() {
  await pressControl('Help now');
  await pressControl('Read silently');
  await pressControl('I feel better');
}

async function openLogEpisode() {
  const services = await openDiary();
  await finishTalkDown();
  await pressControl('Log this episode?');
  return services;
}

test('an entry takes two taps and earns 5 points', async () => {
  const services = await startEntry();

  await pressControl('Save entry');

  expect(getStoredEntries(services)).toMatchObject([{ date: TODAY, anxietyLevel: 0, episode: false }]);
  expect(screen.getByText('Entry saved · +5 points')).toBeOnTheScreen();
});

test('an entry stores the selected influences and the trimmed note', async () => {
  const services = await startEntry();
  await pressControl('Coffee', 'checkbox');
  await enterText('Note', ' Long day ');

  await pressControl('Save entry');

  expect(getStoredEntries(services)).toMatchObject([
    { influenceIds: [getDefaultInfluence('Coffee').id], note: 'Long day' },
  ]);
});

test('a second press of Save asks for a level instead of storing a copy', async () => {
  const services = await startEntry();
  await pressControl('Save entry');

  await pressControl('Save entry');

  expect(screen.getByText('Tap the scale to choose a level')).toBeOnTheScreen();
  expect(getStoredEntries(services)).toHaveLength(1);
});

test('a note over the limit is refused with the excess length', async () => {
  const services = await startEntry();
  await enterText('Note', 'x'.repeat(1002));

  await pressControl('Save entry');

  expect(screen.getByText('Your note is 2 characters too long')).toBeOnTheScreen();
  expect(getStoredEntries(services)).toEqual([]);
});

test('a failed write is shown and keeps the note', async () => {
  const { storage } = await startEntry();
  await enterText('Note', 'Long day');
  storage.failWrites(() => true);

  await pressControl('Save entry');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Long day');
});

test('an unsaved entry survives another section and Help now', async () => {
  await startEntry();
  await enterText('Note', 'Long day');

  await pressControl('Insights', 'tab');
  await finishTalkDown();
  await pressControl('Not now');
  await pressControl('Today', 'tab');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Long day');
});

test('the date follows midnight', async () => {
  const services = await startEntry();
  jest.setSystemTime(new Date('2027-01-09T00:00:01'));

  await pressControl('Save entry');

  expect(getStoredEntries(services)).toMatchObject([{ date: '2027-01-09' }]);
});

test('a back-dated entry keeps its date past midnight, and its award refers to that date', async () => {
  const services = await startEntry();
  await backDateEntry('2026-12-30');
  jest.setSystemTime(new Date('2027-01-09T00:00:01'));

  await pressControl('Save for 30 Dec');

  expect(getStoredEntries(services, '2026-12')).toMatchObject([{ date: '2026-12-30' }]);
  expect(getStoredValue(services, 'points/2027-01')).toMatchObject([{ kind: 'diary', refId: '2026-12-30' }]);
});

describe('logging an episode after the talk-down', () => {
  test('saves in one tap and leaves the help flow', async () => {
    const services = await openLogEpisode();

    await pressControl('Save entry');

    expect(getStoredEntries(services)).toMatchObject([{ anxietyLevel: 8, episode: true }]);
    expect(screen.getByRole('tab', { name: 'Diary' })).toBeSelected();
  });

  test('offers the review after saving a note', async () => {
    await openLogEpisode();
    await enterText('Note', 'On the train');
    await pressControl('Save entry');

    await pressControl('Review');

    expect(screen.getByText('Where were you?')).toBeOnTheScreen();
  });

  test('asks before a second visit to Help now would discard the note', async () => {
    await openLogEpisode();
    await enterText('Note', 'On the train');
    await finishTalkDown();

    await pressControl('Not now');
    await pressControl('Cancel');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('On the train');
  });
});
