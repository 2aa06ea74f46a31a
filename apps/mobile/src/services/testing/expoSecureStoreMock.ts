export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function createInitialState() {
  return { items: new Map<string, { value: string; keychainAccessible?: number }>(), isFailing: false };
}

export const keychain = createInitialState();

export function resetKeychain() {
  Object.assign(keychain, createInitialState());
}

async function validateAccess(key: string) {
  await Promise.resolve();
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}".`);
  if (keychain.isFailing) throw new Error('The keychain is not accessible.');
}

export async function getItemAsync(key: string) {
  await validateAccess(key);
  return keychain.items.get(key)?.value ?? null;
}

export async function setItemAsync(key: string, value: string, options: { keychainAccessible?: number }) {
  await validateAccess(key);
  keychain.items.set(key, { value, ...options });
}

export async function deleteItemAsync(key: string) {
  await validateAccess(key);
  keychain.items.delete(key);
}
