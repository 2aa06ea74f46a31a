import { createInstance, type i18n } from 'i18next';

import type { Locale } from '../domain/locale';

import { de } from './de';
import type { Dictionary } from './dictionary';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Dictionary;
  }
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    resources: { en, de },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
