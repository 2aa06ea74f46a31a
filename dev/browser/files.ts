import type { DownloadOptions, FileDirectory, FileLocation, FileStorage } from '@leeward/core';

import { getFileKey } from '../stand-ins/files';

const CACHE_NAME = 'leeward-files';

export interface BrowserFiles extends FileStorage {
  getFileName: (uri: string) => string | undefined;
}

async function fetchBlob(url: string, { onProgress, signal }: DownloadOptions): Promise<Blob> {
  const response = await fetch(url, { signal });
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}.`);

  const totalBytes = Number(response.headers.get('Content-Length'));
  let receivedBytes = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, controller) => {
      receivedBytes += chunk.length;
      onProgress?.(totalBytes > 0 ? Math.min(receivedBytes / totalBytes, 1) : null);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(progressStream), { headers: response.headers }).blob();
}

/** `getUri` is synchronous, so every stored file gets its object URL when the cache is opened. */
async function openCache(objectUrls: Map<string, string>): Promise<Cache> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const key = decodeURI(new URL(request.url).pathname.slice(1));
    const response = await cache.match(request);
    if (response) objectUrls.set(key, URL.createObjectURL(await response.blob()));
  }
  return cache;
}

/** Files persist in Cache Storage and are exposed as object URLs, which load offline. */
export function createBrowserFiles(): BrowserFiles {
  const objectUrls = new Map<string, string>();
  const cachePromise = openCache(objectUrls);

  const listKeys = async (directory?: FileDirectory): Promise<string[]> => {
    await cachePromise;
    return [...objectUrls.keys()].filter((key) => !directory || key.startsWith(`${directory}/`));
  };

  const writeBlob = async (location: FileLocation, blob: Blob): Promise<void> => {
    const cache = await cachePromise;
    await cache.put(`/${getFileKey(location)}`, new Response(blob));
    objectUrls.set(getFileKey(location), URL.createObjectURL(blob));
  };

  const deleteKeys = async (keys: string[]): Promise<void> => {
    const cache = await cachePromise;
    await Promise.all(keys.map((key) => cache.delete(`/${key}`)));
    keys.forEach((key) => objectUrls.delete(key));
  };

  return {
    getFileName: (uri) => [...objectUrls.keys()].find((key) => objectUrls.get(key) === uri)?.split('/')[1],
    getUri: (location) => objectUrls.get(getFileKey(location)) ?? `blob:missing/${getFileKey(location)}`,
    listFileNames: async (directory) =>
      (await listKeys(directory)).map((key) => key.slice(`${directory}/`.length)),
    readText: async (location) => {
      const cache = await cachePromise;
      const response = await cache.match(`/${getFileKey(location)}`);
      return response ? response.text() : null;
    },
    writeText: (location, text) =>
      writeBlob(location, new Blob([text], { type: 'application/octet-stream' })),
    downloadFile: async (url, location, options = {}) => writeBlob(location, await fetchBlob(url, options)),
    deleteFile: (location) => deleteKeys([getFileKey(location)]),
    deleteTemporaryFiles: async () => deleteKeys(await listKeys('exports')),
    deleteAllFiles: async () => deleteKeys(await listKeys()),
  };
}
