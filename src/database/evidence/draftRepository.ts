import type { EvidenceDraft } from '../../domain/entities';
import { insertRows } from '../bulkWrite';
import type { Reader, Transaction } from '../database';

const DRAFT_MAPPING = {
  tableName: 'evidenceDrafts',
  columns: [
    'id',
    'roomId',
    'assetId',
    'kind',
    'filePath',
    'thumbPath',
    'durationSec',
    'capturedAt',
  ] as const,
  createRow: (draft: EvidenceDraft) => draft,
};

export function insertDraft(transaction: Transaction, draft: EvidenceDraft): Promise<void> {
  return insertRows(transaction, DRAFT_MAPPING, [draft]);
}

export async function findDraft(reader: Reader, draftId: string): Promise<EvidenceDraft | null> {
  const [draft] = await reader.getAll<EvidenceDraft>('SELECT * FROM evidenceDrafts WHERE id = ?', [
    draftId,
  ]);
  return draft ?? null;
}

export async function findOldestDraft(
  reader: Reader,
): Promise<(EvidenceDraft & { roomName: string }) | null> {
  const [draft] = await reader.getAll<EvidenceDraft & { roomName: string }>(
    `SELECT evidenceDrafts.*, rooms.name AS roomName
    FROM evidenceDrafts JOIN rooms ON rooms.id = roomId ORDER BY capturedAt LIMIT 1`,
  );
  return draft ?? null;
}

/** Returns the deleted draft, or undefined when there was none. */
export async function deleteDraftRow(
  transaction: Transaction,
  draftId: string,
): Promise<EvidenceDraft | undefined> {
  const [draft] = await transaction.getAll<EvidenceDraft>(
    'DELETE FROM evidenceDrafts WHERE id = ? RETURNING *',
    [draftId],
  );
  return draft;
}
