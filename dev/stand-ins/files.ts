import type { DownloadOptions, FileDirectory, FileLocation, FileStorage } from '@leeward/core';

import { createFaultInjector, type FaultControls } from './faults';

/** `fail` rejects and `hang` stalls after reporting half of the progress. */
export type DownloadBehaviour = 'complete' | 'fail' | 'hang';

export const DOWNLOAD_DURATION_MS = 200;

export interface InMemoryFiles extends FileStorage, FaultControls<string> {
  /** File contents by key, which is `<directory>/<name>`. A downloaded file contains its URL. */
  values: Map<string, string>;
  downloadedUrls: string[];
  setDownloadBehaviour: (behaviour: DownloadBehaviour) => void;
  /** Returns the content of the file at a URI from `getUri`, such as a mail attachment. */
  getTextByUri: (uri: string) => string | undefined;
}

const URI_PREFIX = 'file:///';

export function getFileKey({ directory, name }: FileLocation): string {
  return `${directory}/${name}`;
}

function simulateTransfer(
  behaviour: DownloadBehaviour,
  { onProgress, signal }: DownloadOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const progressTimer = setTimeout(() => onProgress?.(0.5), DOWNLOAD_DURATION_MS / 2);
    const completionTimer = setTimeout(() => {
      if (behaviour === 'fail') reject(new Error('Injected download failure.'));
      if (behaviour === 'complete') {
        onProgress?.(1);
        resolve();
      }
    }, DOWNLOAD_DURATION_MS);
    const abortTransfer = (): void => {
      clearTimeout(progressTimer);
      clearTimeout(completionTimer);
      reject(new Error('The download was aborted.'));
    };

    if (signal?.aborted) abortTransfer();
    signal?.addEventListener('abort', abortTransfer);
  });
}

export function createInMemoryFiles(isOnline: () => boolean = () => true): InMemoryFiles {
  const values = new Map<string, string>();
  const downloadedUrls: string[] = [];
  const reads = createFaultInjector<string>('read');
  const writes = createFaultInjector<string>('write');
  let downloadBehaviour: DownloadBehaviour = 'complete';

  const listKeys = (directory: FileDirectory): string[] =>
    [...values.keys()].filter((key) => key.startsWith(`${directory}/`));

  const writeText = (location: FileLocation, text: string): Promise<void> =>
    writes.runOperation(getFileKey(location), () => {
      values.set(getFileKey(location), text);
    });

  return {
    values,
    downloadedUrls,
    failReads: reads.setPredicate,
    failWrites: writes.setPredicate,
    setDownloadBehaviour: (behaviour) => {
      downloadBehaviour = behaviour;
    },
    getTextByUri: (uri) => values.get(uri.slice(URI_PREFIX.length)),
    getUri: (location) => URI_PREFIX + getFileKey(location),
    listFileNames: (directory) =>
      Promise.resolve(listKeys(directory).map((key) => key.slice(`${directory}/`.length))),
    readText: (location) =>
      reads.runOperation(getFileKey(location), () => values.get(getFileKey(location)) ?? null),
    writeText,
    downloadFile: async (url, location, options = {}) => {
      downloadedUrls.push(url);
      if (!isOnline()) throw new Error(`Cannot download ${url} while offline.`);
      await simulateTransfer(downloadBehaviour, options);
      await writeText(location, url);
    },
    deleteFile: (location) =>
      writes.runOperation(getFileKey(location), () => {
        values.delete(getFileKey(location));
      }),
    deleteTemporaryFiles: () =>
      writes.runOperation('exports/', () => listKeys('exports').forEach((key) => values.delete(key))),
    deleteAllFiles: () => writes.runOperation('', () => values.clear()),
  };
}
