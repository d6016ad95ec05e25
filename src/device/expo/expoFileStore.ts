import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore } from '../fileStore';

/** Turns a synchronous native call into a promise, so that its exception becomes a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

/** Creates the parent directories of uri and returns the file, which may not exist yet. */
function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

// Every call creates its own File: a move changes the URI of the object that it is called on.
export const expoFileStore: FileStore = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),

  getFileInfo: (uri) =>
    runAsPromise(() => {
      const file = new File(uri);
      return file.exists
        ? { byteCount: file.size, modifiedAt: new Date(file.lastModified ?? Date.now()) }
        : null;
    }),
  // Directory.list is synchronous and constructs a File per entry, which blocks for seconds on the
  // thousands of files in the media directory.
  listFileNames: async (directoryUri) =>
    new Directory(directoryUri).exists ? readDirectoryAsync(directoryUri) : [],
  getDirectoryByteCount: (directoryUri) =>
    runAsPromise(() => {
      const directory = new Directory(directoryUri);
      return directory.exists ? (directory.size ?? 0) : 0;
    }),
  // Despite its declared type, availableDiskSpace can be null on iOS.
  getFreeByteCount: () => runAsPromise(() => Paths.availableDiskSpace ?? null),

  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  writeFile: (uri, content) => runAsPromise(() => prepareDestination(uri).write(content)),
  openForReading: (uri) =>
    runAsPromise(() => {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return {
        read: (offset, length) =>
          runAsPromise(() => {
            handle.offset = offset;
            return handle.readBytes(length);
          }),
        close: () => runAsPromise(() => handle.close()),
      };
    }),
  openForWriting: (uri) =>
    runAsPromise(() => {
      const file = new File(uri);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: (bytes) => runAsPromise(() => handle.writeBytes(bytes)),
        close: () => runAsPromise(() => handle.close()),
      };
    }),

  moveFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true }),
  deleteFile: (uri) => runAsPromise(() => deleteIfPresent(new File(uri))),
  deleteDirectory: (directoryUri) =>
    runAsPromise(() => deleteIfPresent(new Directory(directoryUri))),
};
