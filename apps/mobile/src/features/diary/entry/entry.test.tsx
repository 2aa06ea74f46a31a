import { getDefaultInfluence } from '@leeward/core/src/testing/diaryFixtures';
import { fireEvent, screen } from '@testing-library/react-native';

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

test.each([
  { initialLevel: null, actionName: 'decrement', expectedText: '0, Calm' },
  { initialLevel: null, actionName: 'increment', expectedText: '1, A little uneasy' },
  { initialLevel: 10, actionName: 'increment', expectedText: '10, Overwhelming' },
])(
  'a screen reader’s $actionName from $initialLevel selects $expectedText',
  async ({ initialLevel, actionName, expectedText }) => {
    await openDiary();
    if (initialLevel !== null) await setSliderValue('How anxious do you feel?', initialLevel);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: expectedText });
  },
);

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

  test('the second button saves the entry and opens its review', async () => {
    const services = await openLogEpisode();
    await enterText('Note', 'On the train');

    await pressControl(/^Save and look back/);
    await pressControl('Bus or train', 'radio');
    await pressControl('Save review');

    expect(getStoredEntries(services)).toMatchObject([
      { note: 'On the train', review: { location: 'publicTransport' } },
    ]);
  });

  test('leaving the review returns to where help was opened', async () => {
    await openLogEpisode();
    await pressControl(/^Save and look back/);

    await pressControl('Back');

    expect(screen.getByRole('tab', { name: 'Diary' })).toBeSelected();
  });

  test('offers no review for an entry that is not an attack', async () => {
    await openLogEpisode();

    await pressControl('I had a panic attack', 'switch');

    expect(screen.queryByText(/^Save and look back/)).not.toBeOnTheScreen();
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
