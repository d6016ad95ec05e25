import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import {
  type CentralDirectoryLocation,
  MAX_UINT16,
  MAX_UINT32,
  RECORD_SIZES,
  SIGNATURES,
  STORED_METHOD,
  ZIP64_EXTRA_ID,
  type ZipEntry,
} from './zipFormat';

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
/** Info-ZIP converts the paths of an MS-DOS host from its code page, despite the UTF-8 flag. */
const UNIX_HOST = 3 << 8;
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 2 ** 16;
const UTF8_FLAG = 1 << 11;
const DOS_EPOCH_YEAR = 1980;

type RecordField = [byteCount: 2 | 4 | 8, value: number];

/** Returns the fields in little-endian order, followed by the trailers. */
function encodeRecord(fields: RecordField[], ...trailers: Uint8Array[]): Uint8Array {
  const bytes: number[] = [];
  for (const [byteCount, value] of fields) {
    for (let byteIndex = 0; byteIndex < byteCount; byteIndex++) {
      bytes.push(Math.floor(value / 256 ** byteIndex) % 256);
    }
  }
  return Uint8Array.from(bytes.concat(...trailers.map((trailer) => Array.from(trailer))));
}

function createDosTimeFields(date: Date): RecordField[] {
  const yearOffset = Math.max(0, date.getFullYear() - DOS_EPOCH_YEAR);
  return [
    [2, (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)],
    [2, (yearOffset << 9) | ((date.getMonth() + 1) << 5) | date.getDate()],
  ];
}

function requiresZip64(entry: ZipEntry): boolean {
  return entry.headerOffset >= MAX_UINT32;
}

/** Returns the run of fields that the local and the central header have in common. */
function createEntryFields(
  entry: ZipEntry,
  modifiedAt: Date,
  pathBytes: Uint8Array,
): RecordField[] {
  if (entry.byteCount >= MAX_UINT32) {
    throw new RangeError(`byteCount ${entry.byteCount} of entry ${entry.path} is 4 GiB or more`);
  }
  return [
    [2, requiresZip64(entry) ? ZIP64_VERSION : BASE_VERSION],
    [2, UTF8_FLAG],
    [2, STORED_METHOD],
    ...createDosTimeFields(modifiedAt),
    [4, entry.checksum],
    [4, entry.byteCount], // compressed size
    [4, entry.byteCount],
    [2, pathBytes.length],
  ];
}

export function encodeLocalHeader(entry: ZipEntry, modifiedAt: Date): Uint8Array {
  const pathBytes = utf8fromStringLoose(entry.path);
  return encodeRecord(
    [
      [4, SIGNATURES.localHeader],
      ...createEntryFields(entry, modifiedAt, pathBytes),
      [2, 0], // extra field length
    ],
    pathBytes,
  );
}

export function encodeCentralHeader(entry: ZipEntry, modifiedAt: Date): Uint8Array {
  const pathBytes = utf8fromStringLoose(entry.path);
  const zip64Fields: RecordField[] = [
    [2, ZIP64_EXTRA_ID],
    [2, 8], // data length
    [8, entry.headerOffset],
  ];
  const extraBytes = encodeRecord(requiresZip64(entry) ? zip64Fields : []);
  return encodeRecord(
    [
      [4, SIGNATURES.centralHeader],
      [2, UNIX_HOST | ZIP64_VERSION],
      ...createEntryFields(entry, modifiedAt, pathBytes),
      [2, extraBytes.length],
      [2, 0], // comment length
      [2, 0], // disk number
      [2, 0], // internal attributes
      [4, REGULAR_FILE_ATTRIBUTES],
      [4, Math.min(entry.headerOffset, MAX_UINT32)],
    ],
    pathBytes,
    extraBytes,
  );
}

function createZip64EndFields(directory: CentralDirectoryLocation): RecordField[] {
  return [
    [4, SIGNATURES.zip64EndRecord],
    [8, RECORD_SIZES.zip64EndRecord - 12], // length after this field
    [2, UNIX_HOST | ZIP64_VERSION],
    [2, ZIP64_VERSION],
    [4, 0], // disk number
    [4, 0], // disk of the central directory
    [8, directory.entryCount], // on this disk
    [8, directory.entryCount],
    [8, directory.byteCount],
    [8, directory.offset],

    [4, SIGNATURES.zip64Locator],
    [4, 0], // disk of the ZIP64 end record
    [8, directory.offset + directory.byteCount],
    [4, 1], // disk count
  ];
}

/** Returns the records after the central directory, with ZIP64 records when a field overflows. */
export function encodeEndRecords(directory: CentralDirectoryLocation): Uint8Array {
  const { offset, byteCount, entryCount } = directory;
  const isZip64 = entryCount >= MAX_UINT16 || offset + byteCount >= MAX_UINT32;
  return encodeRecord([
    ...(isZip64 ? createZip64EndFields(directory) : []),
    [4, SIGNATURES.endRecord],
    [2, 0], // disk number
    [2, 0], // disk of the central directory
    [2, Math.min(entryCount, MAX_UINT16)], // on this disk
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, Math.min(byteCount, MAX_UINT32)],
    [4, Math.min(offset, MAX_UINT32)],
    [2, 0], // comment length
  ]);
}
