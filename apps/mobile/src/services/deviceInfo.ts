import Constants from 'expo-constants';
import { getLocales, type Locale as SystemLocale } from 'expo-localization';

import type { DeviceInfo } from './types';

function readSystemLocales(): SystemLocale[] {
  try {
    return getLocales();
  } catch {
    // This runs before the first render, where an exception would keep Help now from opening.
    return [];
  }
}

export function readDeviceInfo(): DeviceInfo {
  const locales = readSystemLocales();

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    // An Android per-app language comes first in the list and may have no region.
    regionCode: locales.find(({ regionCode }) => regionCode)?.regionCode ?? null,
  };
}
