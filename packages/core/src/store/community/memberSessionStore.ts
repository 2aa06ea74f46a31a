import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { MemberApi } from '../../api/community';
import type { ApiSchemas } from '../../api/schemas';
import { type Profile, profileSchema } from '../../domain/community';
import type { ReadonlyStore } from '../persistentStore';
import type { StoreDependencies } from '../storeDependencies';
import { readStoredValue, writeStoredValue } from '../storedValue';
import { createTaskQueue } from '../taskQueue';

export const PROFILE_STORAGE_KEY = 'community/profile';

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
  const storedProfile = {
    storage,
    key: PROFILE_STORAGE_KEY,
    schema: z.nullable(profileSchema),
    defaultValue: null,
  };
  const enqueue = createTaskQueue();

  async function deleteSession(hasExpired: boolean): Promise<void> {
    setState({ session: null, hasExpired });
    await Promise.all([tokenStorage.deleteToken(), storage.removeItem(PROFILE_STORAGE_KEY), clearCache()]);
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
    const [token, result] = await Promise.all([tokenStorage.readToken(), readStoredValue(storedProfile)]);
    if (token !== null && result.status === 'ready' && result.value)
      publishSession({ token, profile: result.value });
    setState({ isLoaded: true });
  }

  async function startSession(credentials: ApiSchemas['Session']): Promise<void> {
    await tokenStorage.writeToken(credentials.token);
    await writeStoredValue(storedProfile, credentials.profile);
    publishSession(credentials);
  }

  async function saveProfile(profile: Profile): Promise<void> {
    const { session } = store.getState();
    if (session?.profile.userId !== profile.userId) return;
    setState({ session: { ...session, profile } });
    await writeStoredValue(storedProfile, profile);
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
