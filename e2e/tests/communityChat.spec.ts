import { formatDate } from '@leeward/core';
import type { Page } from '@playwright/test';

import { createUniqueText, getButton, getInput, scrollUntilVisible, test } from '../support/community';
import { expect } from '../support/fixtures';

/** Exceeds the socket's longest backoff. */
const RECONNECT_TIMEOUT_MS = 40_000;

async function openRoom(page: Page, name = 'Night owls') {
  await page.getByRole('tab', { name: 'Chat' }).tap();
  await getButton(page, name).tap();
  await expect(page.getByText('Connected')).toBeVisible();
}

async function sendMessage(page: Page, text: string) {
  await getInput(page, 'Write a message').fill(text);
  await getButton(page, 'Send').tap();
}

test.describe(() => {
  // The expected date is formatted in the test runner's zone.
  test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

  test('acceptance check 11: a muted user’s message is refused with "You can post again on <date>"', async ({
    page,
    openCommunity,
    createMember,
    signInDemoMember,
  }) => {
    const [member, moderator] = await Promise.all([createMember(), signInDemoMember('moderator')]);
    const { id } = await member.api.createMessage({ roomId: 'night-owls', body: 'Buy this.' });
    await openCommunity(member);
    await openRoom(page);
    const { mutedUntil } = await moderator.api.muteAuthor({ targetType: 'message', targetId: id, days: 3 });

    await sendMessage(page, 'Hello again');

    const expectedDate = formatDate(new Date(mutedUntil), 'dateAndTime', 'en');
    await expect(page.getByRole('alert')).toContainText(`You can post again on ${expectedDate}`);
    await expect(getInput(page, 'Write a message')).toHaveValue('Hello again');
  });
});

test('two phones chat over their sockets', async ({ page, openCommunity, createMember, createDevice }) => {
  const otherDevice = await createDevice();
  const [greeting, answer] = [createUniqueText('Hello'), createUniqueText('Welcome')];
  await openCommunity(await createMember());
  await openCommunity(await createMember(), otherDevice);
  for (const phonePage of [page, otherDevice.page]) {
    await openRoom(phonePage);
    await phonePage.route(/after=/, (route) => route.abort());
  }

  await sendMessage(page, greeting);
  await expect(getButton(otherDevice.page, greeting)).toBeInViewport();
  await sendMessage(otherDevice.page, answer);

  await expect(getButton(page, answer)).toBeInViewport();
});

test('a message arrives by polling while the socket is down, and is not doubled on reconnecting', async ({
  page,
  device,
  openCommunity,
  createMember,
}) => {
  const [reader, writer] = await Promise.all([createMember(), createMember()]);
  const body = createUniqueText('Polled');
  await openCommunity(reader);
  await openRoom(page);
  await device.setSocketsAvailable(false);
  await expect(page.getByText('Updating every few seconds')).toBeVisible();

  await writer.api.createMessage({ roomId: 'night-owls', body });
  await expect(getButton(page, body)).toBeVisible();

  await device.setSocketsAvailable(true);
  await expect(page.getByText('Connected')).toBeVisible({ timeout: RECONNECT_TIMEOUT_MS });
  await expect(getButton(page, body)).toHaveCount(1);
});

test('a room whose first request fails loads once its socket connects', async ({
  page,
  device,
  openCommunity,
  createMember,
}) => {
  await page.route('**/messages?*', (route) => route.abort(), { times: 1 });
  await openCommunity(await createMember());
  await device.setSocketsAvailable(false);
  await page.getByRole('tab', { name: 'Chat' }).tap();
  await getButton(page, 'Lounge').tap();
  await expect(page.getByText("You're offline")).toBeVisible();

  await device.setSocketsAvailable(true);

  await expect(page.getByText('Connected')).toBeVisible({ timeout: RECONNECT_TIMEOUT_MS });
});

test('a hidden message turns into "removed" in an open room', async ({
  page,
  openCommunity,
  createMember,
  signInDemoMember,
}) => {
  const [reader, writer, moderator] = await Promise.all([
    createMember(),
    createMember(),
    signInDemoMember('moderator'),
  ]);
  const body = createUniqueText('Unkind');
  const { id } = await writer.api.createMessage({ roomId: 'right-now', body });
  await openCommunity(reader);
  await openRoom(page, 'Right now');
  await expect(getButton(page, body)).toBeVisible();

  await moderator.api.hidePost({ targetType: 'message', targetId: id });

  await expect(page.getByText('removed', { exact: true }).last()).toBeVisible();
  await expect(page.getByText(body)).toHaveCount(0);
});

test('a long room opens at its latest message and loads earlier ones on scrolling up', async ({
  page,
  openCommunity,
  createMember,
}) => {
  const member = await createMember();
  for (let index = 1; index <= 55; index += 1) {
    await member.api.createMessage({ roomId: 'practising-together', body: `Step ${index}` });
  }
  await openCommunity(member);
  await openRoom(page, 'Practising together');
  await expect(getButton(page, 'Step 55')).toBeInViewport();

  await scrollUntilVisible(page, 'Off to the supermarket', 'up');
});
