import type { OutgoingFile } from '../../device/documents';
import { CSV_MIME_TYPE } from '../../domain/csv/writeCsv';
import { EXPORT_DIRECTORY } from '../../domain/storagePaths';
import type { ServiceContext } from '../serviceContext';

export interface CsvFile {
  fileName: string;
  text: string;
}

/** Writes the file into the export directory. A failed write leaves no partial file. */
export async function writeCsvFile(
  { files }: Pick<ServiceContext, 'files'>,
  { fileName, text }: CsvFile,
): Promise<OutgoingFile> {
  const uri = files.getCacheUri(`${EXPORT_DIRECTORY}/${fileName}`);
  try {
    await files.writeFile(uri, text);
  } catch (error) {
    // The write error is the one to report; the next launch empties the export directory.
    await files.deleteFile(uri).catch(() => undefined);
    throw error;
  }
  return { name: fileName, uri, mimeType: CSV_MIME_TYPE };
}
