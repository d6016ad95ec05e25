import type { FileStore } from '../../src/device/fileStore';

interface StoredFile {
  bytes: Uint8Array;
  modifiedAt: Date;
}

function encodePath(relativePath: string) {
  return relativePath.split('/').map(encodeURIComponent).join('/');
}

export function createMemoryFileStore(getNow = () => new Date()) {
  const filesByUri = new Map<string, StoredFile>();

  const listUris = (directoryUri = 'file://') =>
    [...filesByUri.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`)).sort();

  function getBytes(uri: string) {
    const file = filesByUri.get(uri);
    if (file === undefined) {
      throw new Error(`File ${uri} does not exist`);
    }
    return file.bytes;
  }

  function setContent(uri: string, content: Uint8Array | string) {
    filesByUri.set(uri, { bytes: new Uint8Array(Buffer.from(content)), modifiedAt: getNow() });
  }

  const fileStore: FileStore = {
    getDocumentUri: (relativePath) => `file:///documents/${encodePath(relativePath)}`,
    getCacheUri: (relativePath) => `file:///cache/${encodePath(relativePath)}`,
    getFileInfo: async (uri) => {
      const file = filesByUri.get(uri);
      return file ? { byteCount: file.bytes.length, modifiedAt: file.modifiedAt } : null;
    },
    listFileNames: async (directoryUri) =>
      listUris(directoryUri)
        .map((uri) => uri.slice(directoryUri.length + 1))
        .filter((path) => !path.includes('/'))
        .map(decodeURIComponent),
    getDirectoryByteCount: async (directoryUri) =>
      listUris(directoryUri).reduce((total, uri) => total + getBytes(uri).length, 0),
    getFreeByteCount: async () => 64e9,
    readBytes: async (uri) => getBytes(uri).slice(),
    readBase64: async (uri) => Buffer.from(getBytes(uri)).toString('base64'),
    writeFile: async (uri, content) => setContent(uri, content),
    openForReading: async (uri) => {
      const bytes = getBytes(uri);
      return {
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
    openForWriting: async (uri) => {
      setContent(uri, '');
      return {
        write: async (bytes) => setContent(uri, Buffer.concat([getBytes(uri), bytes])),
        close: async () => {},
      };
    },
    moveFile: async (sourceUri, destinationUri) => {
      setContent(destinationUri, getBytes(sourceUri));
      filesByUri.delete(sourceUri);
    },
    deleteFile: async (uri) => void filesByUri.delete(uri),
    deleteDirectory: async (directoryUri) =>
      listUris(directoryUri).forEach((uri) => filesByUri.delete(uri)),
  };

  /** listUris returns every file below directoryUri, or every file in the store. */
  return { ...fileStore, listUris };
}
