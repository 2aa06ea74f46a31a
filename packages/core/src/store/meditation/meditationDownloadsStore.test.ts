import { createApiConnection } from '@leeward/dev/stand-ins/api/connection';
import { createInMemoryContentApi } from '@leeward/dev/stand-ins/api/contentApi';
import { createInMemoryFiles, DOWNLOAD_DURATION_MS } from '@leeward/dev/stand-ins/files';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { DOWNLOAD_STALL_TIMEOUT_MS } from '../content/mediaDownload';

import { createMeditationDownloadsStore } from './meditationDownloadsStore';

const AMBIENT = { id: 'arriving', audioUrl: 'media/ambient.m4a' };
const NARRATED = { id: 'arriving', audioUrl: 'media/narrated.mp3' };
const OTHER = { id: 'arriving-late', audioUrl: 'media/ambient.m4a' };
const contentApi = createInMemoryContentApi(createApiConnection());

let files = createInMemoryFiles();
let store = createMeditationDownloadsStore({ files, contentApi });

beforeEach(() => {
  vi.useFakeTimers();
  files = createInMemoryFiles();
  store = createMeditationDownloadsStore({ files, contentApi });
});

async function runToCompletion(operation: Promise<void>) {
  await Promise.allSettled([operation, vi.runAllTimersAsync()]);
  return operation;
}

test('reports the progress of a running download', async () => {
  void store.startDownload(AMBIENT);

  await vi.advanceTimersByTimeAsync(DOWNLOAD_DURATION_MS / 2);

  expect(store.getState()).toEqual({ fileNames: [], fractionsById: { arriving: 0.5 } });
});

test('the next launch finds a download from its file alone', async () => {
  await runToCompletion(store.startDownload(AMBIENT));
  const nextStore = createMeditationDownloadsStore({ files, contentApi });

  await nextStore.load();

  expect(nextStore.getFileUri(AMBIENT)).toBe('file:///meditations/arriving_media_ambient.m4a');
});

test('a second start does not download again', async () => {
  void store.startDownload(AMBIENT);

  await runToCompletion(store.startDownload(AMBIENT));

  expect(files.downloadedUrls).toHaveLength(1);
});

test.each(['fail', 'hang'] as const)('downloads that %s reject and leave no file', async (behaviour) => {
  files.setDownloadBehaviour(behaviour);

  await expect(runToCompletion(store.startDownload(AMBIENT))).rejects.toThrow();

  expect(store.getState()).toEqual(store.getInitialState());
  expect(files.values.size).toBe(0);
});

test('a slow download is not aborted while data arrives', async () => {
  const downloadFile = vi.spyOn(files, 'downloadFile').mockReturnValue(new Promise(() => undefined));
  void store.startDownload(AMBIENT);
  const options = downloadFile.mock.lastCall?.[2];

  await vi.advanceTimersByTimeAsync(DOWNLOAD_STALL_TIMEOUT_MS - 1);
  options?.onProgress?.(0.1);
  await vi.advanceTimersByTimeAsync(DOWNLOAD_STALL_TIMEOUT_MS - 1);

  expect(options?.signal?.aborted).toBe(false);
});

test('a cancelled download resolves and leaves no file', async () => {
  const download = store.startDownload(AMBIENT);

  await store.removeDownload(AMBIENT.id);
  await runToCompletion(download);

  expect(files.values.size).toBe(0);
});

test('a download can start again straight after a cancel', async () => {
  void store.startDownload(AMBIENT);
  void store.removeDownload(AMBIENT.id);

  void store.startDownload(AMBIENT);
  await vi.advanceTimersByTimeAsync(DOWNLOAD_DURATION_MS / 2);

  expect(store.getState().fractionsById).toEqual({ arriving: 0.5 });
});

test('removing a download keeps that of a meditation with a similar id and the same audio', async () => {
  await runToCompletion(store.startDownload(AMBIENT));
  await runToCompletion(store.startDownload(OTHER));

  await store.removeDownload(AMBIENT.id);

  expect(store.getState().fileNames).toEqual(['arriving-late_media_ambient.m4a']);
});

test('reset cancels running downloads', async () => {
  const download = store.startDownload(AMBIENT);

  store.reset();
  await runToCompletion(download);

  expect(files.values.size).toBe(0);
});

describe('after a content update', () => {
  beforeEach(() => runToCompletion(store.startDownload(AMBIENT)));

  test('the earlier file is not played for a changed audioUrl', () => {
    expect(store.getFileUri(NARRATED)).toBeNull();
  });

  test('the earlier file is kept until it has been replaced', async () => {
    await store.deleteObsoleteFiles([NARRATED]);
    expect(store.getState().fileNames).toEqual(['arriving_media_ambient.m4a']);

    await runToCompletion(store.startDownload(NARRATED));
    await store.deleteObsoleteFiles([NARRATED]);
    expect(store.getState().fileNames).toEqual(['arriving_media_narrated.mp3']);
  });

  test('a recording that the other language uses is kept', async () => {
    await runToCompletion(store.startDownload(NARRATED));

    await store.deleteObsoleteFiles([NARRATED, AMBIENT]);

    expect(files.values.size).toBe(2);
  });

  test('the file of a removed meditation is deleted', async () => {
    await store.deleteObsoleteFiles([OTHER]);

    expect(files.values.size).toBe(0);
  });
});
