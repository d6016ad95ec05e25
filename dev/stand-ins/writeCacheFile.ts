import type { FileStore } from '../../src/device/fileStore';

/** Writes content under a random name, as the Expo libraries do, and returns its URI. */
export async function writeCacheFile(
  files: FileStore,
  directoryName: string,
  extension: string,
  content: Uint8Array | string,
): Promise<string> {
  const uri = files.getCacheUri(`${directoryName}/${crypto.randomUUID()}.${extension}`);
  await files.writeFile(uri, content);
  return uri;
}
