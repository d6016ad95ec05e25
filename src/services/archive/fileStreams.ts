import type { FileReadHandle, FileStore, FileWriteHandle } from '../../device/fileStore';
import { assertIntact } from '../../domain/archive/archiveErrors';

const CHUNK_BYTE_COUNT = 512 * 1024;

/** Runs task on the opened handle, and closes the handle whatever the outcome. */
async function runAndClose<Handle extends { close(): Promise<void> }, Result>(
  handle: Handle,
  task: (handle: Handle) => Promise<Result>,
): Promise<Result> {
  try {
    return await task(handle);
  } finally {
    await handle.close();
  }
}

export async function readFromFile<Result>(
  files: FileStore,
  uri: string,
  task: (handle: FileReadHandle) => Promise<Result>,
): Promise<Result> {
  return runAndClose(await files.openForReading(uri), task);
}

export async function writeToFile(
  files: FileStore,
  uri: string,
  task: (handle: FileWriteHandle) => Promise<void>,
): Promise<void> {
  return runAndClose(await files.openForWriting(uri), task);
}

/** Passes the range to onChunk in order. Throws `corrupt` when the file ends inside the range. */
export async function readChunks(
  handle: FileReadHandle,
  { offset, byteCount }: { offset: number; byteCount: number },
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const endOffset = offset + byteCount;
  for (let chunkOffset = offset; chunkOffset < endOffset; chunkOffset += CHUNK_BYTE_COUNT) {
    const length = Math.min(CHUNK_BYTE_COUNT, endOffset - chunkOffset);
    const chunk = await handle.read(chunkOffset, length);
    assertIntact(chunk.length === length, `The file ends before offset ${endOffset}`);
    await onChunk(chunk);
  }
}
