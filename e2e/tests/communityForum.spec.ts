import { REQUEST_TIMEOUT_MS } from '@leeward/core';
import type { Page, Route } from '@playwright/test';

import { createUniqueText, getButton, getInput, scrollUntilVisible, test } from '../support/community';
import { expect } from '../support/fixtures';

const PINNED_THREAD = 'How we look after each other';

const BROKEN_REPLIES: Record<string, (route: Route) => unknown> = {
  hangs: () => undefined,
  'returns HTML': (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
  'returns invalid JSON': (route) => route.fulfill({ contentType: 'application/json', body: '{"items": [' }),
  'returns unrelated JSON': (route) => route.fulfill({ json: { status: 'ok' } }),
};

async function fillThread(page: Page, title: string, body: string) {
  await getButton(page, 'New thread').tap();
  await getInput(page, 'Title').fill(title);
  await getInput(page, 'Your post').fill(body);
  await page.getByRole('radio', { name: 'Questions' }).tap();
}

function readCacheFile(page: Page) {
  return page.evaluate(async () => (await caches.match('/community/queries.json'))?.text() ?? '');
}

test('acceptance check 10: a thread reported by 3 users shows "removed" and is in the queue', async ({
  page,
  openCommunity,
  createMember,
  signInDemoMember,
  createDevice,
}) => {
  const [author, reader] = await Promise.all([createMember(), createMember()]);
  const reporters = await Promise.all([createMember(), createMember(), createMember()]);
  const title = createUniqueText('Reported');
  const { id } = await author.api.createThread({
    categoryId: 'family-and-friends',
    title,
    body: 'Buy this.',
  });
  for (const { api } of reporters)
    await api.createReport({ targetType: 'thread', targetId: id, reason: 'harm' });
  await expect.poll(async () => (await reader.api.getThread(id)).hidden).toBe(true);

  await openCommunity(reader);
  await page.getByRole('radio', { name: 'Family and friends' }).tap();
  await expect(page.getByText('removed', { exact: true }).first()).toBeVisible();
  await expect(page.getByText(title)).toHaveCount(0);

  const moderatorDevice = await createDevice();
  await openCommunity(await signInDemoMember('moderator'), moderatorDevice);
  await getButton(moderatorDevice.page, 'Moderation queue').tap();
  await expect(moderatorDevice.page.getByRole('article').filter({ hasText: title })).toContainText(
    'Harm · 3',
  );
});

test('a thread with markup is shown as plain text', async ({ page, openCommunity, createMember }) => {
  const body = '<b>Bold</b> and **starred**';
  await openCommunity(await createMember());
  await fillThread(page, createUniqueText('Markup'), body);

  await getButton(page, 'Post').tap();

  await expect(getInput(page, 'Write a reply')).toBeVisible();
  await expect(page.getByText(body).last()).toBeVisible();
});

test('retrying a thread whose reply was lost posts it once', async ({
  page,
  openCommunity,
  createMember,
}) => {
  const member = await createMember();
  const title = createUniqueText('Retried');
  await openCommunity(member);
  await expect(getButton(page, PINNED_THREAD)).toBeVisible();
  await fillThread(page, title, 'Once is enough.');
  await page.route('**/threads', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Post').tap();
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await getButton(page, 'Post').tap();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  const { items } = await member.api.listThreads({ categoryId: 'questions' });
  expect(items.filter((thread) => thread.title === title)).toHaveLength(1);
});

test('a reply to a long thread scrolls into view', async ({ page, openCommunity, createMember }) => {
  const member = await createMember();
  const title = createUniqueText('Long');
  const { id } = await member.api.createThread({ categoryId: 'hard-days', title, body: 'Many answers.' });
  for (let index = 0; index < 20; index += 1) await member.api.createReply(id, { body: `Answer ${index}` });
  await openCommunity(member);
  await page.getByRole('radio', { name: 'Hard days' }).tap();
  await getButton(page, title).tap();
  await expect(page.getByText('Answer 0')).toBeVisible();

  await getInput(page, 'Write a reply').fill('The latest answer');
  await getButton(page, 'Send').tap();

  await expect(getInput(page, 'Write a reply')).toHaveValue('');
  await expect(page.getByText('The latest answer')).toBeInViewport();
});

test('scrolling to the end of a category loads its older threads', async ({
  page,
  openCommunity,
  createMember,
}) => {
  const authors = await Promise.all(Array.from({ length: 5 }, createMember));
  for (const { api } of authors) {
    for (let index = 0; index < 5; index += 1) {
      await api.createThread({
        categoryId: 'what-helps',
        title: createUniqueText('Tip'),
        body: 'A short walk.',
      });
    }
  }
  await openCommunity(authors[0]);
  await page.getByRole('radio', { name: 'What helps' }).tap();

  await scrollUntilVisible(page, 'What my diary showed about coffee', 'down');
});

test('cached threads are readable offline after a reload', async ({
  page,
  device,
  openCommunity,
  createMember,
}) => {
  await openCommunity(await createMember());
  await getButton(page, PINNED_THREAD).tap();
  await expect.poll(() => readCacheFile(page)).toContain('local emergency number');

  await device.setOnline(false);
  await device.openApp();
  await page.getByRole('tab', { name: 'Community' }).tap();

  await expect(page.getByText("You're offline")).toBeVisible();
  await getButton(page, PINNED_THREAD).tap();
  await expect(page.getByText('please call your local emergency number')).toBeVisible();
});

for (const [behaviour, handleRoute] of Object.entries(BROKEN_REPLIES)) {
  test(`a server that ${behaviour} shows "You're offline" until Retry succeeds`, async ({
    page,
    openCommunity,
    createMember,
  }) => {
    await page.route('**/threads', handleRoute, { times: 1 });

    await openCommunity(await createMember());
    await expect(page.getByText("You're offline")).toBeVisible({ timeout: 3 * REQUEST_TIMEOUT_MS });

    await getButton(page, 'Retry').tap();
    await expect(getButton(page, PINNED_THREAD)).toBeVisible();
  });
}
