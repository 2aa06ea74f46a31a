import { posix } from 'node:path';

const URI_PREFIX = 'file://';

function createInitialState() {
  return {
    directories: new Set(['/cache', '/documents']),
    files: new Map<string, Buffer>(),
    undeletablePaths: new Set<string>(),
    isFull: false,
  };
}

export const disk = createInitialState();

export function resetDisk() {
  Object.assign(disk, createInitialState());
}

/** Creates a file as another native module would, and returns its URI. */
export function seedFile(path: string, text = '') {
  disk.directories.add(posix.dirname(path));
  disk.files.set(path, Buffer.from(text));
  return URI_PREFIX + path;
}

export function listFilePaths() {
  return [...disk.files.keys()].sort();
}

abstract class Entry {
  path: string;

  constructor(...segments: (Entry | string)[]) {
    this.path = posix.join(
      ...segments.map((segment) =>
        typeof segment === 'string' ? segment.replace(URI_PREFIX, '') : segment.path,
      ),
    );
  }

  get uri() {
    return URI_PREFIX + this.path;
  }

  get name() {
    return posix.basename(this.path);
  }

  get exists() {
    return disk.files.has(this.path) || disk.directories.has(this.path);
  }

  delete() {
    this.assertExists();
    if (disk.undeletablePaths.has(this.path)) throw new Error(`Unable to delete ${this.path}.`);
    disk.directories.delete(this.path);
    for (const path of listFilePaths()) {
      if (path === this.path || posix.dirname(path) === this.path) disk.files.delete(path);
    }
  }

  assertExists() {
    if (!this.exists) throw new Error(`${this.path} does not exist.`);
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists.`);
    disk.directories.add(this.path);
  }

  list() {
    this.assertExists();
    return listFilePaths()
      .filter((path) => posix.dirname(path) === this.path)
      .map((path) => new File(path));
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get size() {
    return this.readBytes().length;
  }

  text() {
    return Promise.resolve(this.readBytes().toString());
  }

  /** Not atomic, and does not create the parent directory. A string loses its leading U+FEFF, as it may on iOS. */
  write(content: string | Uint8Array) {
    new Directory(posix.dirname(this.path)).assertExists();
    const bytes = Buffer.from(typeof content === 'string' ? content.replace(/^\uFEFF/, '') : content);
    disk.files.set(this.path, disk.isFull ? bytes.subarray(0, 1) : bytes);
    if (disk.isFull) throw new Error('No space left on device.');
  }

  moveSync(destination: File, { overwrite = false } = {}) {
    new Directory(posix.dirname(destination.path)).assertExists();
    if (destination.exists && !overwrite) throw new Error(`${destination.path} already exists.`);
    disk.files.set(destination.path, this.readBytes());
    disk.files.delete(this.path);
    this.path = destination.path;
  }

  async move(destination: File, options?: { overwrite: boolean }) {
    await new Promise((resolve) => setTimeout(resolve));
    this.moveSync(destination, options);
  }

  private readBytes() {
    const bytes = disk.files.get(this.path);
    if (bytes === undefined) throw new Error(`${this.path} does not exist.`);
    return bytes;
  }
}

export const Paths = { cache: new Directory('/cache'), document: new Directory('/documents') };
