import type { FileStore } from '../../src/device/fileStore';

// Files are Cache Storage entries, which dev/public/fileServiceWorker.js serves under their URI.

const ROOT_PATH = '/preview-files';
const BYTE_COUNT_HEADER = 'x-byte-count';
const MODIFIED_AT_HEADER = 'x-modified-at';

async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller !== null) {
    return;
  }
  await serviceWorker.register('/fileServiceWorker.js');
  const registration = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}

function createUri(rootName: string, relativePath: string): string {
  const encodedPath = relativePath.split('/').map(encodeURIComponent).join('/');
  return `${location.origin}${ROOT_PATH}/${rootName}/${encodedPath}`;
}

function getByteCount(entry: Request): number {
  return Number(entry.headers.get(BYTE_COUNT_HEADER));
}

export async function convertBlobToBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBlob(content: Uint8Array | string, type?: string): Blob {
  return new Blob([typeof content === 'string' ? content : content.slice()], { type });
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^data:[^,]*,?/, ''));
    reader.onerror = () => reject(new Error('FileReader failed', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

export async function createBrowserFileStore(getNow: () => Date): Promise<FileStore> {
  await startServiceWorker();
  const cache = await caches.open('walkdown-files');

  async function readBlob(uri: string): Promise<Blob> {
    const response = await cache.match(uri);
    if (response === undefined) {
      throw new Error(`File ${uri} does not exist`);
    }
    return response.blob();
  }

  // The metadata is on the request, so that one call to keys returns it for every file.
  function writeBlob(uri: string, blob: Blob): Promise<void> {
    const headers = {
      [BYTE_COUNT_HEADER]: String(blob.size),
      [MODIFIED_AT_HEADER]: getNow().toISOString(),
    };
    return cache.put(new Request(uri, { headers }), new Response(blob));
  }

  async function listEntries(directoryUri: string): Promise<Request[]> {
    return (await cache.keys()).filter((entry) => entry.url.startsWith(`${directoryUri}/`));
  }

  return {
    getDocumentUri: (relativePath) => createUri('documents', relativePath),
    getCacheUri: (relativePath) => createUri('cache', relativePath),
    async getFileInfo(uri) {
      const [entry] = await cache.keys(uri);
      if (entry === undefined) {
        return null;
      }
      const modifiedAt = new Date(String(entry.headers.get(MODIFIED_AT_HEADER)));
      return { byteCount: getByteCount(entry), modifiedAt };
    },
    listFileNames: async (directoryUri) =>
      (await listEntries(directoryUri))
        .map((entry) => entry.url.slice(directoryUri.length + 1))
        .filter((path) => !path.includes('/'))
        .map(decodeURIComponent),
    getDirectoryByteCount: async (directoryUri) =>
      (await listEntries(directoryUri)).reduce((total, entry) => total + getByteCount(entry), 0),
    async getFreeByteCount() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
    readBytes: async (uri) => convertBlobToBytes(await readBlob(uri)),
    readBase64: async (uri) => encodeBase64(await readBlob(uri)),
    writeFile: (uri, content) => writeBlob(uri, createBlob(content)),
    async openForReading(uri) {
      const blob = await readBlob(uri);
      return {
        read: (offset, length) => convertBlobToBytes(blob.slice(offset, offset + length)),
        close: () => Promise.resolve(),
      };
    },
    async openForWriting(uri) {
      const chunks: Blob[] = [];
      await writeBlob(uri, new Blob());
      return {
        write: (bytes) => Promise.resolve(void chunks.push(createBlob(bytes))),
        close: () => writeBlob(uri, new Blob(chunks)),
      };
    },
    async moveFile(sourceUri, destinationUri) {
      await writeBlob(destinationUri, await readBlob(sourceUri));
      await cache.delete(sourceUri);
    },
    deleteFile: async (uri) => void (await cache.delete(uri)),
    async deleteDirectory(directoryUri) {
      await Promise.all((await listEntries(directoryUri)).map((entry) => cache.delete(entry)));
    },
  };
}
