// The subset of the ZIP format (PKWARE APPNOTE.TXT) that the app writes and reads: one disk, stored
// entries, UTF-8 paths, no data descriptors and no comments.

export interface ZipEntry {
  path: string;
  byteCount: number;
  checksum: number;
  /** The offset of the entry's local header in the archive. */
  headerOffset: number;
}

export interface CentralDirectoryLocation {
  offset: number;
  byteCount: number;
  entryCount: number;
}

export const SIGNATURES = {
  localHeader: 0x04034b50,
  centralHeader: 0x02014b50,
  zip64EndRecord: 0x06064b50,
  zip64Locator: 0x07064b50,
  endRecord: 0x06054b50,
} as const;

/** In bytes, without the variable-length fields that follow a header. */
export const RECORD_SIZES = {
  localHeader: 30,
  centralHeader: 46,
  zip64EndRecord: 56,
  zip64Locator: 20,
  endRecord: 22,
} as const;

/** A field at its maximum means that a ZIP64 record holds the value. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

export const ZIP64_EXTRA_ID = 1;
export const STORED_METHOD = 0;
export const ZIP_MIME_TYPE = 'application/zip';
