import { createI18n } from '@leeward/core';
import { ThemeProvider } from '@shopify/restyle';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useLocale, useSettings } from '../hooks/useSettings';
import { darkTheme, lightTheme } from '../theme';

/** Applies the user's language and theme. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const locale = useLocale();
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const { theme } = useSettings();
  const systemColorScheme = useColorScheme();
  const colorScheme = theme === 'system' ? systemColorScheme : theme;

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={colorScheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
