import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, keychain, resetKeychain } from './testing/expoSecureStoreMock';
import { createTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => jest.requireActual('./testing/expoSecureStoreMock'));

const TOKEN = 'session-token';

function readTokenAfterRestart() {
  return createTokenStorage(storage).readToken();
}

beforeEach(async () => {
  resetKeychain();
  await storage.clear();
  await createTokenStorage(storage).writeToken(TOKEN);
});

test('reads the token after a restart', async () => {
  await expect(readTokenAfterRestart()).resolves.toBe(TOKEN);
});

test('stores the token for this device only, readable after the first unlock', () => {
  expect([...keychain.items.values()]).toEqual([
    { value: TOKEN, keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
});

test('deletes a token that survived an uninstall', async () => {
  await storage.clear();
  await expect(readTokenAfterRestart()).resolves.toBeNull();
  expect(keychain.items.size).toBe(0);
});

test('keeps the token when the install marker cannot be read', async () => {
  const failingStorage = { ...storage, getItem: () => Promise.reject(new Error('Database is locked.')) };
  await createTokenStorage(failingStorage).readToken();
  await expect(readTokenAfterRestart()).resolves.toBe(TOKEN);
});

test('resolves with null when the token cannot be decrypted', async () => {
  keychain.isFailing = true;
  await expect(readTokenAfterRestart()).resolves.toBeNull();
});

test('serves later reads from memory', async () => {
  const tokenStorage = createTokenStorage(storage);
  await tokenStorage.readToken();
  keychain.isFailing = true;
  await expect(tokenStorage.readToken()).resolves.toBe(TOKEN);
});

test('deleteToken removes the token from memory and from the keychain', async () => {
  const tokenStorage = createTokenStorage(storage);
  await tokenStorage.readToken();
  await tokenStorage.deleteToken();
  await expect(tokenStorage.readToken()).resolves.toBeNull();
  expect(keychain.items.size).toBe(0);
});

test('stays signed out after a restart when the keychain refused the deletion', async () => {
  keychain.isFailing = true;
  await expect(createTokenStorage(storage).deleteToken()).rejects.toThrow('keychain');
  keychain.isFailing = false;
  await expect(readTokenAfterRestart()).resolves.toBeNull();
});
