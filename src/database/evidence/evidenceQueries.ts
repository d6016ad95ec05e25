import type { SqlValue } from '../../device/sqlite';
import type { Evidence } from '../../domain/entities';
import { requireRecord } from '../../domain/errors';
import type { LinkedAsset } from '../../domain/evidenceDetails';
import type { EvidenceFilter } from '../../domain/evidenceFilter';
import type { Reader } from '../database';
import { createPage, type Page, type PageRange, type PageRow } from '../paging';
import { EVIDENCE_COLUMNS } from './evidenceTable';

export type EvidenceMedia = Pick<Evidence, 'id' | 'kind' | 'filePath' | 'thumbPath'>;

export interface EvidenceWithLinks extends Evidence {
  roomName: string;
  /** Sorted naturally by code. */
  assets: LinkedAsset[];
}

const NEWEST_FIRST = 'ORDER BY capturedAt DESC, rowid DESC';

function createCondition(filter: EvidenceFilter): { condition: string; parameters: SqlValue[] } {
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];
  if (filter.assetId !== undefined) {
    conditions.push('id IN (SELECT evidenceId FROM evidenceLinks WHERE assetId = ?)');
    parameters.push(filter.assetId);
  }
  if (filter.roomId !== undefined) {
    conditions.push('roomId = ?');
    parameters.push(filter.roomId);
  }
  // An asset or a room already implies the building, and has a narrower index.
  if (conditions.length === 0) {
    conditions.push('roomId IN (SELECT id FROM rooms WHERE buildingId = ?)');
    parameters.push(filter.buildingId);
  }
  if (filter.isUnlinkedOnly) {
    conditions.push('NOT EXISTS (SELECT 1 FROM evidenceLinks WHERE evidenceId = evidence.id)');
  }
  return { condition: conditions.join(' AND '), parameters };
}

/** Newest first. */
export async function getEvidencePage(
  reader: Reader,
  filter: EvidenceFilter,
  { offset, limit }: PageRange,
): Promise<Page<Evidence>> {
  const { condition, parameters } = createCondition(filter);
  const rows = await reader.getAll<PageRow<Evidence>>(
    `SELECT ${EVIDENCE_COLUMNS.join(', ')},
      (SELECT count(*) FROM evidence WHERE ${condition}) AS totalCount
    FROM evidence WHERE ${condition} ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [...parameters, ...parameters, limit, offset],
  );
  return createPage(rows);
}

/** Returns every match, in the order of getEvidencePage. */
export function listEvidenceMedia(
  reader: Reader,
  filter: EvidenceFilter,
): Promise<EvidenceMedia[]> {
  const { condition, parameters } = createCondition(filter);
  return reader.getAll(
    `SELECT id, kind, filePath, thumbPath FROM evidence WHERE ${condition} ${NEWEST_FIRST}`,
    parameters,
  );
}

export async function getEvidenceWithLinks(
  reader: Reader,
  evidenceId: string,
): Promise<EvidenceWithLinks> {
  const [evidence] = await reader.getAll<Omit<EvidenceWithLinks, 'assets'>>(
    `SELECT ${EVIDENCE_COLUMNS.join(', ')},
      (SELECT name FROM rooms WHERE rooms.id = evidence.roomId) AS roomName
    FROM evidence WHERE id = ?`,
    [evidenceId],
  );
  const assets = await reader.getAll<LinkedAsset>(
    `SELECT id, code, name FROM assets
    WHERE id IN (SELECT assetId FROM evidenceLinks WHERE evidenceId = ?) ORDER BY sortKey`,
    [evidenceId],
  );
  return { ...requireRecord(evidence, 'Evidence', evidenceId), assets };
}

/** Returns the asset code, room name or building name, whichever is the filter's narrowest. */
export async function getFilterScopeName(reader: Reader, filter: EvidenceFilter): Promise<string> {
  const [row] = await reader.getAll<{ name: string }>(
    `SELECT coalesce(
      (SELECT code FROM assets WHERE id = ?), (SELECT name FROM rooms WHERE id = ?), name) AS name
    FROM buildings WHERE id = ?`,
    [filter.assetId ?? null, filter.roomId ?? null, filter.buildingId],
  );
  return requireRecord(row, 'Building', filter.buildingId).name;
}
