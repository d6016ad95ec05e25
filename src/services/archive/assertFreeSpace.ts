import type { FileStore } from '../../device/fileStore';
import { InsufficientSpaceError } from '../../domain/archive/archiveErrors';

/** Covers ZIP headers and the database's log, and keeps the phone usable afterwards. */
const RESERVED_BYTE_COUNT = 100 * 1024 * 1024;

export function sumByteCounts(items: readonly { byteCount: number }[]): number {
  return items.reduce((total, item) => total + item.byteCount, 0);
}

/** Throws InsufficientSpaceError when the phone reports too little space to write byteCount. */
export async function assertFreeSpace(files: FileStore, byteCount: number): Promise<void> {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount !== null && freeByteCount < requiredByteCount) {
    throw new InsufficientSpaceError(requiredByteCount, freeByteCount);
  }
}
