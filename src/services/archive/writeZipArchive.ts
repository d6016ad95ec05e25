import type { FileReadHandle, FileWriteHandle } from '../../device/fileStore';
import { updateCrc32 } from '../../domain/archive/crc32';
import {
  encodeCentralHeader,
  encodeEndRecords,
  encodeLocalHeader,
} from '../../domain/archive/encodeZipRecords';
import type { ZipEntry } from '../../domain/archive/zipFormat';
import { createProgressTracker, type ProgressTracker, type TaskOptions } from '../progressTracker';
import type { StorageContext } from '../serviceContext';
import { assertFreeSpace, sumByteCounts } from './assertFreeSpace';
import { readChunks, readFromFile, writeToFile } from './fileStreams';

/**
 * A local header precedes its data and holds its checksum; the alternative, a data descriptor, is
 * refused for stored entries by Java's streaming reader. A file up to this size, such as any photo,
 * stays in memory until its header is written. A larger one is read a second time.
 */
const MAX_BUFFERED_BYTE_COUNT = 4 * 1024 * 1024;

/** A file to store under path. */
export interface ArchiveSource {
  path: string;
  uri: string;
  byteCount: number;
}

function createZipWriter(output: FileWriteHandle, modifiedAt: Date, tracker: ProgressTracker) {
  const entries: ZipEntry[] = [];
  let offset = 0;

  async function appendBytes(bytes: Uint8Array): Promise<void> {
    await output.write(bytes);
    offset += bytes.length;
    await tracker.addProgress();
  }

  async function addEntry({ path, byteCount }: ArchiveSource, input: FileReadHandle) {
    const range = { offset: 0, byteCount };
    const isBuffered = byteCount <= MAX_BUFFERED_BYTE_COUNT;
    const bufferedChunks: Uint8Array[] = [];
    let checksum = 0;
    await readChunks(input, range, (chunk) => {
      checksum = updateCrc32(checksum, chunk);
      if (isBuffered) {
        bufferedChunks.push(chunk);
      }
      return tracker.addProgress(chunk.length);
    });

    const entry = { path, byteCount, checksum, headerOffset: offset };
    entries.push(entry);
    await appendBytes(encodeLocalHeader(entry, modifiedAt));
    if (isBuffered) {
      for (const chunk of bufferedChunks) {
        await appendBytes(chunk);
      }
    } else {
      await readChunks(input, range, appendBytes);
    }
  }

  async function writeCentralDirectory() {
    const directoryOffset = offset;
    for (const entry of entries) {
      await appendBytes(encodeCentralHeader(entry, modifiedAt));
    }
    await appendBytes(
      encodeEndRecords({
        offset: directoryOffset,
        byteCount: offset - directoryOffset,
        entryCount: entries.length,
      }),
    );
  }

  return { addEntry, writeCentralDirectory };
}

/** Streams sources into an uncompressed ZIP file. After a rejection the caller deletes archiveUri. */
export async function writeZipArchive(
  { files, getNow }: Pick<StorageContext, 'files' | 'getNow'>,
  archiveUri: string,
  sources: ArchiveSource[],
  options: TaskOptions = {},
): Promise<void> {
  const totalByteCount = sumByteCounts(sources);
  await assertFreeSpace(files, totalByteCount);

  await writeToFile(files, archiveUri, async (output) => {
    const tracker = createProgressTracker(options, totalByteCount);
    const writer = createZipWriter(output, getNow(), tracker);
    for (const source of sources) {
      await readFromFile(files, source.uri, (input) => writer.addEntry(source, input));
    }
    await writer.writeCentralDirectory();
  });
}
