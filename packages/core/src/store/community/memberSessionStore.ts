import { createStore } from 'zustand/vanilla';

import { ApiError } from '../../api/apiError';
import type { MemberApi } from '../../api/community';
import type { ApiSchemas } from '../../api/schemas';
import type { Profile } from '../../domain/community';
import type { ReadonlyStore } from '../persistentStore';
import type { StoreDependencies } from '../storeDependencies';
import { createTaskQueue } from '../taskQueue';

import { createCredentialStorage } from './credentialStorage';

export interface MemberSession {
  profile: Profile;
  /** Bound to the session's token. Its identity is the session's identity. */
  api: MemberApi;
}

interface MemberSessionState {
  isLoaded: boolean;
  session: MemberSession | null;
  /** The server rejected the token, and the user has not yet been asked to sign in again. */
  hasExpired: boolean;
  /** The last sign-out did not reach the server, where its token may still be valid. */
  hasRevocationFailed: boolean;
}

export interface MemberSessionStore extends ReadonlyStore<MemberSessionState> {
  /** Restores the session without a request, so that an offline launch stays signed in. Never rejects. */
  load: () => Promise<void>;
  startSession: (credentials: ApiSchemas['Session']) => Promise<void>;
  /** Ignores the profile of anyone but the signed-in user. */
  saveProfile: (profile: Profile) => Promise<void>;
  acknowledgeExpiry: () => void;
  /** Signs out on the phone without waiting for the request that revokes the token. */
  endSession: () => Promise<void>;
}

export function createMemberSessionStore(
  {
    storage,
    tokenStorage,
    communityApi,
  }: Pick<StoreDependencies, 'storage' | 'tokenStorage' | 'communityApi'>,
  clearCache: () => Promise<void>,
): MemberSessionStore {
  const { setState, ...store } = createStore<MemberSessionState>(() => ({
    isLoaded: false,
    session: null,
    hasExpired: false,
    hasRevocationFailed: false,
  }));
  const credentialStorage = createCredentialStorage(storage, tokenStorage);
  const enqueue = createTaskQueue();

  async function deleteSession(hasExpired: boolean): Promise<void> {
    setState({ session: null, hasExpired });
    await Promise.all([credentialStorage.deleteCredentials(), clearCache()]);
  }

  function publishSession({ token, profile }: ApiSchemas['Session']): void {
    const api = communityApi.createMemberApi(token, () => {
      // A late reply to an earlier token must not end a later session. A rejected token that
      // cannot be deleted is rejected again after the next launch.
      if (store.getState().session?.api === api) deleteSession(true).catch(() => undefined);
    });
    setState({ session: { profile, api }, hasExpired: false, hasRevocationFailed: false });
  }

  async function restoreSession(): Promise<void> {
    const credentials = await credentialStorage.readCredentials();
    if (credentials) publishSession(credentials);
    setState({ isLoaded: true });
  }

  async function startSession(credentials: ApiSchemas['Session']): Promise<void> {
    await credentialStorage.writeCredentials(credentials);
    publishSession(credentials);
  }

  async function saveProfile(profile: Profile): Promise<void> {
    const { session } = store.getState();
    if (session?.profile.userId !== profile.userId) return;
    setState({ session: { ...session, profile } });
    await credentialStorage.writeProfile(profile);
  }

  function recordRevocationFailure(error: unknown): void {
    const isAlreadyRevoked = error instanceof ApiError && error.details.code === 'not_authenticated';
    if (!isAlreadyRevoked && !store.getState().session) setState({ hasRevocationFailed: true });
  }

  function endSession(): Promise<void> {
    store.getState().session?.api.signOut().catch(recordRevocationFailure);
    return deleteSession(false);
  }

  return {
    ...store,
    load: () => enqueue(restoreSession),
    startSession: (credentials) => enqueue(() => startSession(credentials)),
    saveProfile: (profile) => enqueue(() => saveProfile(profile)),
    acknowledgeExpiry: () => setState({ hasExpired: false }),
    endSession: () => enqueue(endSession),
  };
}
