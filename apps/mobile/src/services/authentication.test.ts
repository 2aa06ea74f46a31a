import { createAuthenticationService } from './authentication';
import { createLifecycleService } from './lifecycle';
import { mockAppState } from './testing/appStateMock';
import {
  answerPrompt,
  authenticator,
  resetAuthenticator,
  SecurityLevel,
} from './testing/expoLocalAuthenticationMock';
import { flushPromises } from './testing/flushPromises';
import type { AuthenticationService } from './types';

jest.mock('expo-local-authentication', () => jest.requireActual('./testing/expoLocalAuthenticationMock'));

const PROMPT = { promptMessage: 'Leeward entsperren', cancelLabel: 'Abbrechen' };

let authentication: AuthenticationService;

async function startAuthentication() {
  const outcome = authentication.authenticate(PROMPT);
  await flushPromises();
  return { outcome };
}

beforeEach(() => {
  resetAuthenticator();
  mockAppState('active');
  authentication = createAuthenticationService(createLifecycleService());
});

describe('isAvailable', () => {
  test.each([
    ['NONE', false],
    ['SECRET', true],
    ['BIOMETRIC_STRONG', true],
  ] as const)('at security level %s is %s', async (level, expected) => {
    authenticator.readSecurityLevel = () => Promise.resolve(SecurityLevel[level]);
    await expect(authentication.isAvailable()).resolves.toBe(expected);
  });

  test('does not report a failed check as a missing passcode', async () => {
    authenticator.readSecurityLevel = () => Promise.reject(new Error('No context.'));
    await expect(authentication.isAvailable()).resolves.toBe(true);
  });
});

describe('authenticate', () => {
  test('keeps the default security level and passcode fallback', async () => {
    await startAuthentication();
    expect(authenticator.openPrompts[0]?.options).toEqual(PROMPT);
  });

  test('resolves with success', async () => {
    const { outcome } = await startAuthentication();
    answerPrompt({ success: true });
    await expect(outcome).resolves.toBe('success');
  });

  test.each([
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['app_cancel', 'cancelled'],
    ['lockout', 'failed'],
    ['not_enrolled', 'failed'],
    ['unknown: -1004, not interactive', 'failed'],
  ])('maps the error "%s" on a phone with a passcode to %s', async (error, expectedOutcome) => {
    const { outcome } = await startAuthentication();
    answerPrompt({ success: false, error });
    await expect(outcome).resolves.toBe(expectedOutcome);
  });

  test('resolves with unavailable once the passcode has been removed', async () => {
    authenticator.readSecurityLevel = () => Promise.resolve(SecurityLevel.NONE);
    const { outcome } = await startAuthentication();
    await expect(outcome).resolves.toBe('unavailable');
  });

  test('resolves with failed when the module rejects', async () => {
    const { outcome } = await startAuthentication();
    authenticator.openPrompts[0]?.reject(new Error('No activity.'));
    await expect(outcome).resolves.toBe('failed');
  });

  test('prompts only once the app is active', async () => {
    const setAppState = mockAppState('inactive');
    await startAuthentication();
    expect(authenticator.openPrompts).toHaveLength(0);
    setAppState('active');
    await flushPromises();
    expect(authenticator.openPrompts).toHaveLength(1);
  });

  test('answers a retry during a pending prompt with a single prompt', async () => {
    await startAuthentication();
    const retry = await startAuthentication();
    expect(authenticator.openPrompts).toHaveLength(1);
    answerPrompt({ success: true });
    await expect(retry.outcome).resolves.toBe('success');
  });

  test('prompts again instead of reusing an earlier success', async () => {
    const { outcome } = await startAuthentication();
    answerPrompt({ success: true });
    await outcome;
    await startAuthentication();
    expect(authenticator.openPrompts).toHaveLength(1);
  });
});
