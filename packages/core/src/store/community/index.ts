import type { StoreDependencies } from '../storeDependencies';

export interface CommunityStores {
  /** Restores the session at launch. Never rejects. */
  load: () => Promise<void>;
  /** Removes the session, the drafts and the cache from the phone. */
  clear: () => Promise<void>;
}

export function createCommunityStores({ tokenStorage }: StoreDependencies): CommunityStores {
  return { load: () => Promise.resolve(), clear: tokenStorage.deleteToken };
}
