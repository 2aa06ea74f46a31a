import { readDeviceInfo } from './deviceInfo';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const { getLocales } = jest.requireMock('expo-localization');

test('reads the version, the languages in order and the region', () => {
  getLocales.mockReturnValue([
    { languageCode: 'de', regionCode: 'AT' },
    { languageCode: null, regionCode: null },
    { languageCode: 'en', regionCode: 'GB' },
  ]);
  expect(readDeviceInfo()).toEqual({ appVersion: '1.2.3', languageCodes: ['de', 'en'], regionCode: 'AT' });
});

test('takes the region from a later locale when the per-app language has none', () => {
  getLocales.mockReturnValue([
    { languageCode: 'en', regionCode: null },
    { languageCode: 'de', regionCode: 'CH' },
  ]);
  expect(readDeviceInfo().regionCode).toBe('CH');
});

test('has no language or region when the locales cannot be read', () => {
  getLocales.mockImplementation(() => {
    throw new Error('No context.');
  });
  expect(readDeviceInfo()).toMatchObject({ languageCodes: [], regionCode: null });
});
