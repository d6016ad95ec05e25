import * as fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '../../src/device/fileStore';

/** Resolves to null when operation fails because its path is missing. */
async function ignoreMissingPath<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

/** Creates the parent directories of uri and returns its path. */
async function prepareDestination(uri: string): Promise<string> {
  const filePath = fileURLToPath(uri);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}

async function listFiles(directoryUri: string, { recursive }: { recursive: boolean }) {
  const entries = await ignoreMissingPath(
    fs.readdir(fileURLToPath(directoryUri), { withFileTypes: true, recursive }),
  );
  return (entries ?? []).filter((entry) => entry.isFile());
}

/** A FileStore for Node scripts, in `documents/` and `cache/` below rootDirectory. */
export function createDiskFileStore(rootDirectory: string): FileStore {
  const createUri = (...segments: string[]) =>
    pathToFileURL(path.join(rootDirectory, ...segments)).href;

  return {
    getDocumentUri: (relativePath) => createUri('documents', relativePath),
    getCacheUri: (relativePath) => createUri('cache', relativePath),
    async getFileInfo(uri) {
      const stats = await ignoreMissingPath(fs.stat(fileURLToPath(uri)));
      return stats?.isFile() ? { byteCount: stats.size, modifiedAt: stats.mtime } : null;
    },
    listFileNames: async (directoryUri) =>
      (await listFiles(directoryUri, { recursive: false })).map((entry) => entry.name),
    async getDirectoryByteCount(directoryUri) {
      let byteCount = 0;
      for (const entry of await listFiles(directoryUri, { recursive: true })) {
        byteCount += (await fs.stat(path.join(entry.parentPath, entry.name))).size;
      }
      return byteCount;
    },
    async getFreeByteCount() {
      const stats = await ignoreMissingPath(fs.statfs(rootDirectory));
      return stats === null ? null : stats.bavail * stats.bsize;
    },
    // Unlike a Buffer's, the slice method of a plain Uint8Array copies, as it does on a phone.
    readBytes: async (uri) => new Uint8Array(await fs.readFile(fileURLToPath(uri))),
    readBase64: (uri) => fs.readFile(fileURLToPath(uri), 'base64'),
    writeFile: async (uri, content) => fs.writeFile(await prepareDestination(uri), content),
    async openForReading(uri) {
      const handle = await fs.open(fileURLToPath(uri), 'r');
      return {
        async read(offset, length) {
          const { buffer, bytesRead } = await handle.read(
            new Uint8Array(length),
            0,
            length,
            offset,
          );
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openForWriting(uri) {
      const handle = await fs.open(await prepareDestination(uri), 'w');
      return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
    moveFile: async (sourceUri, destinationUri) =>
      fs.rename(fileURLToPath(sourceUri), await prepareDestination(destinationUri)),
    deleteFile: (uri) => fs.rm(fileURLToPath(uri), { force: true }),
    deleteDirectory: (directoryUri) =>
      fs.rm(fileURLToPath(directoryUri), { force: true, recursive: true }),
  };
}
