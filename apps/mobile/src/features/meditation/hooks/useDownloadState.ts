import { getDownloadStatus, type Meditation, type StoredDownloadStatus } from '@leeward/core';
import { useStore } from 'zustand';

import { useStores } from '../../../providers/contexts';

/** `fraction` is null when the size of the file is unknown. */
type DownloadState = { status: StoredDownloadStatus } | { status: 'running'; fraction: number | null };

export function useDownloadState(meditation: Meditation): DownloadState {
  const { meditationDownloads } = useStores();
  const fraction = useStore(meditationDownloads, ({ fractionsById }) => fractionsById[meditation.id]);
  const status = useStore(meditationDownloads, ({ fileNames }) => getDownloadStatus(fileNames, meditation));
  return fraction === undefined ? { status } : { status: 'running', fraction };
}
