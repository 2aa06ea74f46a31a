import { useEffect } from 'react';

import { useAppActivity } from '../hooks/useAppActivity';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLocale } from '../hooks/useSettings';
import { useStores } from '../providers/contexts';

/** Checks for new content at launch, on reconnecting, on returning to the app and after a language change. */
export function ContentUpdater(): null {
  const { content } = useStores();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const isInForeground = useAppActivity() !== 'background';

  useEffect(() => {
    if (isOnline && isInForeground) void content.checkForUpdate(locale);
  }, [content, locale, isOnline, isInForeground]);

  return null;
}
