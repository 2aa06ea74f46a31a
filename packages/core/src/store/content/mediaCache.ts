import type { FileLocation } from '../fileStorage';
import type { StoreDependencies } from '../storeDependencies';

import { downloadMediaFile } from './mediaDownload';
import { getMediaFileName } from './mediaFiles';

interface MediaCache {
  registerStoredFiles: (mediaPaths: string[]) => Promise<void>;
  deleteFilesExcept: (mediaPaths: string[]) => Promise<void>;
  /** Skips a path that is already downloading. Never rejects. */
  downloadFiles: (mediaPaths: string[]) => Promise<unknown>;
  cancelDownloads: () => void;
}

function getMediaLocation(mediaPath: string): FileLocation {
  return { directory: 'content', name: getMediaFileName(mediaPath) };
}

/** Keeps the illustrations and recordings that are not bundled. `onAvailable` receives each complete file. */
export function createMediaCache(
  dependencies: Pick<StoreDependencies, 'contentApi' | 'files'>,
  onAvailable: (mediaPath: string, uri: string) => void,
): MediaCache {
  const { files } = dependencies;
  const controllersByPath = new Map<string, AbortController>();

  function registerFile(mediaPath: string): void {
    onAvailable(mediaPath, files.getUri(getMediaLocation(mediaPath)));
  }

  /** The directory also holds the cached bundles. */
  async function listMediaFileNames(): Promise<string[]> {
    return (await files.listFileNames('content')).filter((name) => !name.endsWith('.json'));
  }

  async function downloadFile(mediaPath: string): Promise<void> {
    if (controllersByPath.has(mediaPath)) return;
    const controller = new AbortController();
    controllersByPath.set(mediaPath, controller);
    try {
      await downloadMediaFile(dependencies, mediaPath, getMediaLocation(mediaPath), {
        signal: controller.signal,
      });
      if (!controller.signal.aborted) registerFile(mediaPath);
    } finally {
      controllersByPath.delete(mediaPath);
    }
  }

  return {
    async registerStoredFiles(mediaPaths) {
      const storedNames = await listMediaFileNames();
      mediaPaths
        .filter((mediaPath) => storedNames.includes(getMediaFileName(mediaPath)))
        .forEach(registerFile);
    },
    async deleteFilesExcept(mediaPaths) {
      const usedNames = mediaPaths.map(getMediaFileName);
      for (const name of await listMediaFileNames()) {
        if (!usedNames.includes(name)) await files.deleteFile({ directory: 'content', name });
      }
    },
    downloadFiles: (mediaPaths) => Promise.allSettled(mediaPaths.map(downloadFile)),
    cancelDownloads: () => controllersByPath.forEach((controller) => controller.abort()),
  };
}
