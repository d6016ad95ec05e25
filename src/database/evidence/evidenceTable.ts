import type { Evidence, EvidenceLink } from '../../domain/entities';
import { insertRows } from '../bulkWrite';
import type { Transaction } from '../database';

export const EVIDENCE_COLUMNS = [
  'id',
  'roomId',
  'kind',
  'filePath',
  'thumbPath',
  'durationSec',
  'category',
  'caption',
  'capturedAt',
] as const;

const EVIDENCE_MAPPING = {
  tableName: 'evidence',
  columns: EVIDENCE_COLUMNS,
  createRow: (evidence: Evidence) => evidence,
};

const EVIDENCE_LINK_MAPPING = {
  tableName: 'evidenceLinks',
  columns: ['evidenceId', 'assetId'] as const,
  createRow: (link: EvidenceLink) => link,
};

export function insertEvidence(transaction: Transaction, evidenceList: Evidence[]): Promise<void> {
  return insertRows(transaction, EVIDENCE_MAPPING, evidenceList);
}

export function insertEvidenceLinks(
  transaction: Transaction,
  links: EvidenceLink[],
): Promise<void> {
  return insertRows(transaction, EVIDENCE_LINK_MAPPING, links);
}
