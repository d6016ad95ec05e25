import type { DocumentAdapter, OutgoingFile } from '../../src/device/documents';
import type { FileStore } from '../../src/device/fileStore';
import { convertBlobToBytes, createBlob } from './browserFileStore';
import { writeCacheFile } from './writeCacheFile';

const OBJECT_URL_LIFETIME_MS = 60_000;

function showFileChooser(): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

/**
 * Sharing and saving are downloads. A page cannot create a PDF, so printToPdf stores the HTML, which
 * downloads as `<name>.pdf.html` for the browser's own print dialog.
 */
export function createBrowserDocuments(files: FileStore): DocumentAdapter {
  async function downloadFile({ name, uri, mimeType }: OutgoingFile): Promise<void> {
    const isPrintedHtml = mimeType === 'application/pdf';
    const blob = createBlob(await files.readBytes(uri), isPrintedHtml ? 'text/html' : mimeType);
    const href = URL.createObjectURL(blob);
    const download = isPrintedHtml ? `${name}.html` : name;
    Object.assign(document.createElement('a'), { href, download }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
  }

  return {
    async pickFile() {
      const file = await showFileChooser();
      if (file === null) {
        return null;
      }
      const bytes = await convertBlobToBytes(file);
      return { name: file.name, uri: await writeCacheFile(files, 'DocumentPicker', 'tmp', bytes) };
    },
    shareFile: downloadFile,
    saveFileToDirectory: (file) => downloadFile(file).then(() => true),
    printToPdf: (html) => writeCacheFile(files, 'Print', 'pdf', html),
  };
}
