import { createInMemoryApis } from '@leeward/dev/stand-ins/api/createInMemoryApis';
import { createInMemoryFiles } from '@leeward/dev/stand-ins/files';
import { createSequentialIdGenerator } from '@leeward/dev/stand-ins/ids';
import { createInMemoryStorage } from '@leeward/dev/stand-ins/storage';
import { createInMemoryTokenStorage } from '@leeward/dev/stand-ins/tokenStorage';
import { expect, test, vi } from 'vitest';

import { COMMUNITY_CACHE_FILE, createCommunityStores, getDraftKey } from '.';

async function createSignedInStores() {
  const dependencies = {
    ...createInMemoryApis(),
    storage: createInMemoryStorage(),
    files: createInMemoryFiles(() => true),
    tokenStorage: createInMemoryTokenStorage(),
    createId: createSequentialIdGenerator(),
  };
  async function launchStores() {
    const launchedStores = createCommunityStores(dependencies);
    await launchedStores.load();
    return launchedStores;
  }
  const stores = await launchStores();
  const credentials = dependencies.communityApi.issueSession('robin@example.org');
  await stores.session.startSession(credentials);
  const draftKey = getDraftKey(credentials.profile.userId, 'message/lounge');
  return { ...dependencies, stores, launchStores, credentials, draftKey };
}

test('an offline launch restores the session', async () => {
  const { apiConnection, launchStores, credentials } = await createSignedInStores();
  apiConnection.setMode('offline');

  const { session } = await launchStores();

  expect(session.getState().session?.profile).toEqual(credentials.profile);
});

test('a launch without the token is signed out', async () => {
  const { tokenStorage, launchStores } = await createSignedInStores();
  tokenStorage.token = null;

  const { session } = await launchStores();

  expect(session.getState()).toMatchObject({ isLoaded: true, session: null });
});

test('signing out revokes the token', async () => {
  const { stores, communityApi, credentials } = await createSignedInStores();

  await stores.signOut();

  await expect(communityApi.createMemberApi(credentials.token).getProfile()).rejects.toThrow(
    'not_authenticated',
  );
});

test('signing out works offline', async () => {
  const { stores, apiConnection, tokenStorage } = await createSignedInStores();
  apiConnection.setMode('offline');

  await stores.signOut();

  expect(tokenStorage.token).toBeNull();
});

test('a sign-out that does not reach the server is recorded', async () => {
  const { stores, apiConnection } = await createSignedInStores();
  apiConnection.setMode('offline');

  await stores.signOut();

  expect(stores.session.getState().hasRevocationFailed).toBe(true);
});

test('signing out with a token that is already revoked records no failure', async () => {
  const { stores, communityApi, credentials } = await createSignedInStores();
  await communityApi.createMemberApi(credentials.token).deleteAccount();

  await stores.signOut();

  expect(stores.session.getState().hasRevocationFailed).toBe(false);
});

test('signing out keeps the drafts of another user', async () => {
  const { stores, draftKey } = await createSignedInStores();
  const otherKey = getDraftKey('other-user', 'message/lounge');
  await stores.drafts.editDraft(draftKey, { body: 'Mine' });
  await stores.drafts.editDraft(otherKey, { body: 'Theirs' });

  await stores.signOut();

  expect(Object.keys(stores.drafts.getState())).toEqual([otherKey]);
});

test('a 401 for an earlier token does not end the current session', async () => {
  const { stores, communityApi } = await createSignedInStores();
  const earlierApi = stores.session.getState().session?.api;
  await stores.signOut();
  await stores.session.startSession(communityApi.issueSession('otter@example.org'));

  await expect(earlierApi?.getProfile()).rejects.toThrow('not_authenticated');

  expect(stores.session.getState().session?.profile.email).toBe('otter@example.org');
});

test('clear leaves nothing on the phone and notifies the query cache', async () => {
  const { stores, storage, files, tokenStorage, draftKey } = await createSignedInStores();
  const onCacheClear = vi.fn();
  stores.subscribeToCacheClear(onCacheClear);
  await stores.drafts.editDraft(draftKey, { body: 'Hello' });
  await files.writeText(COMMUNITY_CACHE_FILE, '{}');

  await stores.clear();

  expect([storage.values.size, files.values.size, tokenStorage.token]).toEqual([0, 0, null]);
  expect(onCacheClear).toHaveBeenCalledOnce();
});

test('a draft keeps its idempotency key across edits and a restart', async () => {
  const { stores, launchStores, draftKey } = await createSignedInStores();
  await stores.drafts.editDraft(draftKey, { body: 'Hel' });
  const idempotencyKey = stores.drafts.getState()[draftKey]?.idempotencyKey;
  await stores.drafts.editDraft(draftKey, { body: 'Hello' });

  const { drafts } = await launchStores();

  expect(drafts.getState()[draftKey]).toMatchObject({ body: 'Hello', idempotencyKey });
});

test('a draft that was emptied gets a new idempotency key', async () => {
  const { stores, draftKey } = await createSignedInStores();
  await stores.drafts.editDraft(draftKey, { body: 'Thanks' });
  const firstKey = stores.drafts.getState()[draftKey]?.idempotencyKey;
  await stores.drafts.editDraft(draftKey, { body: '' });

  await stores.drafts.editDraft(draftKey, { body: 'Thanks' });

  expect(stores.drafts.getState()[draftKey]?.idempotencyKey).not.toBe(firstKey);
});

test('text typed during a send becomes a draft with a new idempotency key', async () => {
  const { stores, draftKey } = await createSignedInStores();
  await stores.drafts.editDraft(draftKey, { body: 'Hello. And more' });
  const sentKey = stores.drafts.getState()[draftKey]?.idempotencyKey;

  await stores.drafts.completeDraft(draftKey, 'Hello.');

  expect(stores.drafts.getState()[draftKey]?.body).toBe('And more');
  expect(stores.drafts.getState()[draftKey]?.idempotencyKey).not.toBe(sentKey);
});

test('damaged drafts are quarantined, so that new ones can be saved', async () => {
  const { storage, launchStores, draftKey } = await createSignedInStores();
  storage.values.set('community/drafts', '{damaged');
  const { drafts } = await launchStores();

  await drafts.editDraft(draftKey, { body: 'Hello' });

  expect(storage.values.get('quarantine/community/drafts/0')).toBe('{damaged');
});
