import { checkFileInfo, type ImportRefusal } from '../../domain/csv/refusals';
import { CSV_MIME_TYPE } from '../../domain/csv/writeCsv';
import type { ServiceContext } from '../serviceContext';

export type ImportFile =
  { name: string; bytes: Uint8Array } | { name: string; refusal: ImportRefusal };

/** Reads the file unless its name or size already refuses it. */
export async function loadImportFile(
  name: string,
  byteCount: number,
  readBytes: () => Promise<Uint8Array>,
): Promise<ImportFile> {
  const refusal = checkFileInfo(name, byteCount);
  return refusal === null ? { name, bytes: await readBytes() } : { name, refusal };
}

/** Returns null when the user cancels. The picker's temporary copy is always deleted. */
export async function pickImportFile({
  documents,
  files,
}: Pick<ServiceContext, 'documents' | 'files'>): Promise<ImportFile | null> {
  const pickedFile = await documents.pickFile(CSV_MIME_TYPE);
  if (pickedFile === null) {
    return null;
  }
  try {
    const info = await files.getFileInfo(pickedFile.uri);
    if (info === null) {
      throw new Error(`The picked file ${pickedFile.uri} does not exist`);
    }
    return await loadImportFile(pickedFile.name, info.byteCount, () =>
      files.readBytes(pickedFile.uri),
    );
  } finally {
    // A copy that stays behind is no reason to fail the import; the next launch removes it.
    await files.deleteFile(pickedFile.uri).catch(() => undefined);
  }
}
