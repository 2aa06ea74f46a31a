import { addDays, type DiaryEntry, type EpisodeReview, serializeStoredValue } from '@leeward/core';
import { buildDailyEntries, buildEntry, getDefaultInfluence } from '@leeward/core/src/testing/diaryFixtures';
import type { Locator } from '@playwright/test';

import { readBundledContent } from '../support/content';
import { test, TODAY } from '../support/diary';
import { expect } from '../support/fixtures';
import { tapSlider } from '../support/slider';
import { emulateStorageState } from '../support/storageState';

/** Index 0 is today. */
const LEVELS = [2, 3, 3, 5, 3, 4, 3, 4, 4, 5, 7, 5, 4, 5, 6, 5, 5, 6, 5, 6, 9, 7, 6, 6, 7, 6, 8, 7, 8, 7];
const DAY_INDEXES_BY_INFLUENCE = {
  Coffee: [3, 10, 14, 17, 20, 21, 24, 26, 28],
  'Poor sleep': [9, 10, 19, 22, 27],
  Exercise: [0, 1, 2, 4, 6, 7, 12, 15, 18, 23],
  Friends: [0, 5],
};
const REVIEW: EpisodeReview = {
  location: 'publicTransport',
  duration: 'under15Minutes',
  sensations: ['racingHeart', 'dizziness'],
  fear: 'fainting',
  fearOccurred: false,
  copingStrategies: ['waiting', 'breathing'],
};
const DETAILS_BY_DAY_INDEX: Record<number, Partial<DiaryEntry>> = {
  0: { note: 'Walked to the market with Sam. Busy, but I stayed.' },
  10: { episode: true, review: REVIEW },
  20: { episode: true, review: { ...REVIEW, location: 'shop', copingStrategies: ['talkDown'] } },
  26: { episode: true, review: { ...REVIEW, sensations: ['racingHeart', 'trembling'], fear: 'heartAttack' } },
  27: { episode: true, review: { ...REVIEW, duration: 'under5Minutes', copingStrategies: ['waiting'] } },
};
const MONTH_OF_ENTRIES = buildDailyEntries(
  TODAY,
  LEVELS.map((anxietyLevel, dayIndex) => ({
    anxietyLevel,
    influenceIds: Object.entries(DAY_INDEXES_BY_INFLUENCE)
      .filter(([, dayIndexes]) => dayIndexes.includes(dayIndex))
      .map(([label]) => getDefaultInfluence(label).id),
    ...DETAILS_BY_DAY_INDEX[dayIndex],
  })),
);

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('diary entry', async ({ page, openDiary, tapControl, t, capture }) => {
  await openDiary();
  await capture('diary-today');
  await tapControl(t('diary:saveEntry'));
  await capture('diary-today-invalid');
  await tapSlider(page.getByRole('slider'), 0.4);
  await page.getByRole('checkbox').first().tap();
  await tapControl('Stress', 'checkbox');
  await capture('diary-today-filled');
  await tapControl(t('diary:addInfluence.negative'));
  await page.getByRole('textbox', { name: t('influences:label') }).fill('stress');
  await tapControl(t('save'));
  await capture('diary-influence-new');
  await tapControl(t('close'));
  await capture('diary-discard');
  await tapControl(t('diary:discard.confirm'));
  await tapControl(t('diary:episodeSwitch'), 'switch');
  await tapControl(new RegExp(`^${t('diary:date')},`));
  await page.locator('input[type=date]').fill('2027-01-05');
  await page.getByRole('textbox', { name: t('diary:note') }).fill('On the train home.');
  await capture('diary-today-back-dated');
  await tapControl(new RegExp(t('diary:saveForDate', { date: '.+' })));
  await capture('diary-review-offer');
});

test('diary history and review', async ({ page, openDiary, tapControl, t, capture }) => {
  const episode = buildEntry(TODAY, {
    anxietyLevel: 10,
    episode: true,
    createdAt: Date.parse(`${TODAY}T07:40Z`),
  });
  await openDiary([episode, ...MONTH_OF_ENTRIES]);
  await tapControl(t('sections.history'), 'tab');
  await capture('diary-history');
  await tapControl(t('diary:review.start'));
  await tapControl(t('diary:review.location.shop'), 'radio');
  await capture('diary-review');
  await tapControl(t('diary:review.fear.fainting'), 'radio');
  await tapControl(t('diary:review.fearOccurred.yes'), 'radio');
  await scrollToTop(page.getByText(t('diary:review.questions.fearOccurred')));
  await capture('diary-review-medical-advice');
  await tapControl(t('back'));
  await tapControl(t('diary:discard.confirm'));
  await tapControl(new RegExp(t('diary:levelSummary', { level: 10 })));
  await capture('diary-edit');
  await tapControl(t('diary:deleteEntry'));
  await capture('diary-history-undo');
});

