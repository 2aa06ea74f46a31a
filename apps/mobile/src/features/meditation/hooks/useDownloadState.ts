import { isMeditationDownloaded, type Meditation } from '@leeward/core';
import { useStore } from 'zustand';

import { useStores } from '../../../providers/contexts';

/** `fraction` is null when the size of the file is unknown. */
type DownloadState = { status: 'none' | 'finished' } | { status: 'running'; fraction: number | null };

export function useDownloadState(meditation: Meditation): DownloadState {
  const { meditationDownloads } = useStores();
  const fraction = useStore(meditationDownloads, ({ fractionsById }) => fractionsById[meditation.id]);
  const isFinished = useStore(meditationDownloads, ({ fileNames }) =>
    isMeditationDownloaded(fileNames, meditation),
  );
  if (fraction !== undefined) return { status: 'running', fraction };
  return { status: isFinished ? 'finished' : 'none' };
}
