import type { ContentBundle } from '@leeward/core';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useLocale } from '../hooks/useSettings';
import { useStores } from '../providers/contexts';
import type { MediaSource } from '../services/types';

import { BUNDLED_MEDIA } from './generated/media';

export function useContent(): ContentBundle {
  const locale = useLocale();
  return useStore(useStores().content, ({ bundles }) => bundles[locale]);
}

/** Returns the content as it was on mount, so that an update never changes a running exercise. */
export function useContentSnapshot(): ContentBundle {
  const [snapshot] = useState(useContent());
  return snapshot;
}

/** Returns the bundled or downloaded copy of `mediaPath`, or null when the phone has none. */
export function useLocalMediaSource(mediaPath: string | null): MediaSource | null {
  const mediaUris = useStore(useStores().content, (state) => state.mediaUris);
  return mediaPath === null ? null : (BUNDLED_MEDIA[mediaPath] ?? mediaUris[mediaPath] ?? null);
}
