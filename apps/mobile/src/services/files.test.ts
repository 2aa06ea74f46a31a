import type { FileLocation } from '@leeward/core';

import { createFileStorage } from './files';
import { disk, File, listFilePaths, resetDisk, seedFile } from './testing/expoFileSystemMock';

jest.mock('expo-crypto', () => jest.requireActual('./testing/expoCryptoMock'));
jest.mock('expo-file-system', () => jest.requireActual('./testing/expoFileSystemMock'));

const AUDIO_URL = 'https://leeward.example/media/breath.m4a';
const EXPORT: FileLocation = { directory: 'exports', name: 'diary.csv' };
const MEDITATION: FileLocation = { directory: 'meditations', name: 'breath.m4a' };
const PERSISTENT_PATHS = [
  '/cache/community/forum.json',
  '/documents/content/en.json',
  '/documents/meditations/breath.m4a',
];
const TEMPORARY_PATHS = [
  '/cache/DocumentPicker/backup.json',
  '/cache/Print/report.pdf',
  '/cache/exports/diary.csv',
  '/documents/meditations/interrupted.partial',
];

const files = createFileStorage();

/** Streams into the destination, as Android does, and stays pending until it is completed or aborted. */
function mockPendingDownload() {
  const download = { complete: jest.fn(), reportProgress: jest.fn() };
  File.downloadFileAsync.mockImplementation((_url, destination: File, { onProgress, signal }) => {
    destination.write('audio');
    download.reportProgress.mockImplementation(onProgress);
    return new Promise((resolve, reject) => {
      download.complete.mockImplementation(resolve);
      signal?.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
    });
  });
  return download;
}

function seedAllFiles() {
  for (const path of [...PERSISTENT_PATHS, ...TEMPORARY_PATHS]) seedFile(path);
}

beforeEach(resetDisk);

describe('locations', () => {
  test.each([
    ['exports', 'file:///cache/exports/a.json'],
    ['community', 'file:///cache/community/a.json'],
    ['content', 'file:///documents/content/a.json'],
    ['meditations', 'file:///documents/meditations/a.json'],
  ] as const)('maps %s to %s', (directory, expectedUri) => {
    expect(files.getUri({ directory, name: 'a.json' })).toBe(expectedUri);
  });

  test.each(['', '..', '../content/en.json'])('rejects the file name "%s"', async (name) => {
    await expect(files.deleteFile({ directory: 'exports', name })).rejects.toThrow('location.name');
  });
});

describe('text files', () => {
  test('reads back the last of two overlapping writes', async () => {
    await Promise.all([files.writeText(EXPORT, 'first'), files.writeText(EXPORT, 'Übung 🌊')]);
    await expect(files.readText(EXPORT)).resolves.toBe('Übung 🌊');
  });

  test('writes a leading U+FEFF as the three byte-order mark bytes', async () => {
    await files.writeText(EXPORT, '\uFEFFa');
    expect(disk.files.get('/cache/exports/diary.csv')?.toString('hex')).toBe('efbbbf61');
  });

  test('keeps only the previous file when a write fails', async () => {
    await files.writeText(EXPORT, 'previous');
    disk.isFull = true;
    await expect(files.writeText(EXPORT, 'next')).rejects.toThrow('No space');
    expect([...disk.files.values()].map(String)).toEqual(['previous']);
  });

  test('reads a missing file as null', async () => {
    await expect(files.readText(EXPORT)).resolves.toBeNull();
  });

  test('lists a missing directory as empty', async () => {
    await expect(files.listFileNames('content')).resolves.toEqual([]);
  });
});

describe('downloads', () => {
  test('lists a download only once it is complete', async () => {
    const download = mockPendingDownload();
    const result = files.downloadFile(AUDIO_URL, MEDITATION);
    await expect(files.listFileNames('meditations')).resolves.toEqual([]);
    download.complete();
    await result;
    await expect(files.listFileNames('meditations')).resolves.toEqual(['breath.m4a']);
  });

  test('leaves no file after an abort', async () => {
    mockPendingDownload();
    const controller = new AbortController();
    const result = files.downloadFile(AUDIO_URL, MEDITATION, { signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toThrow('aborted');
    expect(listFilePaths()).toEqual([]);
  });

  test.each([
    [200, 0.25],
    [-1, null],
  ])('reports 50 of %d bytes as %s', (totalBytes, expectedFraction) => {
    const download = mockPendingDownload();
    const onProgress = jest.fn();
    void files.downloadFile(AUDIO_URL, MEDITATION, { onProgress });
    download.reportProgress({ bytesWritten: 50, totalBytes });
    expect(onProgress).toHaveBeenCalledWith(expectedFraction);
  });
});

describe('deleting', () => {
  test('deleteFile is idempotent', async () => {
    await files.writeText(EXPORT, 'text');
    await files.deleteFile(EXPORT);
    await files.deleteFile(EXPORT);
    expect(listFilePaths()).toEqual([]);
  });

  test('deleteTemporaryFiles removes exports, picker and printer copies and partial files only', async () => {
    seedAllFiles();
    await files.deleteTemporaryFiles();
    expect(listFilePaths()).toEqual(PERSISTENT_PATHS);
  });

  test('deleteTemporaryFiles keeps a download in progress', async () => {
    const download = mockPendingDownload();
    const result = files.downloadFile(AUDIO_URL, MEDITATION);
    await files.deleteTemporaryFiles();
    download.complete();
    await result;
    expect(listFilePaths()).toEqual(['/documents/meditations/breath.m4a']);
  });

  test('deleteAllFiles removes every file', async () => {
    seedAllFiles();
    await files.deleteAllFiles();
    expect(listFilePaths()).toEqual([]);
  });

  test('deleteAllFiles continues past a directory that it cannot delete, then rejects', async () => {
    seedAllFiles();
    disk.undeletablePaths.add('/cache/community');
    await expect(files.deleteAllFiles()).rejects.toThrow('Unable to delete');
    expect(listFilePaths()).toEqual(['/cache/community/forum.json']);
  });
});
