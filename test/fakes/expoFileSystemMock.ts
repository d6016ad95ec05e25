// A model of expo-file-system's native behaviour, including the calls that throw. Install it with:
//   jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystemMock'));
// likewise for 'expo-file-system/legacy', and call resetFileSystemMock before each test.

import path from 'node:path/posix';

import { Platform } from 'react-native';

type PathPart = string | { uri: string };

const ROOT_URIS = ['file:///documents', 'file:///cache'];
const bytesByUri = new Map<string, Buffer>();
const directoryUris = new Set<string>();

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const fileSystemMockState = {
  /** A write that would make a file larger stores this many bytes and throws. */
  maxFileByteCount: Infinity,
  openHandleCount: 0,
};

export function resetFileSystemMock() {
  bytesByUri.clear();
  directoryUris.clear();
  ROOT_URIS.forEach((uri) => directoryUris.add(uri));
  Object.assign(fileSystemMockState, { maxFileByteCount: Infinity, openHandleCount: 0 });
}

function joinPath(...parts: PathPart[]) {
  const [baseUri = '', ...relativePaths] = parts.map((part) =>
    typeof part === 'string' ? part : part.uri,
  );
  const segments = relativePaths.flatMap((relativePath) => relativePath.split('/'));
  return [baseUri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}

function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function readContent(uri: string) {
  const bytes = bytesByUri.get(uri);
  if (bytes === undefined) {
    throw new Error(`File ${uri} does not exist`);
  }
  return bytes;
}

function writeContent(uri: string, bytes: Buffer) {
  if (!directoryUris.has(getParentUri(uri))) {
    throw new Error(`The parent directory of ${uri} does not exist`);
  }
  bytesByUri.set(uri, bytes.subarray(0, fileSystemMockState.maxFileByteCount));
  if (bytes.length > fileSystemMockState.maxFileByteCount) {
    throw new Error('No space left on device');
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();
  readonly uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinPath(...parts);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  get size() {
    return this.list().reduce((total: number, entry): number => total + entry.size, 0);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists) {
      if (!idempotent) {
        throw new Error(`Directory ${this.uri} already exists`);
      }
      return;
    }
    const parentUri = getParentUri(this.uri);
    if (intermediates && !parentUri.endsWith('/')) {
      new Directory(parentUri).create({ intermediates, idempotent: true });
    }
    directoryUris.add(this.uri);
  }

  /** An Android document provider renames on a collision; iOS throws. */
  createFile(name: string) {
    let file = new File(this, name);
    if (file.exists && Platform.OS === 'android') {
      file = new File(this, `${path.parse(name).name} (1)${path.extname(name)}`);
    }
    file.create();
    return file;
  }

  list(): (Directory | File)[] {
    if (!this.exists) {
      throw new Error(`Directory ${this.uri} does not exist`);
    }
    const isChild = (uri: string) => getParentUri(uri) === this.uri;
    return [
      ...[...directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...[...bytesByUri.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }

  delete() {
    this.list().forEach((entry) => entry.delete());
    directoryUris.delete(this.uri);
  }
}

export class File {
  uri: string;
  readonly lastModified = Date.now();

  constructor(...parts: PathPart[]) {
    this.uri = joinPath(...parts);
  }

  get exists() {
    return bytesByUri.has(this.uri);
  }

  get name() {
    return decodeURIComponent(path.basename(this.uri));
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  get size() {
    return readContent(this.uri).length;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) {
      throw new Error(`File ${this.uri} already exists`);
    }
    if (intermediates) {
      this.parentDirectory.create({ intermediates, idempotent: true });
    }
    writeContent(this.uri, Buffer.alloc(0));
  }

  async bytes() {
    return new Uint8Array(readContent(this.uri));
  }

  async base64() {
    return readContent(this.uri).toString('base64');
  }

  write(content: string | Uint8Array, { append = false } = {}) {
    const existingChunks = append ? [readContent(this.uri)] : [];
    writeContent(this.uri, Buffer.concat([...existingChunks, Buffer.from(content)]));
  }

  open() {
    const { uri } = this;
    readContent(uri);
    fileSystemMockState.openHandleCount += 1;
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(readContent(uri).subarray(this.offset, this.offset + length));
        this.offset += bytes.length;
        return bytes;
      },
      writeBytes(bytes: Uint8Array) {
        const content = readContent(uri);
        const endOffset = this.offset + bytes.length;
        writeContent(
          uri,
          Buffer.concat([content.subarray(0, this.offset), bytes, content.subarray(endOffset)]),
        );
        this.offset = endOffset;
      },
      close: () => void (fileSystemMockState.openHandleCount -= 1),
    };
  }

  async copy(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) {
      throw new Error(`File ${destination.uri} already exists`);
    }
    writeContent(destination.uri, readContent(this.uri));
  }

  async move(destination: File, options = {}) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    readContent(this.uri);
    bytesByUri.delete(this.uri);
  }
}

export const Paths = {
  document: { uri: 'file:///documents/' },
  cache: { uri: 'file:///cache/' },
  availableDiskSpace: 64e9,
  join: joinPath,
  parse: path.parse,
};

/** From `expo-file-system/legacy`. */
export async function readDirectoryAsync(uri: string) {
  return new Directory(uri).list().map((entry) => decodeURIComponent(path.basename(entry.uri)));
}
