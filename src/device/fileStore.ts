export interface FileReadHandle {
  /** Returns fewer than length bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriteHandle {
  /** Appends bytes to the file. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private files, addressed by URI. An operation that creates a file also creates its
 * parent directories and replaces an existing file. Reading a missing file rejects; deleting a
 * missing file or directory does not.
 */
export interface FileStore {
  /** relativePath is unencoded, with `/` between its segments. */
  getDocumentUri(relativePath: string): string;
  /** relativePath is unencoded, with `/` between its segments. */
  getCacheUri(relativePath: string): string;

  /** Returns null when the file is missing. */
  getFileInfo(uri: string): Promise<{ byteCount: number; modifiedAt: Date } | null>;
  /** Returns the unencoded file names of a directory without subdirectories; none when it is missing. */
  listFileNames(directoryUri: string): Promise<string[]>;
  /** Includes subdirectories; 0 when the directory is missing. */
  getDirectoryByteCount(directoryUri: string): Promise<number>;
  /** Returns null when the phone does not report its free space. */
  getFreeByteCount(): Promise<number | null>;

  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Text is written as UTF-8. */
  writeFile(uri: string, content: Uint8Array | string): Promise<void>;
  openForReading(uri: string): Promise<FileReadHandle>;
  openForWriting(uri: string): Promise<FileWriteHandle>;

  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  deleteFile(uri: string): Promise<void>;
  deleteDirectory(directoryUri: string): Promise<void>;
}
