import { deleteDraftRow } from '../../database/evidence/draftRepository';
import type { StorageContext } from '../serviceContext';
import { deleteMediaFiles } from './deleteMediaFiles';

/** Does nothing when the draft has become evidence, which then owns the files. */
export async function discardDraft(
  { database, files }: StorageContext,
  draftId: string,
): Promise<void> {
  const draft = await database.write((transaction) => deleteDraftRow(transaction, draftId));
  if (draft !== undefined) {
    await deleteMediaFiles(files, [draft]);
  }
}
