import type { DownloadOptions, FileLocation, FileStorage } from '@leeward/core';
import { type Directory, File } from 'expo-file-system';

import { createId } from './createId';
import {
  DIRECTORY_NAMES,
  type DirectoryName,
  ensureDirectory,
  resolveDirectory,
  resolveFile,
} from './filePaths';

const PARTIAL_FILE_SUFFIX = '.partial';
/** Everything in these directories is a copy of diary data. */
const TEMPORARY_DIRECTORY_NAMES: DirectoryName[] = ['exports', 'DocumentPicker', 'Print'];

/** Names of the partial files being written, which `deleteTemporaryFiles` must leave alone. */
const activePartialFileNames = new Set<string>();

/** Most expo-file-system calls are synchronous; this turns their exceptions into rejections. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function listFiles(name: DirectoryName): File[] {
  const directory = resolveDirectory(name);
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

function isPartialFile(file: File): boolean {
  return file.name.endsWith(PARTIAL_FILE_SUFFIX);
}

/** Neither `File.write` nor an Android download is atomic, so both fill a sibling file that is then renamed. */
async function writeThroughPartialFile(
  location: FileLocation,
  writeContent: (partialFile: File) => unknown,
): Promise<void> {
  const destination = resolveFile(location);
  const partialFileName = createId() + PARTIAL_FILE_SUFFIX;
  const partialFile = new File(ensureDirectory(location.directory), partialFileName);
  activePartialFileNames.add(partialFileName);
  try {
    await writeContent(partialFile);
    // Synchronous, so that overlapping writes to one location are applied in call order.
    partialFile.moveSync(destination, { overwrite: true });
  } catch (error) {
    deleteIfPresent(partialFile);
    throw error;
  } finally {
    activePartialFileNames.delete(partialFileName);
  }
}

function downloadFile(url: string, location: FileLocation, options: DownloadOptions = {}): Promise<void> {
  // A cancelled DownloadTask can leave its promise pending on Android; downloadFileAsync rejects.
  return writeThroughPartialFile(location, (partialFile) =>
    File.downloadFileAsync(url, partialFile, {
      idempotent: true,
      signal: options.signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        options.onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : null),
    }),
  );
}

function deleteDirectory(name: DirectoryName): void {
  deleteIfPresent(resolveDirectory(name));
}

function deleteTemporaryFilesIn(name: DirectoryName): void {
  if (TEMPORARY_DIRECTORY_NAMES.includes(name)) {
    deleteDirectory(name);
    return;
  }
  for (const file of listFiles(name)) {
    if (isPartialFile(file) && !activePartialFileNames.has(file.name)) file.delete();
  }
}

/** Rejects with the first error, after `operation` has been attempted on every directory. */
async function applyToAllDirectories(operation: (name: DirectoryName) => void): Promise<void> {
  await Promise.all(DIRECTORY_NAMES.map((name) => runAsPromise(() => operation(name))));
}

export function createFileStorage(): FileStorage {
  return {
    getUri: (location) => resolveFile(location).uri,
    listFileNames: (directory) =>
      runAsPromise(() =>
        listFiles(directory)
          .filter((file) => !isPartialFile(file))
          .map((file) => file.name),
      ),
    async readText(location) {
      const file = resolveFile(location);
      return file.exists ? file.text() : null;
    },
    // Encoded here because the native string conversion on iOS may drop a leading U+FEFF.
    writeText: (location, text) =>
      writeThroughPartialFile(location, (partialFile) => partialFile.write(new TextEncoder().encode(text))),
    downloadFile,
    deleteFile: (location) => runAsPromise(() => deleteIfPresent(resolveFile(location))),
    deleteTemporaryFiles: () => applyToAllDirectories(deleteTemporaryFilesIn),
    deleteAllFiles: () => applyToAllDirectories(deleteDirectory),
  };
}
