import type { DownloadOptions, FileLocation } from '../fileStorage';
import type { StoreDependencies } from '../storeDependencies';

export const DOWNLOAD_STALL_TIMEOUT_MS = 30_000;

/** Downloads `mediaPath` to `location`. Rejects on failure, on abort, and when no data arrives in time. */
export async function downloadMediaFile(
  { contentApi, files }: Pick<StoreDependencies, 'contentApi' | 'files'>,
  mediaPath: string,
  location: FileLocation,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  let stallTimeout = setTimeout(abortDownload, DOWNLOAD_STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortDownload);

  try {
    await files.downloadFile(contentApi.getMediaUrl(mediaPath), location, {
      signal: controller.signal,
      onProgress: (fraction) => {
        if (controller.signal.aborted) return;
        clearTimeout(stallTimeout);
        stallTimeout = setTimeout(abortDownload, DOWNLOAD_STALL_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } finally {
    clearTimeout(stallTimeout);
  }
}
