import type { Stores } from '@leeward/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppActivity } from '../hooks/useAppActivity';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLocale } from '../hooks/useSettings';
import { useStores } from '../providers/contexts';

async function loadStoredContent({ content, meditationDownloads }: Stores): Promise<void> {
  const [outcome] = await Promise.all([content.load(), meditationDownloads.load()]);
  // An unread bundle may list a meditation that the bundled content lacks.
  if (outcome === 'incomplete') return;
  const bundles = Object.values(content.getState().bundles);
  await meditationDownloads.deleteObsoleteFiles(bundles.flatMap(({ meditations }) => meditations));
}

/** Checks for new content at launch, on reconnecting, on returning to the app and after a language change. */
export function ContentUpdater(): null {
  const stores = useStores();
  const locale = useLocale();
  const isLocaleKnown = useStore(stores.settings, ({ status }) => status !== 'loading');
  const isOnline = useIsOnline();
  const isInForeground = useAppActivity() !== 'background';

  // Only at launch is it certain that no player has an obsolete file open.
  useEffect(() => {
    void loadStoredContent(stores);
  }, [stores]);

  useEffect(() => {
    if (isLocaleKnown && isOnline && isInForeground) void stores.content.checkForUpdate(locale);
  }, [stores, locale, isLocaleKnown, isOnline, isInForeground]);

  return null;
}
