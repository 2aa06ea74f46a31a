import { Platform } from 'react-native';

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

interface Prompt {
  options: object;
  resolve: (result: { success: boolean; error?: string }) => void;
  reject: (error: Error) => void;
}

function createInitialState() {
  return { readSecurityLevel: () => Promise.resolve(SecurityLevel.SECRET), openPrompts: [] as Prompt[] };
}

export const authenticator = createInitialState();

export function resetAuthenticator() {
  Object.assign(authenticator, createInitialState());
}

export function answerPrompt(result: { success: boolean; error?: string }) {
  authenticator.openPrompts.pop()?.resolve(result);
}

export function getEnrolledLevelAsync() {
  return authenticator.readSecurityLevel();
}

export function authenticateAsync(options: object) {
  if (Platform.OS === 'android' && authenticator.openPrompts.length > 0) {
    return Promise.resolve({ success: false, error: 'app_cancel' });
  }
  return new Promise((resolve, reject) => authenticator.openPrompts.push({ options, resolve, reject }));
}

export function cancelAuthenticate() {
  if (Platform.OS === 'ios') return Promise.reject(new Error('cancelAuthenticate is not available on iOS.'));
  answerPrompt({ success: false, error: 'user_cancel' });
  return Promise.resolve();
}
