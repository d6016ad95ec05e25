import { randomUUID } from 'node:crypto';

import type { OutgoingFile } from '../../src/device/documents';
import type { FileStore } from '../../src/device/fileStore';

export function createFakeDocuments(files: FileStore) {
  const pendingPicks: { name: string; content: Uint8Array | string }[] = [];
  const sharedFiles: (OutgoingFile & { bytes: Uint8Array })[] = [];
  const savedFiles: typeof sharedFiles = [];

  return {
    sharedFiles,
    savedFiles,
    /** Sets the file that the next pickFile returns. Without one, the user cancels. */
    queuePick: (name: string, content: Uint8Array | string) => pendingPicks.push({ name, content }),

    pickFile: jest.fn(async () => {
      const pick = pendingPicks.shift();
      if (pick === undefined) {
        return null;
      }
      const uri = files.getCacheUri(`DocumentPicker/${randomUUID()}`);
      await files.writeFile(uri, pick.content);
      return { name: pick.name, uri };
    }),
    shareFile: jest.fn(async (file: OutgoingFile) => {
      sharedFiles.push({ ...file, bytes: await files.readBytes(file.uri) });
    }),
    saveFileToDirectory: jest.fn(async (file: OutgoingFile) => {
      savedFiles.push({ ...file, bytes: await files.readBytes(file.uri) });
      return true;
    }),
    printToPdf: jest.fn(async (html: string) => {
      const uri = files.getCacheUri(`Print/${randomUUID()}.pdf`);
      await files.writeFile(uri, html);
      return uri;
    }),
  };
}
