// The subset of expo-file-system that the app uses, backed by a temporary directory.
// Where the module's Swift and Kotlin sources differ, this follows the stricter one.
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, dirname, join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

/** Tests lower `capacityBytes` to simulate a full disk. */
export const disk = {root: null, capacityBytes: null};

export const mountEmptyDisk = () => {
  disk.root = fs.mkdtempSync(join(tmpdir(), 'cidou-disk-'));
  disk.capacityBytes = 2e9;
};

export const unmountDisk = () => fs.rmSync(disk.root, {recursive: true});

export const listDiskFiles = () =>
  fs
    .readdirSync(disk.root, {recursive: true})
    .map(name => join(disk.root, name))
    .filter(path => fs.statSync(path).isFile());

const getFreeBytes = () =>
  listDiskFiles().reduce(
    (freeBytes, path) => freeBytes - fs.statSync(path).size,
    disk.capacityBytes,
  );

export const FileMode = {ReadOnly: 'r', ReadWrite: 'rw'};

// On iOS, opening a missing file fails in every mode.
const FLAGS_BY_MODE = {r: 'r', rw: 'r+'};

class FileHandle {
  offset = 0;

  constructor(path, mode) {
    this.descriptor = fs.openSync(path, FLAGS_BY_MODE[mode]);
  }

  readBytes(length) {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.slice(0, count);
  }

  /** On a full disk, writes the bytes that fit and then throws. */
  writeBytes(bytes) {
    const maxFileSize = fs.fstatSync(this.descriptor).size + getFreeBytes();
    const count = Math.max(
      0,
      Math.min(bytes.length, maxFileSize - this.offset),
    );
    this.offset += fs.writeSync(this.descriptor, bytes, 0, count, this.offset);
    if (count < bytes.length) {
      throw new Error(`Disk full: wrote ${count} of ${bytes.length} bytes.`);
    }
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

class FileSystemPath {
  /** `parent` is a Directory, a file URI or a path. */
  constructor(parent, ...names) {
    const location = parent.path ?? parent;
    const isUri = location.startsWith('file:');
    this.path = join(isUri ? fileURLToPath(location) : location, ...names);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  /** Throws if the path does not exist. */
  delete() {
    fs.rmSync(this.path, {recursive: true});
  }
}

export class File extends FileSystemPath {
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }

  /** Throws if the file exists. */
  create({intermediates = false} = {}) {
    if (intermediates) {
      fs.mkdirSync(dirname(this.path), {recursive: true});
    }
    fs.writeFileSync(this.path, '', {flag: 'wx'});
  }

  write(contents) {
    fs.writeFileSync(this.path, contents);
  }

  open(mode) {
    return new FileHandle(this.path, mode);
  }
}

export class Directory extends FileSystemPath {
  get uri() {
    return `${super.uri}/`;
  }

  /** Throws if the directory does not exist. */
  list() {
    return fs
      .readdirSync(this.path, {withFileTypes: true})
      .map(entry =>
        entry.isDirectory()
          ? new Directory(this, entry.name)
          : new File(this, entry.name),
      );
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.root, 'Documents');
  },
  get cache() {
    return new Directory(disk.root, 'Caches');
  },
  get availableDiskSpace() {
    return getFreeBytes();
  },
};
