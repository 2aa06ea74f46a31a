import type { Page } from '@playwright/test';

import { createUniqueText, getButton, getInput, readSignInCode, test } from '../support/community';
import { expect } from '../support/fixtures';

const DEMO_THREAD = 'Two stops on the train';
const LOUNGE_NAMES = { en: 'Lounge', de: 'Wohnzimmer' };
const EMPTY_PAGE = { items: [], nextCursor: null };
const REMOVED_FIELDS = {
  hidden: true,
  title: null,
  body: null,
  excerpt: null,
  authorId: null,
  authorName: null,
};

/** Changes the reply instead of the demo data, which all tests share. */
async function stubSecondPostAsRemoved(page: Page, urlPattern: string) {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.items[1], REMOVED_FIELDS);
    await route.fulfill({ response, json });
  });
}

test('visitor and sign-in', async ({ page, openCommunity, server, t, capture }) => {
  const email = `${createUniqueText('wren')}@example.org`;
  await openCommunity();
  await expect(page.getByText(t('community:invitation.title'))).toBeVisible();
  await capture('community-visitor');
  await page.getByRole('tab', { name: t('community:sections.chat') }).tap();
  await expect(page.getByText(t('chat:rooms'), { exact: true })).toBeVisible();
  await capture('chat-visitor');
  await getButton(page, t('account:title')).tap();
  await capture('account-signed-out');
  await getButton(page, t('account:signIn')).tap();
  await capture('sign-in-email');
  await getButton(page, t('account:email.usePassword')).tap();
  await getInput(page, t('account:email.label')).fill(email);
  await getInput(page, t('account:password.label')).fill('not the password');
  await getButton(page, t('account:signIn')).tap();
  await expect(page.getByText(t('community:errors.invalid_credentials'))).toBeVisible();
  await capture('sign-in-password');
  await getButton(page, t('account:email.useCode')).tap();
  await getButton(page, t('account:email.sendCode')).tap();
  await getInput(page, t('account:code.label')).fill('204');
  await capture('sign-in-code');
  await getInput(page, t('account:code.label')).fill(await readSignInCode(server, email));
  await expect(page.getByText(t('account:profile.title'))).toBeVisible();
  await capture('sign-in-profile');
});

test('expired session', async ({ page, openCommunity, createMember, t, capture }) => {
  const member = await createMember();
  await member.api.signOut();
  await openCommunity(member);
  await expect(page.getByText(t('account:expired'))).toBeVisible();
  await capture('sign-in-expired');
});

test('forum', async ({ page, device, openCommunity, signInDemoMember, t, capture }) => {
  await openCommunity(await signInDemoMember('pebble'));
  await expect(getButton(page, DEMO_THREAD)).toBeVisible();
  await capture('forum');
  await getButton(page, DEMO_THREAD).tap();
  await expect(page.getByText(t('community:replyCount', { count: 3 }))).toBeVisible();
  await capture('forum-thread');
  const menuButton = getButton(page, t('community:menu.open', { name: 'Robin (demo)' })).first();
  await menuButton.tap();
  await capture('forum-post-menu');
  await getButton(page, t('community:menu.report')).tap();
  await page.getByRole('radio', { name: t('moderation:reasonDescriptions.harm') }).tap();
  await capture('forum-report');
  await getButton(page, t('close')).tap();
  await menuButton.tap();
  await getButton(page, t('community:menu.block', { name: 'Robin (demo)' })).tap();
  await capture('forum-block');
  await getButton(page, t('close')).tap();
  await getButton(page, t('back')).tap();
  await device.setOnline(false);
  await capture('forum-offline');
  await page.getByRole('radio').nth(1).tap();
  await capture('forum-offline-empty');
});

test('forum states', async ({ page, openCommunity, signInDemoMember, t, capture }) => {
  await page.route('**/threads', () => undefined);
  await page.route('**/threads?categoryId=small-wins', (route) => route.fulfill({ json: EMPTY_PAGE }));
  await page.route('**/threads?categoryId=hard-days', (route) =>
    route.fulfill({ status: 500, json: { code: 'server_error', message: 'Injected failure.' } }),
  );
  await openCommunity(await signInDemoMember('pebble'));
  await expect(page.getByRole('radio')).toHaveCount(6);
  await capture('forum-loading');
  await page.getByRole('radio').nth(1).tap();
  await expect(page.getByText(t('community:noThreads.title'))).toBeVisible();
  await capture('forum-empty');
  await page.getByRole('radio').nth(2).tap();
  await expect(page.getByText(t('community:loadFailed'))).toBeVisible();
  await capture('forum-error');
});

test('own and removed posts', async ({ page, openCommunity, signInDemoMember, t, capture }) => {
  await stubSecondPostAsRemoved(page, '**/threads');
  await openCommunity(await signInDemoMember('fern'));
  await expect(page.getByText(t('community:removed'), { exact: true })).toBeVisible();
  await capture('forum-removed');
  await page.getByRole('radio').nth(1).tap();
  await getButton(page, 'A week of mornings').tap();
  await expect(page.getByText(t('community:noRepliesToOwnThread'))).toBeVisible();
  await capture('forum-thread-empty');
  await getButton(page, t('community:menu.open', { name: 'Fern (demo)' })).tap();
  await getButton(page, t('delete')).tap();
  await capture('forum-delete');
  await getButton(page, t('cancel')).tap();
  await getButton(page, t('back')).tap();
  await page.route(/\/threads\/\d+$/, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: 'Injected failure.' } }),
  );
  await getButton(page, DEMO_THREAD).tap();
  await expect(page.getByText(t('community:unavailable'))).toBeVisible();
  await capture('forum-thread-unavailable');
});

