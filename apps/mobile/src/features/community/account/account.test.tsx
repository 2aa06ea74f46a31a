import { DEFAULT_SETTINGS } from '@leeward/core';
import { createInMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, renderApp, settleAfter } from '../../../testing/renderApp';
import {
  CACHE_WRITE_DELAY_MS,
  createOtherClient,
  getCachedText,
  openCommunity,
  openCommunityTab,
  pressAndLoad,
  requestCode,
  revokeToken,
  signInByCode,
} from '../testing/communityApp';

async function writeReplyDraft() {
  const services = await openCommunity('robin');
  await pressAndLoad(/^A week of mornings/);
  await enterText('Write a reply', 'An unsent thought');
  await advanceTime(CACHE_WRITE_DELAY_MS);
  return services;
}

async function expireSessionWithDraft() {
  const services = await writeReplyDraft();
  await revokeToken(services);
  await pressAndLoad('Send');
  return services;
}

test('acceptance check 9: New thread asks a signed-out user to sign in, then opens the composer', async () => {
  await openCommunity();

  await pressAndLoad('New thread');
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  await signInByCode(' Wren@Example.org ', '123 456');
  await enterText('Display name', 'Wren');
  await pressAndLoad('Agree and continue');

  expect(screen.getByRole('heading', { name: 'New thread' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

test('a launch requests no categories before the tab opens', async () => {
  const services = createInMemoryServices();
  const listCategories = jest.spyOn(services.communityApi, 'listCategories');

  await renderApp({ services });

  expect(listCategories).not.toHaveBeenCalled();
});

test('the category that a visitor chose opens after sign-in', async () => {
  await openCommunity();

  await pressAndLoad(/^Hard days/);
  await signInByCode('robin@example.org');

  expect(screen.getByText('An attack after six quiet weeks')).toBeOnTheScreen();
  expect(screen.queryByText('Two stops on the train')).toBeNull();
});

test('the chip of the category that a visitor chose follows All', async () => {
  await openCommunity();

  await pressAndLoad(/^Family and friends/);
  await signInByCode('robin@example.org');

  expect(screen.getAllByRole('radio')[1]).toHaveAccessibleName('Family and friends');
});

test('the code step survives the app lock during a visit to the mail app', async () => {
  const services = await renderApp({ storedValues: { settings: { ...DEFAULT_SETTINGS, appLock: true } } });
  await pressAndLoad('Unlock');
  await openCommunityTab();
  await pressAndLoad('New thread');
  await requestCode('robin@example.org');

  await settleAfter(() => services.lifecycle.setActivity('background'));
  jest.setSystemTime(Date.now() + 5 * 60_000);
  await settleAfter(() => services.lifecycle.setActivity('active'));
  await pressAndLoad('Unlock');

  expect(screen.getByLabelText('Six-digit code')).toBeOnTheScreen();
});

test('a wrong code is explained and cleared', async () => {
  await openCommunity();
  await pressAndLoad('Sign in');

  await signInByCode('robin@example.org', '000000');

  expect(screen.getByText(/code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a new code can be requested after the countdown', async () => {
  await openCommunity();
  await pressAndLoad('Sign in');
  await requestCode('robin@example.org');
  expect(screen.getByText('You can ask for a new code in 30 s')).toBeOnTheScreen();

  await advanceTime(31_000);
  await pressAndLoad('Send a new code');

  expect(screen.getByText('New code sent')).toBeOnTheScreen();
});

test('a new code clears the error of the previous one', async () => {
  await openCommunity();
  await pressAndLoad('Sign in');
  await signInByCode('robin@example.org', '000000');
  await advanceTime(31_000);

  await pressAndLoad('Send a new code');

  expect(screen.queryByText(/code is wrong or has expired/)).toBeNull();
});

test('a display name that is taken is refused beside its field', async () => {
  await openCommunity('robin');
  await pressAndLoad('Account');
  await pressAndLoad('Change display name');

  await enterText('Display name', 'otter (DEMO)');
  await pressAndLoad('Save');

  expect(screen.getByText(/Someone already has that name/)).toBeOnTheScreen();
});

test('a 401 opens Sign-in and clears the token and the cache', async () => {
  const services = await expireSessionWithDraft();
  await advanceTime(CACHE_WRITE_DELAY_MS);

  expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(services.tokenStorage.token).toBeNull();
  expect(getCachedText(services)).not.toContain('A week of mornings');
});

test('after a 401 the same user gets the draft back', async () => {
  await expireSessionWithDraft();

  await signInByCode('robin@example.org');

  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('An unsent thought');
});

test('after a 401 another user does not see the draft', async () => {
  await expireSessionWithDraft();

  await signInByCode('otter@example.org');

  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('');
});

test('a 401 during Help now opens Sign-in only after Help now closes', async () => {
  const services = await openCommunity('robin');
  await pressAndLoad('Help now');
  await revokeToken(services);

  await settleAfter(() => services.lifecycle.setActivity('background'));
  await settleAfter(() => services.lifecycle.setActivity('active'));
  expect(services.tokenStorage.token).toBeNull();
  expect(screen.getByText('Quick breathing')).toBeOnTheScreen();

  await pressAndLoad('Close');
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

test('signing out removes the drafts and the cache from the phone', async () => {
  const services = await writeReplyDraft();
  expect(getCachedText(services)).toContain('A week of mornings');
  await pressAndLoad('Back');
  await pressAndLoad('Account');

  await pressAndLoad('Sign out');
  await pressAndLoad('Sign out');
  await advanceTime(CACHE_WRITE_DELAY_MS);

  expect(screen.getByText('You’re not signed in')).toBeOnTheScreen();
  expect([...services.storage.values.values()].join()).not.toContain('An unsent thought');
  expect(getCachedText(services)).not.toContain('A week of mornings');
});

test('signing out offline says that the server has not confirmed it', async () => {
  const services = await openCommunity('robin');
  await pressAndLoad('Account');
  services.apiConnection.setMode('offline');

  await pressAndLoad('Sign out');
  await pressAndLoad('Sign out');

  expect(screen.getByText('Signed out on this phone only')).toBeOnTheScreen();
});

test('deleting the account signs out and removes its posts', async () => {
  const services = await openCommunity('robin');
  await pressAndLoad('Account');

  await pressAndLoad('Delete account');
  await pressAndLoad('Delete for good');

  const { items } = await createOtherClient(services, 'otter').listThreads({});
  expect(items.map(({ title }) => title)).not.toContain('Two stops on the train');
  expect(screen.getByText('You’re not signed in')).toBeOnTheScreen();
});

test('an account deletion that fails keeps the session and says why', async () => {
  const services = await openCommunity('robin');
  await pressAndLoad('Account');
  services.apiConnection.setMode('offline');

  await pressAndLoad('Delete account');
  await pressAndLoad('Delete for good');

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(services.tokenStorage.token).not.toBeNull();
});
