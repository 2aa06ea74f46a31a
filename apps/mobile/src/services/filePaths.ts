import type { FileDirectory, FileLocation } from '@leeward/core';
import { Directory, File, Paths } from 'expo-file-system';

/** expo-document-picker and expo-print choose these names for their copies in the cache. */
type ModuleDirectory = 'DocumentPicker' | 'Print';

export type DirectoryName = FileDirectory | ModuleDirectory;

const PARENT_DIRECTORIES: Record<DirectoryName, 'cache' | 'document'> = {
  community: 'cache',
  content: 'document',
  DocumentPicker: 'cache',
  exports: 'cache',
  meditations: 'document',
  Print: 'cache',
};

export const DIRECTORY_NAMES = Object.keys(PARENT_DIRECTORIES) as DirectoryName[];

export function resolveDirectory(name: DirectoryName): Directory {
  return new Directory(Paths[PARENT_DIRECTORIES[name]], name);
}

export function ensureDirectory(name: DirectoryName): Directory {
  const directory = resolveDirectory(name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function resolveFile({ directory, name }: FileLocation): File {
  if (['', '.', '..'].includes(name) || /[/\\]/.test(name)) {
    throw new Error(`location.name must be a file name without path separators. Received: "${name}".`);
  }
  return new File(resolveDirectory(directory), name);
}
