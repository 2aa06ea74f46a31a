import { createStore } from 'zustand/vanilla';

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
}

export interface MemberSessionStore extends ReadonlyStore<MemberSessionState> {
  /** Restores the session without a request, so that an offline launch stays signed in. Never rejects. */
  load: () => Promise<void>;
  startSession: (credentials: ApiSchemas['Session']) => Promise<void>;
  /** Ignores the profile of anyone but the signed-in user. */
  saveProfile: (profile: Profile) => Promise<void>;
  acknowledgeExpiry: () => void;
  /** Signs out on the phone, whether or not the request that revokes the token succeeds. */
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
    setState({ session: { profile, api }, hasExpired: false });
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

  function endSession(): Promise<void> {
    const { session } = store.getState();
    session?.api.signOut().catch(() => undefined);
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
