import { type CountryCode, type Locale, matchCountry, matchLocale, type Settings } from '@leeward/core';
import { useStore } from 'zustand';

import { useServices, useStores } from '../providers/contexts';

export function useSettings(): Settings {
  return useStore(useStores().settings, ({ value }) => value);
}

export function useLocale(): Locale {
  const { locale } = useSettings();
  const { deviceInfo } = useServices();
  return locale === 'system' ? matchLocale(deviceInfo.languageCodes) : locale;
}

/** Returns the country whose emergency numbers apply. It does not depend on the language. */
export function useCountryCode(): CountryCode {
  const { countryCode } = useSettings();
  const { deviceInfo } = useServices();
  return countryCode ?? matchCountry(deviceInfo.regionCode);
}
