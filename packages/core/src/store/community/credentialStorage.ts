import { z } from 'zod/v3';

import type { ApiSchemas } from '../../api/schemas';
import { type Profile, profileSchema } from '../../domain/community';
import type { KeyValueStorage } from '../keyValueStorage';
import { readStoredValue, writeStoredValue } from '../storedValue';
import type { TokenStorage } from '../tokenStorage';

export const PROFILE_STORAGE_KEY = 'community/profile';

interface CredentialStorage {
  /** Resolves with null unless both the token and the profile can be read. */
  readCredentials: () => Promise<ApiSchemas['Session'] | null>;
  writeCredentials: (credentials: ApiSchemas['Session']) => Promise<void>;
  writeProfile: (profile: Profile) => Promise<void>;
  deleteCredentials: () => Promise<unknown>;
}

/** Only the token goes to the secure store, because some iOS releases refuse values over about 2 KB. */
export function createCredentialStorage(
  storage: KeyValueStorage,
  tokenStorage: TokenStorage,
): CredentialStorage {
  const storedProfile = {
    storage,
    key: PROFILE_STORAGE_KEY,
    schema: z.nullable(profileSchema),
    defaultValue: null,
  };
  const writeProfile = (profile: Profile): Promise<void> => writeStoredValue(storedProfile, profile);

  return {
    readCredentials: async () => {
      const [token, result] = await Promise.all([tokenStorage.readToken(), readStoredValue(storedProfile)]);
      return token !== null && result.status === 'ready' && result.value
        ? { token, profile: result.value }
        : null;
    },
    writeCredentials: ({ token, profile }) =>
      tokenStorage.writeToken(token).then(() => writeProfile(profile)),
    writeProfile,
    deleteCredentials: () =>
      Promise.all([tokenStorage.deleteToken(), storage.removeItem(PROFILE_STORAGE_KEY)]),
  };
}
