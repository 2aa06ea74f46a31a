import type { FileLocation } from '../fileStorage';
import type { StoreDependencies } from '../storeDependencies';

import { createDraftsStore, type DraftsStore } from './draftsStore';
import { createMemberSessionStore, type MemberSessionStore } from './memberSessionStore';

export const COMMUNITY_CACHE_FILE: FileLocation = { directory: 'community', name: 'queries.json' };

export interface CommunityStores {
  session: MemberSessionStore;
  drafts: DraftsStore;
  /** Calls `listener` whenever cached server data must be discarded. Returns the function that unsubscribes. */
  subscribeToCacheClear: (listener: () => void) => () => void;
  /** Restores the session at launch. Never rejects. */
  load: () => Promise<void>;
  /** Removes the session, its user's drafts and the cache from the phone. */
  signOut: () => Promise<void>;
  /** Removes the session, every user's drafts and the cache from the phone. */
  clear: () => Promise<void>;
}

export function createCommunityStores(
  dependencies: Pick<StoreDependencies, 'storage' | 'files' | 'tokenStorage' | 'communityApi' | 'createId'>,
): CommunityStores {
  const cacheListeners = new Set<() => void>();
  const drafts = createDraftsStore(dependencies);
  const session = createMemberSessionStore(dependencies, () => {
    cacheListeners.forEach((listener) => listener());
    return dependencies.files.deleteFile(COMMUNITY_CACHE_FILE);
  });

  return {
    session,
    drafts,
    subscribeToCacheClear: (listener) => {
      cacheListeners.add(listener);
      return () => void cacheListeners.delete(listener);
    },
    // A composer opens as soon as there is a session, so its draft loads first.
    load: () => drafts.load().then(session.load),
    signOut: async () => {
      const userId = session.getState().session?.profile.userId;
      await Promise.all([session.endSession(), ...(userId ? [drafts.deleteUserDrafts(userId)] : [])]);
    },
    clear: async () => {
      await Promise.all([session.endSession(), drafts.clear()]);
    },
  };
}
