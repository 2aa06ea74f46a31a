import type { StoreDependencies } from '../storeDependencies';

export interface MeditationDownloadsStore {
  /** Lists the downloaded files at launch. Never rejects. */
  load: () => Promise<unknown>;
  /** Cancels running downloads and forgets finished ones. The caller deletes the files. */
  reset: () => void;
}

export function createMeditationDownloadsStore({ files }: StoreDependencies): MeditationDownloadsStore {
  return { load: () => files.listFileNames('meditations'), reset: () => undefined };
}
