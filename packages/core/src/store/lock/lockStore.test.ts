import { expect, test } from 'vitest';

import { DEFAULT_SETTINGS } from '../../domain/settings';

import { createLockStore, FOREGROUND_TIMEOUT_MS, getLockStatus } from './lockStore';

test.each([
  ['loading', false, 'loading'],
  ['ready', false, 'unlocked'],
  ['ready', true, 'locked'],
  ['unreadable', false, 'locked'],
  ['invalid', false, 'locked'],
] as const)('%s settings with appLock %s are %s before authentication', (status, appLock, expected) => {
  const settings = { status, value: { ...DEFAULT_SETTINGS, appLock } };
  expect(getLockStatus(settings, { isAuthenticated: false })).toBe(expected);
});

test.each([
  [['recordAuthentication'], true],
  [['recordBackground', 'recordAuthentication', 'recordForeground'], true],
  [['recordBackground', 'recordForeground', 'recordAuthentication'], true],
  [['recordBackground', 'recordAuthentication'], false],
  [['recordAuthentication', 'recordBackground', 'recordForeground'], false],
  [
    ['recordBackground', 'recordAuthentication', 'recordForeground', 'recordBackground', 'recordForeground'],
    false,
  ],
] as const)('after %j, isAuthenticated is %s', (methodNames, expected) => {
  const lock = createLockStore(() => new Date(0));
  for (const methodName of methodNames) lock[methodName]();
  expect(lock.getState().isAuthenticated).toBe(expected);
});

test('a result that arrives as the user leaves does not unlock a later return', () => {
  let timeMs = 0;
  const lock = createLockStore(() => new Date(timeMs));
  lock.recordBackground();
  lock.recordAuthentication();
  timeMs += FOREGROUND_TIMEOUT_MS + 1;
  lock.recordForeground();
  expect(lock.getState().isAuthenticated).toBe(false);
});
