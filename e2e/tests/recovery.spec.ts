import { addDays, type DailyTask } from '@leeward/core';
import type { Page } from '@playwright/test';

import { readBundledContent } from '../support/content';
import { TODAY } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { downloadSummaryHtml } from '../support/recovery';
import { getButton, serializeSettings } from '../support/settings';
import { tapSlider } from '../support/slider';

const PROGRAM_TASKS = readBundledContent('en').dailyTasks.filter(
  ({ programWeek, kind }) => programWeek !== null && kind !== 'interoceptive',
);

async function readChapter(page: Page) {
  await page.getByText('Was this helpful?').evaluate((element) => element.scrollIntoView());
}

async function logDay(page: Page) {
  await tapSlider(page.getByRole('slider'), 0.4);
  await getButton(page, 'Save entry').tap();
}

async function logAndReviewAttack(page: Page) {
  await page.getByRole('switch', { name: 'I had a panic attack' }).tap();
  await logDay(page);
  await getButton(page, 'Review this attack').tap();
  await page.getByRole('checkbox', { name: 'Racing heart' }).tap();
  for (const name of ['In a shop', 'Fainting', 'No, it didn’t'])
    await page.getByRole('radio', { name }).tap();
  await getButton(page, 'Save review').tap();
  await expect(getButton(page, 'Save entry')).toBeVisible();
}

async function addStep(page: Page) {
  await getButton(page, 'Add a step').tap();
  await getButton(page, 'Supermarket queue').tap();
  await tapSlider(page.getByRole('slider'), 0.6);
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Plan an attempt')).toBeVisible();
}

async function startAttempt(page: Page, beliefBefore: number) {
  await getButton(page, 'Plan an attempt').tap();
  await page.getByRole('textbox', { name: 'What do you fear will happen?' }).fill('I will faint');
  await tapSlider(page.getByRole('slider'), beliefBefore);
  await getButton(page, 'Start attempt').tap();
}

async function finishAttempt(page: Page, beliefAfter: number) {
  await getButton(page, 'Record what happened').tap();
  await page.getByRole('radio', { name: 'No' }).tap();
  await tapSlider(page.getByRole('slider'), beliefAfter);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('img', { name: /^Chart of how likely/ })).toBeVisible();
}

async function makeAttempt(page: Page, beliefBefore: number, beliefAfter: number) {
  await startAttempt(page, beliefBefore);
  await finishAttempt(page, beliefAfter);
}

const ACTIONS_BY_TASK_ID: Record<string, (page: Page) => Promise<void>> = {
  'first-diary-entry': logAndReviewAttack,
  'start-fear-ladder': addStep,
  'exposure-without-habit': (page) => makeAttempt(page, 0.9, 0.6),
  'exposure-test-prediction': (page) => makeAttempt(page, 0.6, 0.4),
  'exposure-repeat-step': (page) => makeAttempt(page, 0.4, 0.2),
};

const ACTIONS_BY_KIND: Record<string, (page: Page) => Promise<void>> = { read: readChapter, diary: logDay };

async function returnToHome(page: Page) {
  const homeTab = page.getByRole('tab', { name: 'Home' });
  await expect(async () => {
    if (!(await homeTab.isVisible())) await getButton(page, 'Back').tap({ timeout: 2000 });
    expect(await homeTab.isVisible()).toBe(true);
  }).toPass({ intervals: [0] });
  await homeTab.tap();
}

/** Does the task from Home. Tasks without an action, such as the timed exercises, are skipped. */
async function resolveTask(page: Page, task: DailyTask) {
  const taskButton = getButton(page, `Today’s task · +15: ${task.title}`);
  const runAction = ACTIONS_BY_TASK_ID[task.id] ?? ACTIONS_BY_KIND[task.kind];
  await expect(taskButton).toBeVisible();
  if (runAction) {
    await taskButton.tap();
    await runAction(page);
    await expect(page.getByText('Today’s task is done')).toBeAttached();
  } else {
    await getButton(page, `Your programme: Week ${String(task.programWeek)} of 6`).tap();
    await getButton(page, 'Skip this task').tap();
    await expect(taskButton).toBeHidden();
  }
  await returnToHome(page);
}

test('six weeks lead from an attack and its review to three attempts, insights and a summary', async ({
  page,
  openApp,
  device,
}) => {
  test.setTimeout(360_000);
  await page.clock.setSystemTime(`${TODAY}T12:00:00Z`);
  await openApp({ storage: { settings: serializeSettings({}) } });

  for (const [dayIndex, task] of PROGRAM_TASKS.entries()) {
    await test.step(`day ${dayIndex + 1}: ${task.title}`, () => resolveTask(page, task));
    await page.clock.setSystemTime(`${addDays(TODAY, dayIndex + 1)}T12:00:00Z`);
    await device.setActivity('background');
    await device.setActivity('active');
  }
  // After a restart, everything below is read from storage.
  await openApp();
  await expect(getButton(page, 'Your programme: Programme complete')).toBeVisible();

  for (const name of ['Diary', 'Insights', '90 days']) await page.getByRole('tab', { name }).tap();
  await expect(page.getByText('From 1 reviewed attack')).toBeVisible();
  await expect(page.getByText('Racing heart')).toBeVisible();

  await getButton(page, 'Summary for your doctor').tap();
  const html = await downloadSummaryHtml(getButton(page, 'Create PDF'));
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  await expect(documentPage.getByRole('row', { name: 'Fainting 0 of 1' })).toBeVisible();
  await expect(documentPage.getByRole('row', { name: 'Supermarket queue (6) 3 0 90% → 20%' })).toBeVisible();
});

test('a first attempt is finished after the app was closed overnight', async ({ page, openApp }) => {
  async function openLadder() {
    await openApp();
    for (const name of ['Practice', 'Courage']) await page.getByRole('tab', { name }).tap();
    await getButton(page, 'Fear ladder').tap();
  }
  await page.clock.setSystemTime('2027-01-31T20:00:00Z');
  await openLadder();
  await addStep(page);
  await startAttempt(page, 0.8);

  await page.clock.setSystemTime('2027-02-01T08:00:00Z');
  await openLadder();
  await getButton(page, 'Continue attempt').tap();
  await finishAttempt(page, 0);

  await expect(page.getByText('80% before · 0% after')).toBeVisible();
});
