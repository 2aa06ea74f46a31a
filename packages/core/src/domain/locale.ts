export const LOCALES = ['en', 'de'] as const;

export type Locale = (typeof LOCALES)[number];

function isLocale(languageCode: string): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}

/** Returns the first supported language in `languageCodes`, or English. */
export function matchLocale(languageCodes: readonly string[]): Locale {
  return languageCodes.find(isLocale) ?? 'en';
}
