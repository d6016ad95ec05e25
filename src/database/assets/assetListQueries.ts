import type { SqlValue } from '../../device/sqlite';
import type { AssetFilter } from '../../domain/assetFilter';
import type { Asset } from '../../domain/entities';
import { createMatchKey, createSearchTerms } from '../../domain/textKeys';
import type { Reader } from '../database';
import { createPage, type Page, type PageRange, type PageRow } from '../paging';

export interface AssetListItem extends Pick<Asset, 'id' | 'code' | 'name' | 'status' | 'roomId'> {
  roomName: string | null;
  evidenceCount: number;
}

export interface AdjacentAssetIds {
  previousId: string | null;
  nextId: string | null;
}

function createCondition(filter: AssetFilter): { condition: string; parameters: SqlValue[] } {
  const criteria: [sql: string, parameter: SqlValue][] = [['buildingId = ?', filter.buildingId]];
  if (filter.status !== undefined) {
    criteria.push(['status = ?', filter.status]);
  }
  if (filter.roomId !== undefined) {
    criteria.push(['roomId IS ?', filter.roomId]);
  }
  if (filter.type !== undefined) {
    criteria.push(['typeKey = ?', createMatchKey(filter.type)]);
  }
  for (const term of createSearchTerms(filter.searchText ?? '')) {
    criteria.push(['instr(searchKey, ?) > 0', term]);
  }
  return {
    condition: criteria.map(([sql]) => sql).join(' AND '),
    parameters: criteria.map(([, parameter]) => parameter),
  };
}

/** Sorted naturally by code. */
export async function getAssetPage(
  reader: Reader,
  filter: AssetFilter,
  { offset, limit }: PageRange,
): Promise<Page<AssetListItem>> {
  const { condition, parameters } = createCondition(filter);
  const rows = await reader.getAll<PageRow<AssetListItem>>(
    `SELECT id, code, name, status, roomId,
      (SELECT name FROM rooms WHERE rooms.id = assets.roomId) AS roomName,
      (SELECT count(*) FROM evidenceLinks WHERE assetId = assets.id) AS evidenceCount,
      (SELECT count(*) FROM assets WHERE ${condition}) AS totalCount
    FROM assets WHERE ${condition} ORDER BY sortKey LIMIT ? OFFSET ?`,
    [...parameters, ...parameters, limit, offset],
  );
  return createPage(rows);
}

export async function listAssetIds(reader: Reader, filter: AssetFilter): Promise<string[]> {
  const { condition, parameters } = createCondition(filter);
  const rows = await reader.getAll<{ id: string }>(
    `SELECT id FROM assets WHERE ${condition}`,
    parameters,
  );
  return rows.map((row) => row.id);
}

/** Returns the ids before and after assetId under filter, even if assetId no longer matches it. */
export async function getAdjacentAssetIds(
  reader: Reader,
  filter: AssetFilter,
  assetId: string,
): Promise<AdjacentAssetIds> {
  const { condition, parameters } = createCondition(filter);
  const selectAdjacentId = (operator: '<' | '>', direction: 'ASC' | 'DESC') => `(
    SELECT id FROM assets
    WHERE ${condition} AND sortKey ${operator} (SELECT sortKey FROM assets WHERE id = ?)
    ORDER BY sortKey ${direction} LIMIT 1)`;
  const [row] = await reader.getAll<AdjacentAssetIds>(
    `SELECT ${selectAdjacentId('<', 'DESC')} AS previousId, ${selectAdjacentId('>', 'ASC')} AS nextId`,
    [...parameters, assetId, ...parameters, assetId],
  );
  return row ?? { previousId: null, nextId: null };
}

/** Returns the building's values of field, most frequent first, in one spelling each. */
export async function listDistinctValues(
  reader: Reader,
  buildingId: string,
  field: 'type' | 'brand',
): Promise<string[]> {
  const rows = await reader.getAll<{ text: string }>(
    `SELECT ${field} AS text FROM assets WHERE buildingId = ? AND ${field} IS NOT NULL
    GROUP BY ${field} ORDER BY count(*) DESC, ${field}`,
    [buildingId],
  );
  const valuesByKey = new Map<string, string>();
  for (const { text } of rows) {
    const key = createMatchKey(text);
    valuesByKey.set(key, valuesByKey.get(key) ?? text);
  }
  return [...valuesByKey.values()];
}

export async function listCodesWithPrefix(
  reader: Reader,
  buildingId: string,
  prefix: string,
): Promise<string[]> {
  const rows = await reader.getAll<{ codeKey: string }>(
    'SELECT codeKey FROM assets WHERE buildingId = ? AND instr(codeKey, ?) = 1',
    [buildingId, createMatchKey(prefix)],
  );
  return rows.map((row) => row.codeKey);
}
