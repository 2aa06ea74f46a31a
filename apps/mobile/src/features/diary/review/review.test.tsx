import { type DiaryEntry, EMPTY_EPISODE_REVIEW } from '@leeward/core';
import { buildDailyEntries, buildEntry } from '@leeward/core/src/testing/diaryFixtures';
import { screen } from '@testing-library/react-native';

import { getStoredValue, pressControl, TODAY } from '../../../testing/renderApp';
import { setSliderValue } from '../../../testing/setSliderValue';
import { getStoredEntries, openDiary } from '../testing/openDiary';

const episode = buildEntry(TODAY, { anxietyLevel: 9, episode: true });

async function openReview(entry: DiaryEntry = episode) {
  const services = await openDiary([entry]);
  await pressControl('History', 'tab');
  await pressControl(entry.review ? 'See your review' : 'Review this attack');
  return services;
}

async function logEpisode() {
  const services = await openDiary();
  await setSliderValue('How anxious do you feel?', 9);
  await pressControl('I had a panic attack', 'switch');
  await pressControl('Save entry');
  return services;
}

test('the review offered after logging an episode is stored on that entry', async () => {
  const services = await logEpisode();
  await pressControl('Review this attack');
  await pressControl('In a shop', 'radio');
  await pressControl('Dizziness', 'checkbox');

  await pressControl('Save review');

  expect(getStoredEntries(services)).toMatchObject([
    { review: { ...EMPTY_EPISODE_REVIEW, location: 'shop', sensations: ['dizziness'] } },
  ]);
});

test('the offer can be declined', async () => {
  await logEpisode();

  await pressControl('Not now');

  expect(screen.queryByText('Review this attack')).not.toBeOnTheScreen();
});

test('a review earns diary points under the id of its entry', async () => {
  const services = await openReview();
  await pressControl('Under 5 min', 'radio');

  await pressControl('Save review');

  expect(getStoredValue(services, 'points/2027-01')).toMatchObject([{ kind: 'diary', refId: episode.id }]);
});

test('Insights shows how often a fear came true', async () => {
  await openReview();
  await pressControl('Fainting', 'radio');
  await pressControl('No, it didn’t', 'radio');
  await pressControl('Save review');

  await pressControl('Insights', 'tab');

  expect(screen.getByText('0 of 1 time')).toBeOnTheScreen();
});

test('reporting a faint advises seeing a doctor', async () => {
  await openReview();
  await pressControl('Fainting', 'radio');

  await pressControl('Yes, it did', 'radio');

  expect(screen.getByText(/checked by a doctor/)).toBeOnTheScreen();
});

test('clearing every answer removes the review', async () => {
  await openReview({ ...episode, review: { ...EMPTY_EPISODE_REVIEW, location: 'car' } });
  await pressControl('In a car', 'radio');

  await pressControl('Remove review');

  expect(screen.getByRole('button', { name: 'Review this attack' })).toBeOnTheScreen();
});

test('without parameters the route opens the latest unreviewed episode', async () => {
  await openDiary(buildDailyEntries(TODAY, [{}, { episode: true, anxietyLevel: 7 }, { episode: true }]));
  await pressControl('Insights', 'tab');

  await pressControl('Review your last attack');

  expect(screen.getByText('Yesterday · Anxiety 7 of 10')).toBeOnTheScreen();
});
