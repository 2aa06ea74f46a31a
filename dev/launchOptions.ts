import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { findApiMode, type ApiMode } from './stand-ins/api/modes';

export interface LaunchOptions {
  apiUrl: string;
  /** When set, the in-memory APIs replace the server. */
  fakeApiMode: ApiMode | undefined;
  /** Emulates the system's text size setting in a browser. */
  fontScale: number;
}

declare global {
  interface Window {
    /** Set by the end-to-end tests before the bundle loads, so that one build serves any server. */
    launchOptions?: Partial<LaunchOptions>;
  }
}

/** The server runs on the machine that serves the bundle. */
function buildApiUrl(hostname: string): string {
  return `http://${hostname}:${String(process.env.EXPO_PUBLIC_API_PORT ?? 8000)}`;
}

/** In a browser, the query overrides the environment: `?fakeApi=slow&fontScale=2`. */
export function getLaunchOptions(): LaunchOptions {
  const fakeApiMode = findApiMode(process.env.EXPO_PUBLIC_FAKE_API_MODE);

  if (Platform.OS !== 'web') {
    const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
    return { apiUrl: buildApiUrl(hostname), fakeApiMode, fontScale: 1 };
  }

  const query = new URLSearchParams(window.location.search);
  return {
    apiUrl: buildApiUrl(window.location.hostname),
    fakeApiMode: findApiMode(query.get('fakeApi')) ?? fakeApiMode,
    fontScale: Number(query.get('fontScale')) || 1,
    ...window.launchOptions,
  };
}
