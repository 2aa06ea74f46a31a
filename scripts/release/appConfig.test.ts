import { afterEach, expect, test, vi } from 'vitest';

import createReleaseConfig from '../../apps/mobile/app.config';

function stubEnvironment(mode: 'development' | 'production', apiUrl: string | undefined) {
  vi.stubEnv('NODE_ENV', mode);
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
}

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each([
  undefined,
  '',
  'http://api.example.org',
  'api.example.org',
  'https://',
  'https://api.example.org ',
])('a release build fails with EXPO_PUBLIC_API_URL=%j', (apiUrl) => {
  stubEnvironment('production', apiUrl);
  expect(createReleaseConfig).toThrow('HTTPS address in EXPO_PUBLIC_API_URL');
});

test('a release build accepts an HTTPS address', () => {
  stubEnvironment('production', 'https://api.example.org');
  expect(createReleaseConfig().name).toBe('Leeward');
});

test('development commands need no address', () => {
  stubEnvironment('development', undefined);
  expect(createReleaseConfig().name).toBe('Leeward');
});
