import type { Page } from '@playwright/test';

import logins from '../../dev/demo/logins.json';
import { createSilentMp3 } from '../support/content';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';

// All tests of a run share the server, so no other test may assert on this chapter or on the night script.
const ORIGINAL_TITLE = 'Herbs and other remedies';
const REVISED_TITLE = 'Herbs and other remedies, revised';
const REVISED_BODY = 'An editor rewrote this paragraph.';
const RECORDED_LINE = 'Waking in fear is a shock. Take this one step at a time.';

async function signInAsEditor(admin: Page) {
  const editor = logins.find(({ key }) => key === 'editor');
  if (!editor) throw new Error('logins.json has no login with key "editor".');
  await admin.goto('/admin/');
  await admin.locator('#id_username').fill(editor.email);
  await admin.locator('#id_password').fill(editor.password);
  await admin.getByRole('button', { name: 'Log in' }).click();
  await admin.waitForURL('/admin/');
}

async function saveDraft(admin: Page) {
  await admin.getByRole('button', { name: 'Save', exact: true }).first().click();
  await expect(admin.getByText('was changed successfully')).toBeVisible();
}

async function reviseChapter(admin: Page) {
  await admin.goto('/admin/content/chapter/');
  await admin.getByRole('link', { name: ORIGINAL_TITLE }).click();
  await admin.locator('#id_title').fill(REVISED_TITLE);
  await admin.locator('#id_body').fill(REVISED_BODY);
  await saveDraft(admin);
}

async function uploadRecording(admin: Page) {
  await admin.goto('/admin/content/talkdownscript/');
  await admin.getByRole('link', { name: 'At night' }).click();
  await admin
    .locator('#id_steps-0-audio')
    .setInputFiles({ name: 'take.mp3', mimeType: 'audio/mpeg', buffer: createSilentMp3(2) });
  await saveDraft(admin);
}

async function publishDrafts(admin: Page) {
  await admin.goto('/admin/content/publication/add/');
  await admin.getByRole('button', { name: 'Publish' }).click();
  await expect(admin.getByText('Published. The app gets the changes')).toBeVisible();
}

async function expectRevisedChapter({ page }: Device) {
  await page.getByRole('tab', { name: 'Knowledge' }).tap();
  await page.getByRole('button', { name: REVISED_TITLE }).tap();
  await expect(page.getByText(REVISED_BODY)).toBeVisible();
}

/** A recording that is missing or fails is spoken instead, and one that never ends blocks the next line. */
async function expectRecordingToPlay({ page, getSpokenTexts }: Device) {
  await page.getByRole('button', { name: 'Help now' }).tap();
  await page.getByRole('button', { name: 'At night' }).tap();
  await expect(page.getByText(RECORDED_LINE)).toBeVisible();
  await expect.poll(getSpokenTexts).not.toEqual([]);
  expect(await getSpokenTexts()).not.toContain(RECORDED_LINE);
}

test('a revised chapter and a talk-down recording reach the app, and work offline', async ({
  browser,
  device,
  server,
}) => {
  test.slow();
  const admin = await browser.newPage({
    baseURL: server.getApiUrl(),
    isMobile: false,
    viewport: { width: 1280, height: 900 },
  });
  await signInAsEditor(admin);
  await reviseChapter(admin);
  await uploadRecording(admin);
  await publishDrafts(admin);
  await admin.close();

  await Promise.all([
    device.page.waitForEvent('requestfinished', (request) => request.url().endsWith('.mp3')),
    device.openApp(),
  ]);
  await expectRevisedChapter(device);
  await expectRecordingToPlay(device);

  await device.setOnline(false);
  await device.openApp();
  await expectRevisedChapter(device);
  await expectRecordingToPlay(device);
});
