import type { Locale, Stores } from '@leeward/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppActivity } from '../hooks/useAppActivity';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLocale } from '../hooks/useSettings';
import { useStores } from '../providers/contexts';

async function deleteObsoleteDownloads({ content, meditationDownloads }: Stores): Promise<void> {
  await content.load();
  const bundles = Object.values(content.getState().bundles);
  await meditationDownloads.deleteObsoleteFiles(bundles.flatMap(({ meditations }) => meditations));
}

async function updateContent({ content, meditationDownloads }: Stores, locale: Locale): Promise<void> {
  await content.checkForUpdate(locale);
  await meditationDownloads.updateDownloads(content.getState().bundles[locale].meditations);
}

/** Checks for new content at launch, on reconnecting, on returning to the app and after a language change. */
export function ContentUpdater(): null {
  const stores = useStores();
  const locale = useLocale();
  const isLocaleKnown = useStore(stores.settings, ({ status }) => status !== 'loading');
  const isOnline = useIsOnline();
  const isInForeground = useAppActivity() !== 'background';

  // Only at launch is it certain that no player has one of these files open.
  useEffect(() => {
    void deleteObsoleteDownloads(stores);
  }, [stores]);

  useEffect(() => {
    if (isLocaleKnown && isOnline && isInForeground) void updateContent(stores, locale);
  }, [stores, locale, isLocaleKnown, isOnline, isInForeground]);

  return null;
}
