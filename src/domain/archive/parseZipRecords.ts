import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { ArchiveError, assertIntact } from './archiveErrors';
import {
  type CentralDirectoryLocation,
  MAX_UINT32,
  RECORD_SIZES,
  SIGNATURES,
  STORED_METHOD,
  ZIP64_EXTRA_ID,
  type ZipEntry,
} from './zipFormat';

/** The length of an archive's tail that parseEndRecords needs. */
export const END_RECORDS_SIZE =
  RECORD_SIZES.zip64EndRecord + RECORD_SIZES.zip64Locator + RECORD_SIZES.endRecord;

/** Reads a little-endian unsigned integer. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  assertIntact(offset + byteCount <= bytes.length, 'A ZIP record ends before its last field');
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

function hasRecord(bytes: Uint8Array, offset: number, name: keyof typeof SIGNATURES): boolean {
  return (
    offset >= 0 &&
    offset + RECORD_SIZES[name] <= bytes.length &&
    readInteger(bytes, offset, 4) === SIGNATURES[name]
  );
}

/** Returns null when bytes do not start with a local header. The path ends where bytes end. */
export function parseLocalHeader(bytes: Uint8Array): { path: string; byteCount: number } | null {
  if (!hasRecord(bytes, 0, 'localHeader')) {
    return null;
  }
  const pathEnd = RECORD_SIZES.localHeader + readInteger(bytes, 26, 2);
  return {
    path: utf8toStringLoose(bytes.subarray(RECORD_SIZES.localHeader, pathEnd)),
    byteCount: pathEnd + readInteger(bytes, 28, 2),
  };
}

/** Reads the records at fixed offsets from the end, because stored data can contain a signature. */
export function parseEndRecords(tail: Uint8Array): CentralDirectoryLocation {
  const endOffset = tail.length - RECORD_SIZES.endRecord;
  if (!hasRecord(tail, endOffset, 'endRecord')) {
    throw new ArchiveError('truncated', 'The archive does not end with a ZIP end record');
  }
  const locatorOffset = endOffset - RECORD_SIZES.zip64Locator;
  const zip64Offset = locatorOffset - RECORD_SIZES.zip64EndRecord;
  const isZip64 =
    hasRecord(tail, locatorOffset, 'zip64Locator') &&
    hasRecord(tail, zip64Offset, 'zip64EndRecord');
  return isZip64
    ? {
        entryCount: readInteger(tail, zip64Offset + 32, 8),
        byteCount: readInteger(tail, zip64Offset + 40, 8),
        offset: readInteger(tail, zip64Offset + 48, 8),
      }
    : {
        entryCount: readInteger(tail, endOffset + 10, 2),
        byteCount: readInteger(tail, endOffset + 12, 4),
        offset: readInteger(tail, endOffset + 16, 4),
      };
}

function parseZip64Offset(extraBytes: Uint8Array): number {
  assertIntact(readInteger(extraBytes, 0, 2) === ZIP64_EXTRA_ID, 'A ZIP64 extra field is missing');
  return readInteger(extraBytes, 4, 8);
}

/** Returns the entry whose central header starts bytes, and the length of that header. */
export function parseCentralHeader(bytes: Uint8Array): { entry: ZipEntry; byteCount: number } {
  assertIntact(hasRecord(bytes, 0, 'centralHeader'), 'A central header is missing');
  const pathEnd = RECORD_SIZES.centralHeader + readInteger(bytes, 28, 2);
  const extraEnd = pathEnd + readInteger(bytes, 30, 2);
  const path = utf8toStringLoose(bytes.subarray(RECORD_SIZES.centralHeader, pathEnd));
  assertIntact(readInteger(bytes, 10, 2) === STORED_METHOD, `Entry ${path} is compressed`);

  const shortOffset = readInteger(bytes, 42, 4);
  const headerOffset =
    shortOffset === MAX_UINT32 ? parseZip64Offset(bytes.subarray(pathEnd, extraEnd)) : shortOffset;
  return {
    entry: {
      path,
      checksum: readInteger(bytes, 16, 4),
      byteCount: readInteger(bytes, 24, 4),
      headerOffset,
    },
    byteCount: extraEnd + readInteger(bytes, 32, 2),
  };
}
