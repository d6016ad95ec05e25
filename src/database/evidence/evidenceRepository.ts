import type { Evidence, MediaPaths } from '../../domain/entities';
import type { Transaction } from '../database';
import { JSON_LIST } from '../sqlFragments';
import { insertEvidenceLinks } from './evidenceTable';

export function updateEvidenceRow(
  transaction: Transaction,
  { id, category, caption }: Pick<Evidence, 'id' | 'category' | 'caption'>,
): Promise<void> {
  return transaction.run('UPDATE evidence SET category = ?, caption = ? WHERE id = ?', [
    category,
    caption,
    id,
  ]);
}

/** Deletes the evidence with its links, and returns the media files to delete after commit. */
export function deleteEvidenceRow(
  transaction: Transaction,
  evidenceId: string,
): Promise<MediaPaths[]> {
  return transaction.getAll('DELETE FROM evidence WHERE id = ? RETURNING filePath, thumbPath', [
    evidenceId,
  ]);
}

export async function replaceEvidenceLinks(
  transaction: Transaction,
  evidenceId: string,
  assetIds: string[],
): Promise<void> {
  await transaction.run('DELETE FROM evidenceLinks WHERE evidenceId = ?', [evidenceId]);
  await insertEvidenceLinks(
    transaction,
    assetIds.map((assetId) => ({ evidenceId, assetId })),
  );
}

/** Skips links that exist, and evidence that has been deleted. */
export function insertAssetLinks(
  transaction: Transaction,
  assetId: string,
  evidenceIds: string[],
): Promise<void> {
  return transaction.run(
    `INSERT OR IGNORE INTO evidenceLinks (evidenceId, assetId)
    SELECT id, ? FROM evidence WHERE id IN ${JSON_LIST}`,
    [assetId, JSON.stringify(evidenceIds)],
  );
}

export function deleteAssetLinks(
  transaction: Transaction,
  assetId: string,
  evidenceIds: string[],
): Promise<void> {
  return transaction.run(
    `DELETE FROM evidenceLinks WHERE assetId = ? AND evidenceId IN ${JSON_LIST}`,
    [assetId, JSON.stringify(evidenceIds)],
  );
}
