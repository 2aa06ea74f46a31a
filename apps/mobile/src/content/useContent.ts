import type { ContentBundle } from '@leeward/core';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '../hooks/useIsOnline';
import { useLocale } from '../hooks/useSettings';
import { useServices, useStores } from '../providers/contexts';
import type { MediaSource } from '../services/types';

import { BUNDLED_MEDIA } from './generated/media';

export function useContent(): ContentBundle {
  const locale = useLocale();
  return useStore(useStores().content, ({ bundles }) => bundles[locale]);
}

/**
 * Returns the content as it was on mount, so that an update never changes a running exercise. It does
 * follow the language, because an exercise can start before the settings have loaded.
 */
export function useContentSnapshot(): ContentBundle {
  const content = useContent();
  const [snapshot, setSnapshot] = useState(content);
  if (snapshot.locale !== content.locale) setSnapshot(content);
  return snapshot;
}

/**
 * Returns the bundled or downloaded copy of `mediaPath`, or null when the phone has none. The result changes
 * only with `mediaPath`, so that a finishing download never restarts a line that is being spoken.
 */
export function useLocalMediaSource(mediaPath: string | null): MediaSource | null {
  const { content } = useStores();
  return useMemo(
    () =>
      mediaPath === null
        ? null
        : (BUNDLED_MEDIA[mediaPath] ?? content.getState().mediaUris[mediaPath] ?? null),
    [content, mediaPath],
  );
}

/** Prefers the phone's copy of `mediaPath` to the server's. Returns null when neither is available. */
export function useImageSource(mediaPath: string): MediaSource | null {
  const { contentApi } = useServices();
  const downloadedUri = useStore(useStores().content, ({ mediaUris }) => mediaUris[mediaPath]);
  const remoteUrl = useIsOnline() ? contentApi.getMediaUrl(mediaPath) : null;
  return BUNDLED_MEDIA[mediaPath] ?? downloadedUri ?? remoteUrl;
}
