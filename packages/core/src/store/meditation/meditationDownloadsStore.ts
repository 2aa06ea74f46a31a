import { createStore } from 'zustand/vanilla';

import {
  getDownloadFileName,
  listMeditationFileNames,
  listObsoleteFileNames,
  type MeditationAudio,
} from '../../domain/meditation';
import { downloadMediaFile } from '../content/mediaDownload';
import type { FileLocation } from '../fileStorage';
import type { ReadonlyStore } from '../persistentStore';
import type { StoreDependencies } from '../storeDependencies';

interface MeditationDownloadsState {
  /** The complete files. They are the only record of what is downloaded. */
  fileNames: string[];
  /** The progress of each running download from 0 to 1, or null when its size is unknown. */
  fractionsById: Partial<Record<string, number | null>>;
}

export interface MeditationDownloadsStore extends ReadonlyStore<MeditationDownloadsState> {
  /** Lists the downloaded files. Never rejects. */
  load: () => Promise<void>;
  /** Returns null unless the current recording of `meditation` is downloaded. */
  getFileUri: (meditation: MeditationAudio) => string | null;
  /** Rejects on a failure or a stall. Resolves when cancelled. */
  startDownload: (meditation: MeditationAudio) => Promise<void>;
  /** Cancels a running download and deletes the meditation's files. */
  removeDownload: (meditationId: string) => Promise<void>;
  /** Deletes replaced recordings and those of meditations that are not in `meditations`. Never rejects. */
  deleteObsoleteFiles: (meditations: readonly MeditationAudio[]) => Promise<void>;
  /** Cancels running downloads and forgets finished ones. The caller deletes the files. */
  reset: () => void;
}

function getLocation(name: string): FileLocation {
  return { directory: 'meditations', name };
}

export function createMeditationDownloadsStore(
  dependencies: Pick<StoreDependencies, 'contentApi' | 'files'>,
): MeditationDownloadsStore {
  const { files } = dependencies;
  const { setState, ...store } = createStore<MeditationDownloadsState>(() => ({
    fileNames: [],
    fractionsById: {},
  }));
  const controllersById = new Map<string, AbortController>();
  const getFileNames = (): string[] => store.getState().fileNames;

  function setFraction(meditationId: string, fraction: number | null | undefined): void {
    setState(({ fractionsById }) => ({ fractionsById: { ...fractionsById, [meditationId]: fraction } }));
  }

  function clearDownload(meditationId: string): void {
    controllersById.delete(meditationId);
    setFraction(meditationId, undefined);
  }

  function cancelDownload(meditationId: string): void {
    controllersById.get(meditationId)?.abort();
    clearDownload(meditationId);
  }

  async function load(): Promise<void> {
    setState({ fileNames: await files.listFileNames('meditations').catch(getFileNames) });
  }

  async function deleteFiles(names: string[]): Promise<void> {
    await Promise.all(names.map((name) => files.deleteFile(getLocation(name)))).finally(load);
  }

  async function startDownload(meditation: MeditationAudio): Promise<void> {
    const { id, audioUrl } = meditation;
    if (controllersById.has(id)) return;
    const controller = new AbortController();
    const isActive = (): boolean => controllersById.get(id) === controller;
    controllersById.set(id, controller);
    setFraction(id, 0);
    try {
      await downloadMediaFile(dependencies, audioUrl, getLocation(getDownloadFileName(meditation)), {
        signal: controller.signal,
        onProgress: (fraction) => {
          if (isActive()) setFraction(id, fraction);
        },
      });
      await load();
    } catch (error) {
      if (isActive()) throw error;
    } finally {
      if (isActive()) clearDownload(id);
    }
  }

  return {
    ...store,
    load,
    startDownload,
    getFileUri(meditation) {
      const name = getDownloadFileName(meditation);
      return getFileNames().includes(name) ? files.getUri(getLocation(name)) : null;
    },
    removeDownload(meditationId) {
      cancelDownload(meditationId);
      return deleteFiles(listMeditationFileNames(getFileNames(), meditationId));
    },
    async deleteObsoleteFiles(meditations) {
      await deleteFiles(listObsoleteFileNames(getFileNames(), meditations)).catch(() => undefined);
    },
    reset() {
      [...controllersById.keys()].forEach(cancelDownload);
      setState(store.getInitialState());
    },
  };
}
