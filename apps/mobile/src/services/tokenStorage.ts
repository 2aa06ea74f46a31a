import type { KeyValueStorage, TokenStorage } from '@leeward/core';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const TOKEN_KEY = 'leeward.token';
/** The iOS keychain survives an uninstall and `storage` does not, so a token counts only with this marker. */
const INSTALL_MARKER_KEY = 'leeward.tokenInstallMarker';
/** Readable while background audio runs on a locked phone, and never restored to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  let cachedToken: Promise<string | null> | undefined;

  async function loadToken(): Promise<string | null> {
    if ((await storage.getItem(INSTALL_MARKER_KEY)) !== null)
      return getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
    await deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
    return null;
  }

  return {
    readToken() {
      cachedToken ??= loadToken().catch(() => null);
      return cachedToken;
    },
    async writeToken(token) {
      // A pending first read may still delete the keychain item.
      await cachedToken;
      await setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
      await storage.setItem(INSTALL_MARKER_KEY, 'true');
      cachedToken = Promise.resolve(token);
    },
    async deleteToken() {
      cachedToken = Promise.resolve(null);
      await Promise.all([
        storage.removeItem(INSTALL_MARKER_KEY),
        deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
      ]);
    },
  };
}
