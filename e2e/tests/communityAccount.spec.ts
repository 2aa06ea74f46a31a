import { createUniqueText, getButton, getInput, readSignInCode, test } from '../support/community';
import { expect } from '../support/fixtures';

test('acceptance check 9: New thread asks a signed-out user to sign in, then opens the composer', async ({
  page,
  openCommunity,
  server,
}) => {
  const name = createUniqueText('wren');
  const email = `${name}@example.org`;
  await openCommunity();

  await getButton(page, 'New thread').tap();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await getInput(page, 'E-mail address').fill(email.toUpperCase());
  await getButton(page, 'Send me a code').tap();
  await getInput(page, 'Six-digit code').fill(await readSignInCode(server, email));
  await getInput(page, 'Display name').fill(name);
  await getButton(page, 'Agree and continue').tap();

  await expect(page.getByRole('heading', { name: 'New thread' })).toBeVisible();
  await expect(getInput(page, 'Title')).toBeEditable();
});

test('a password set in Account signs in after signing out', async ({
  page,
  openCommunity,
  createMember,
}) => {
  const member = await createMember();
  const password = 'heron lantern pebble';
  await openCommunity(member);
  await getButton(page, 'Account').tap();
  await getButton(page, 'Set a password').tap();
  await getInput(page, 'New password').fill(password);
  await getButton(page, 'Save').tap();
  await getButton(page, 'Sign out').tap();
  await getButton(page.getByRole('dialog'), 'Sign out').tap();

  await getButton(page, 'Sign in').tap();
  await getButton(page, 'Use a password').tap();
  await getInput(page, 'E-mail address').fill(member.profile.email);
  await getInput(page, 'Password').fill(password);
  await getButton(page, 'Sign in').tap();

  await expect(getButton(page, 'Change password')).toBeVisible();
});

test('deleting the account revokes its token', async ({ page, openCommunity, createMember }) => {
  const member = await createMember();
  await openCommunity(member);
  await getButton(page, 'Account').tap();

  await getButton(page, 'Delete account').tap();
  await getButton(page, 'Delete for good').tap();

  await expect(page.getByText('You’re not signed in')).toBeVisible();
  await expect(member.api.getProfile()).rejects.toMatchObject({ details: { code: 'not_authenticated' } });
});

test('a revoked token opens Sign-in', async ({ page, openCommunity, createMember }) => {
  const member = await createMember();
  await member.api.signOut();

  await openCommunity(member);

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
});
