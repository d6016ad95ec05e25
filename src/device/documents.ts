export interface PickedFile {
  name: string;
  /** A temporary copy in the FileStore, which the caller deletes. */
  uri: string;
}

export interface OutgoingFile {
  /** Includes the extension, and equals the last segment of uri. */
  name: string;
  uri: string;
  mimeType: string;
}

export interface DocumentAdapter {
  /** Prefers mimeType but allows any file. Returns null when the user cancels. */
  pickFile(mimeType: string): Promise<PickedFile | null>;
  /** Opens the share sheet. Cancelling it resolves like sharing. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Copies the file to a directory that the user picks. Returns false when the user cancels. */
  saveFileToDirectory(file: OutgoingFile): Promise<boolean>;
  /** Prints html on A4 pages and returns the URI of a PDF file in the cache directory. */
  printToPdf(html: string): Promise<string>;
}
