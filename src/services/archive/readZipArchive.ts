import type { FileReadHandle } from '../../device/fileStore';
import { assertIntact } from '../../domain/archive/archiveErrors';
import { updateCrc32 } from '../../domain/archive/crc32';
import {
  END_RECORDS_SIZE,
  parseCentralHeader,
  parseEndRecords,
  parseLocalHeader,
} from '../../domain/archive/parseZipRecords';
import { RECORD_SIZES, type ZipEntry } from '../../domain/archive/zipFormat';
import { createProgressTracker, type TaskOptions } from '../progressTracker';
import { readChunks } from './fileStreams';

/** Bounds what a corrupt length field can make the app allocate. */
const MAX_IN_MEMORY_BYTE_COUNT = 128 * 1024 * 1024;

/** Tells whether the file starts with an entry named asciiPath, also when the rest is missing. */
export async function hasFirstEntry(archive: FileReadHandle, asciiPath: string): Promise<boolean> {
  const bytes = await archive.read(0, RECORD_SIZES.localHeader + asciiPath.length + 1);
  return parseLocalHeader(bytes)?.path === asciiPath;
}

/** Returns the entries of the central directory by path. */
export async function readZipEntries(
  archive: FileReadHandle,
  archiveByteCount: number,
  options: TaskOptions = {},
): Promise<Map<string, ZipEntry>> {
  const tailOffset = Math.max(0, archiveByteCount - END_RECORDS_SIZE);
  const { offset, byteCount, entryCount } = parseEndRecords(
    await archive.read(tailOffset, END_RECORDS_SIZE),
  );
  assertIntact(
    offset + byteCount <= archiveByteCount && byteCount <= MAX_IN_MEMORY_BYTE_COUNT,
    `The central directory at offset ${offset} has invalid byteCount ${byteCount}`,
  );

  const tracker = createProgressTracker(options, entryCount);
  const entries = new Map<string, ZipEntry>();
  let remainingBytes = await archive.read(offset, byteCount);
  while (entries.size < entryCount) {
    const { entry, byteCount: headerByteCount } = parseCentralHeader(remainingBytes);
    assertIntact(!entries.has(entry.path), `Entry ${entry.path} is repeated`);
    assertIntact(
      entry.headerOffset + entry.byteCount <= offset,
      `Entry ${entry.path} overlaps the central directory`,
    );
    entries.set(entry.path, entry);
    remainingBytes = remainingBytes.subarray(headerByteCount);
    await tracker.addProgress(1);
  }
  return entries;
}

/** Passes the entry's data to onChunk, and then throws `corrupt` if its checksum differs. */
export async function streamZipEntry(
  archive: FileReadHandle,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const header = parseLocalHeader(await archive.read(entry.headerOffset, RECORD_SIZES.localHeader));
  assertIntact(header !== null, `Entry ${entry.path} has no local header`);

  const range = { offset: entry.headerOffset + header.byteCount, byteCount: entry.byteCount };
  let checksum = 0;
  await readChunks(archive, range, (chunk) => {
    checksum = updateCrc32(checksum, chunk);
    return onChunk(chunk);
  });
  assertIntact(checksum === entry.checksum, `Entry ${entry.path} fails its CRC-32 check`);
}

export async function readZipEntry(
  archive: FileReadHandle,
  entry: ZipEntry,
  { signal }: TaskOptions = {},
): Promise<Uint8Array> {
  assertIntact(
    entry.byteCount <= MAX_IN_MEMORY_BYTE_COUNT,
    `byteCount ${entry.byteCount} of entry ${entry.path} exceeds ${MAX_IN_MEMORY_BYTE_COUNT}`,
  );
  const tracker = createProgressTracker({ signal }, entry.byteCount);
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  await streamZipEntry(archive, entry, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
    return tracker.addProgress(chunk.length);
  });
  return bytes;
}
