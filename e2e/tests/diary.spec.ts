import { readFile } from 'node:fs/promises';

import { buildCoffeeEntries, buildDailyEntries, buildEntry } from '@leeward/core/src/testing/diaryFixtures';
import { readCsvWithPython } from '@leeward/core/src/testing/readCsvWithPython';
import type { Page } from '@playwright/test';

import { test, TODAY } from '../support/diary';
import { expect } from '../support/fixtures';
import { swipeFromSliderCenter, tapSlider } from '../support/slider';

/** The browser has no mail account, and its share sheet is a download. */
async function exportDiary(page: Page) {
  await page.getByRole('button', { name: 'Export', exact: true }).tap();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export by e-mail' }).tap();
  return download;
}

function getHistoryRows(page: Page) {
  return page.getByRole('button', { name: /^Anxiety \d+ of 10/ });
}

test('acceptance check 2: an empty diary shows "No entries yet" and "Log today"', async ({
  page,
  openDiary,
  tapControl,
}) => {
  await openDiary();
  await tapControl('Insights', 'tab');

  await expect(page.getByRole('heading', { name: 'No entries yet' })).toBeVisible();
  await tapControl('Log today');
  await expect(page.getByRole('slider')).toBeVisible();
});

test('acceptance check 5: coffee shows +3.0', async ({ page, openDiary, tapControl }) => {
  await openDiary(buildCoffeeEntries(TODAY, [6, 8, 7, 7], [3, 5, 4, 4]));
  await tapControl('Insights', 'tab');

  await expect(page.getByText(/^Coffee.*\+3\.0/)).toBeVisible();
});

test('acceptance check 6: a note with a comma and "ü" is quoted and reads back', async ({
  page,
  openDiary,
  tapControl,
}) => {
  await openDiary();
  await tapSlider(page.getByRole('slider'), 0.7);
  for (const label of ['Friends', 'Coffee', 'Stress']) await tapControl(label, 'checkbox');
  await page.getByRole('textbox', { name: 'Note' }).fill('Müde, aber ruhig');
  await tapControl('Save entry');

  const csv = await readFile(await (await exportDiary(page)).path());

  expect(csv.toString()).toMatch(/^\uFEFF.*,"Müde, aber ruhig"$/s);
  expect(readCsvWithPython(csv)).toEqual([
    ['date', 'anxiety_level', 'positive_influences', 'negative_influences', 'episode', 'note'],
    [TODAY, '7', 'Friends', 'Coffee;Stress', 'false', 'Müde, aber ruhig'],
  ]);
});

test('acceptance check 7: without a mail account the CSV goes to the share sheet', async ({
  page,
  openDiary,
}) => {
  await openDiary([buildEntry('2027-01-02')]);

  const download = await exportDiary(page);

  expect(download.suggestedFilename()).toBe(`leeward-diary-2027-01-02-to-${TODAY}.csv`);
});

test('acceptance check 12: deleting one of 2 entries updates History and the chart', async ({
  page,
  openDiary,
  tapControl,
}) => {
  await openDiary(buildDailyEntries(TODAY, [{ anxietyLevel: 8 }, { anxietyLevel: 2 }]));
  await tapControl('Insights', 'tab');
  await expect(page.getByRole('img', { name: /average 5\.0/ }).locator('circle')).toHaveCount(2);
  await tapControl('History', 'tab');

  await tapControl(/^Anxiety 8 of 10/);
  await tapControl('Delete entry');

  await expect(getHistoryRows(page)).toHaveCount(1);
  await tapControl('Insights', 'tab');
  await expect(page.getByRole('img', { name: /average 2\.0/ }).locator('circle')).toHaveCount(1);
});

test('one tap on the scale selects each level', async ({ page, openDiary }) => {
  await openDiary();
  const slider = page.getByRole('slider');

  for (let level = 0; level <= 10; level += 1) {
    await tapSlider(slider, level / 10);
    await expect(slider).toHaveAttribute('aria-valuetext', new RegExp(`^${level},`));
  }
});

test('a horizontal drag on the scale selects the level at which it ends', async ({ page, openDiary }) => {
  await openDiary();
  const slider = page.getByRole('slider');

  await swipeFromSliderCenter(slider, { x: 90, y: 3 });

  await expect(slider).toHaveAttribute('aria-valuetext', /^8,/);
});

test('a vertical swipe that starts on the scale selects no level', async ({ page, openDiary }) => {
  await openDiary();
  const slider = page.getByRole('slider');

  await swipeFromSliderCenter(slider, { x: 6, y: -90 });

  await expect(slider).toHaveAttribute('aria-valuetext', 'Tap the scale');
});

test('the date sheet stays open until the day of the month changes', async ({
  page,
  openDiary,
  tapControl,
}) => {
  const dateInput = page.locator('input[type=date]');
  await openDiary();
  await tapControl(/^Date,/);

  await dateInput.fill('2026-11-08');
  await dateInput.fill('2026-11-20');

  await expect(page.getByRole('button', { name: 'Save for 20 Nov' })).toBeVisible();
});

test('touching the chart shows the mean of the nearest day', async ({ page, openDiary, tapControl }) => {
  await openDiary([
    buildEntry(TODAY),
    buildEntry('2026-12-22'),
    buildEntry('2026-12-22', { anxietyLevel: 9, episode: true }),
  ]);
  await tapControl('Insights', 'tab');

  await tapControl(/^Anxiety chart/, 'img');

  await expect(page.getByText('22 Dec: 6.5 · 1 panic attack')).toBeVisible();
});

test('scrolling History reaches the oldest month', async ({ page, openDiary, tapControl }) => {
  await openDiary([...buildDailyEntries(TODAY, Array(120).fill({})), buildEntry('2017-01-09')]);
  await tapControl('History', 'tab');
  await getHistoryRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Monday 9 January 2017')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('no request carries diary data', async ({ page, openDiary, tapControl }) => {
  const requests: string[] = [];
  page.on('websocket', (socket) => requests.push(socket.url()));
  page.on('request', (request) => {
    const { origin, pathname, search } = new URL(request.url());
    const isAppAsset = origin === process.env.E2E_APP_URL && request.method() === 'GET' && search === '';
    if (!isAppAsset) requests.push(`${request.method()} ${pathname}${search}${request.postData() ?? ''}`);
  });
  await openDiary();
  await tapSlider(page.getByRole('slider'), 0.9);
  await tapControl('I had a panic attack', 'switch');
  await page.getByRole('textbox', { name: 'Note' }).fill('Private note');
  await tapControl('Save entry');
  await tapControl('Review this attack');
  await tapControl('Dizziness', 'checkbox');
  await tapControl('Save review');
  await tapControl('Insights', 'tab');
  await exportDiary(page);
  await Promise.all([page.waitForRequest(/\/content\?/), page.reload()]);

  const contentCheckPattern = /^GET \/content\?(&?(locale=en|since=\d+))+$/;
  expect(requests.filter((request) => !contentCheckPattern.test(request))).toEqual([]);
});
