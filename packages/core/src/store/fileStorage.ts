/**
 * `exports` and `community` are in the system's cache directory, which is never backed up.
 * `content` and `meditations` hold nothing personal and must not be evicted, so they are in its document directory.
 */
export type FileDirectory = 'exports' | 'community' | 'content' | 'meditations';

export interface FileLocation {
  directory: FileDirectory;
  /** A file name without path separators. */
  name: string;
}

export interface DownloadOptions {
  /** `fraction` is null when the server sends no content length. */
  onProgress?: (fraction: number | null) => void;
  signal?: AbortSignal;
}

export interface FileStorage {
  /** The URI can change between launches on iOS, so persist the location instead. */
  getUri: (location: FileLocation) => string;
  /** Lists complete files only. */
  listFileNames: (directory: FileDirectory) => Promise<string[]>;
  /** Resolves with null when the file does not exist. */
  readText: (location: FileLocation) => Promise<string | null>;
  /** Writes UTF-8. An interrupted write never leaves a partial file at `location`. */
  writeText: (location: FileLocation, text: string) => Promise<void>;
  /** Rejects on failure or abort, and leaves no partial file. */
  downloadFile: (url: string, location: FileLocation, options?: DownloadOptions) => Promise<void>;
  deleteFile: (location: FileLocation) => Promise<void>;
  /** Deletes earlier exports and the temporary files of interrupted work. Called at launch. */
  deleteTemporaryFiles: () => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}