test('diary insights', async ({ page, openDiary, tapControl, t, capture }) => {
  await openDiary(MONTH_OF_ENTRIES);
  await tapControl(t('sections.insights'), 'tab');
  await capture('diary-insights');
  await scrollToTop(page.getByText(t('insights:associations.title')));
  await capture('diary-insights-influences');
  await scrollToTop(page.getByText(t('insights:reviews.title')));
  await capture('diary-insights-evidence');
  await tapControl(t('diary:dateRange.days', { count: 90 }), 'tab');
  await page.getByRole('img', { name: /0 \w+ 10/ }).tap();
  await capture('diary-insights-90-days');
  await scrollToTop(page.getByText(t('insights:weeks.title')));
  await capture('diary-insights-weeks');
});

const SPARSE_DIARIES = {
  'one-point': [buildEntry(TODAY)],
  zeros: buildDailyEntries(TODAY, Array(12).fill({ anxietyLevel: 0 })),
  gaps: [0, 1, 2, 9, 17, 18, 26].map((dayIndex) =>
    buildEntry(addDays(TODAY, -dayIndex), { anxietyLevel: LEVELS[dayIndex], episode: dayIndex === 26 }),
  ),
  'empty-period': [buildEntry('2026-06-01')],
};

for (const [name, entries] of Object.entries(SPARSE_DIARIES)) {
  test(`diary insights with ${name}`, async ({ openDiary, tapControl, t, capture }) => {
    await openDiary(entries);
    await tapControl(t('sections.insights'), 'tab');
    await capture(`diary-insights-${name}`);
  });
}

test('diary influences and export', async ({ page, openDiary, tapControl, t, capture }) => {
  await openDiary(MONTH_OF_ENTRIES);
  await tapControl(t('diaryExport:title'));
  await capture('diary-export');
  await tapControl(t('back'));
  await tapControl(t('influences:title'));
  await capture('diary-influences');
  await tapControl('Stress');
  await capture('diary-influence-edit');
  await tapControl(t('influences:archive'));
  await scrollToTop(page.getByText(t('influences:archivedHint')));
  await capture('diary-influences-archived');
});

test('empty diary', async ({ openDiary, tapControl, t, capture }) => {
  await openDiary([], { influences: serializeStoredValue([]) });
  await tapControl(t('sections.insights'), 'tab');
  await capture('diary-empty');
  await tapControl(t('diaryExport:title'));
  await capture('diary-export-empty');
  await tapControl(t('back'));
  await tapControl(t('influences:title'));
  await capture('diary-influences-empty');
});

test('diary with an invalid month', async ({ page, openDiary, tapControl, t, capture }) => {
  await openDiary(MONTH_OF_ENTRIES, { 'diary/2026-12': '{' });
  await tapControl(t('sections.history'), 'tab');
  await expect(page.getByRole('button', { name: t('storage.setAside') })).toBeVisible();
  await capture('diary-history-invalid-month');
});

test('diary that is loading', async ({ page, openDiary, tapControl, t, capture }) => {
  await emulateStorageState(page, 'loading', ['diary/2027-01']);
  await openDiary();
  await tapControl(t('sections.history'), 'tab');
  await capture('diary-history-loading');
});

test('logging an episode', async ({ openDiary, tapControl, t, capture }) => {
  await openDiary();
  await tapControl(t('helpNow'));
  await tapControl(t('help:readSilently'));
  await tapControl(t('help:feelBetter'));
  await tapControl(t('help:logEpisode'));
  await capture('diary-log-episode');
  await tapControl(t('diary:saveEntry'));
  await capture('diary-episode-logged');
});

test('episode review without an episode', async ({ openDiary, tapControl, appLocale, t, capture }) => {
  const { chapters } = readBundledContent(appLocale);
  const chapter = chapters.find(({ activity }) => activity.kind === 'review');
  if (!chapter) throw new Error('No chapter has an activity of kind "review".');
  await openDiary();
  await tapControl(t('tabs.knowledge'), 'tab');
  await tapControl(new RegExp(chapter.title));
  await tapControl(new RegExp(chapter.activity.title));
  await capture('diary-review-empty');
});
