import { version as getUuidVersion } from 'uuid';

import { createId } from './createId';

jest.mock('expo-crypto', () => jest.requireActual('./testing/expoCryptoMock'));

beforeAll(() => {
  Reflect.deleteProperty(globalThis, 'crypto');
});

test('creates a version 4 UUID without the global crypto, which Hermes lacks', () => {
  expect(typeof crypto).toBe('undefined');
  expect(getUuidVersion(createId())).toBe(4);
});

test('creates a different id on each call', () => {
  expect(createId()).not.toBe(createId());
});