test('thread composer', async ({ page, openCommunity, signInDemoMember, t, capture }) => {
  await openCommunity(await signInDemoMember('muted'));
  await getButton(page, t('community:newThread')).tap();
  await getButton(page, t('community:composer.post')).tap();
  await capture('forum-composer-invalid');
  await page.getByRole('radio').nth(1).tap();
  await getInput(page, t('community:composer.title')).fill('A very dark week');
  await getInput(page, t('community:composer.body')).fill('Some nights I want to die.');
  await getButton(page, t('community:composer.post')).tap();
  await capture('forum-composer-crisis');
  await getButton(page, t('community:crisis.send')).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('forum-composer-refused');
  await getButton(page, t('community:composer.discard')).tap();
  await capture('forum-composer-discard');
});

test('chat', async ({ page, device, openCommunity, signInDemoMember, appLocale, t, capture }) => {
  await stubSecondPostAsRemoved(page, '**/messages?limit=*');
  await openCommunity(await signInDemoMember('pebble'));
  await page.getByRole('tab', { name: t('community:sections.chat') }).tap();
  const lounge = getButton(page, LOUNGE_NAMES[appLocale]);
  await expect(lounge).toBeVisible();
  await capture('chat-rooms');
  await lounge.tap();
  await expect(page.getByText(t('chat:live'))).toBeVisible();
  await capture('chat-room');
  await device.setOnline(false);
  await getInput(page, t('chat:composer')).fill('Well done on the train, Robin!');
  await getButton(page, t('community:composer.send')).tap();
  await expect(page.getByText(t('community:errors.offline'))).toBeVisible();
  await capture('chat-room-offline');
  await device.setSocketsAvailable(false);
  await device.setOnline(true);
  await expect(page.getByText(t('chat:polling'))).toBeVisible();
  await capture('chat-room-reconnected');
});

test('empty room', async ({ page, openCommunity, signInDemoMember, appLocale, t, capture }) => {
  await page.route('**/messages?*', (route) =>
    route.fulfill({ json: { ...EMPTY_PAGE, sequence: 0, hasMoreChanges: false } }),
  );
  await openCommunity(await signInDemoMember('pebble'));
  await page.getByRole('tab', { name: t('community:sections.chat') }).tap();
  await getButton(page, LOUNGE_NAMES[appLocale]).tap();
  await expect(page.getByText(t('chat:empty.title'))).toBeVisible();
  await capture('chat-room-empty');
});

test('moderation', async ({ page, openCommunity, signInDemoMember, t, capture }) => {
  await openCommunity(await signInDemoMember('moderator'));
  await expect(getButton(page, DEMO_THREAD)).toBeVisible();
  await capture('forum-moderator');
  await getButton(page, DEMO_THREAD).tap();
  await getButton(page, t('community:menu.open', { name: 'Robin (demo)' }))
    .first()
    .tap();
  await capture('moderation-post-menu');
  await getButton(page, t('moderation:hide')).tap();
  await capture('moderation-hide');
  await getButton(page, t('cancel')).tap();
  await getButton(page, t('back')).tap();
  await getButton(page, t('moderation:queue')).tap();
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('moderation-queue');
  await getButton(page, t('moderation:mute')).first().tap();
  await capture('moderation-mute');
});

test('empty queue', async ({ page, openCommunity, signInDemoMember, t, capture }) => {
  await page.route('**/moderation/queue', (route) => route.fulfill({ json: EMPTY_PAGE }));
  await openCommunity(await signInDemoMember('moderator'));
  await expect(getButton(page, DEMO_THREAD)).toBeVisible();
  await getButton(page, t('moderation:queue')).tap();
  await expect(page.getByText(t('moderation:empty.title'))).toBeVisible();
  await capture('moderation-queue-empty');
});

test('signing out offline', async ({ page, device, openCommunity, signInDemoMember, t, capture }) => {
  await openCommunity(await signInDemoMember('pebble'));
  await getButton(page, t('account:title')).tap();
  await getButton(page, t('account:signOut.action')).tap();
  await capture('account-sign-out');
  await device.setOnline(false);
  await getButton(page.getByRole('dialog'), t('account:signOut.action')).tap();
  await expect(page.getByText(t('account:signOut.unconfirmedTitle'))).toBeInViewport();
  await capture('account-signed-out-offline');
});

test('account', async ({ page, openCommunity, createMember, signInDemoMember, t, capture }) => {
  const member = await createMember();
  await member.api.blockUser((await signInDemoMember('muted')).profile.userId);
  await openCommunity(member);
  await getButton(page, t('account:title')).tap();
  await capture('account');
  await getButton(page, t('account:profile.change')).tap();
  await capture('account-name');
  await getButton(page, t('close')).tap();
  await getButton(page, t('account:password.set')).tap();
  await capture('account-password');
  await getButton(page, t('close')).tap();
  await getButton(page, t('account:deletion.action')).tap();
  await capture('account-deletion');
  await getButton(page, t('cancel')).tap();
  await getButton(page, t('account:guidelines.title')).tap();
  await capture('account-guidelines');
  await getButton(page, t('back')).tap();
  await getButton(page, t('account:blocked.title')).tap();
  await expect(getButton(page, t('account:blocked.unblock'))).toBeVisible();
  await capture('account-blocked');
  await getButton(page, t('account:blocked.unblock')).tap();
  await expect(page.getByText(t('account:blocked.emptyTitle'))).toBeVisible();
  await capture('account-blocked-empty');
});
