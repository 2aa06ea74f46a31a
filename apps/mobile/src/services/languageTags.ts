import type { Locale } from '@leeward/core';

/** BCP 47 tags for the iOS APIs that need a region. */
export const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', de: 'de-DE' };
