import { createDeviceServices } from './createDeviceServices';
import { flushPromises } from './testing/flushPromises';

function mockThrowNativeError() {
  throw new Error('The native module failed.');
}

jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: mockThrowNativeError }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: mockThrowNativeError,
  setAudioModeAsync: mockThrowNativeError,
}));
jest.mock('expo-crypto', () => ({ getRandomValues: mockThrowNativeError }));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: mockThrowNativeError }));
jest.mock('expo-network', () => ({ addNetworkStateListener: mockThrowNativeError }));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: mockThrowNativeError }));

const API_URL = 'https://leeward.example';

describe('when the native modules throw', () => {
  test('creates the services with their defaults', async () => {
    const services = createDeviceServices(API_URL);
    await flushPromises();
    expect(services.network.isOnline()).toBe(true);
    expect(services.deviceInfo.languageCodes).toEqual([]);
  });

  test('speech resolves with failed', async () => {
    await expect(createDeviceServices(API_URL).speech.speak('Breathe out.', 'en')).resolves.toBe('failed');
  });

  test('a player reports failed', () => {
    const onStatus = jest.fn();
    createDeviceServices(API_URL).audio.createPlayer({ onStatus }).load('file:///documents/content/step.m4a');
    expect(onStatus).toHaveBeenCalledWith({ state: 'failed', positionS: 0 });
  });

  test('the user is signed out', async () => {
    await expect(createDeviceServices(API_URL).tokenStorage.readToken()).resolves.toBeNull();
  });
});
