import type { SqlValue } from '../../device/sqlite';
import type { Asset, ProtectedField } from '../../domain/entities';
import { requireRecord } from '../../domain/errors';
import { createMatchKey } from '../../domain/textKeys';
import { type BatchListener, insertRows, updateRows } from '../bulkWrite';
import type { Reader, Transaction } from '../database';
import { JSON_LIST } from '../sqlFragments';
import {
  ASSET_COLUMNS,
  ASSET_DETAILS_MAPPING,
  ASSET_INSERT_MAPPING,
  type AssetRow,
  parseAssetRow,
} from './assetTable';

const ROWS_PER_PAGE = 1000;
const STATUS_COLUMNS = ['id', 'status', 'statusConfirmedAt', 'updatedAt'] as const;
const ROOM_ASSIGNMENT_COLUMNS = ['id', 'roomId', 'manualFields', 'updatedAt'] as const;

export type AssetStatusRecord = Pick<Asset, (typeof STATUS_COLUMNS)[number]>;
export type AssetRoomRecord = Pick<Asset, (typeof ROOM_ASSIGNMENT_COLUMNS)[number]>;

async function selectAssets(reader: Reader, clauses: string, parameters: SqlValue[]) {
  const sql = `SELECT ${ASSET_COLUMNS.join(', ')} FROM assets ${clauses}`;
  return (await reader.getAll<AssetRow>(sql, parameters)).map(parseAssetRow);
}

export async function getAsset(reader: Reader, assetId: string): Promise<Asset> {
  const [asset] = await selectAssets(reader, 'WHERE id = ?', [assetId]);
  return requireRecord(asset, 'Asset', assetId);
}

export async function findAssetByCode(
  reader: Reader,
  buildingId: string,
  code: string,
): Promise<Asset | null> {
  const [asset] = await selectAssets(reader, 'WHERE buildingId = ? AND codeKey = ?', [
    buildingId,
    createMatchKey(code),
  ]);
  return asset ?? null;
}

/**
 * Returns every asset of the building, sorted naturally by code. Each page is a separate native
 * call, so that converting the rows never blocks the JavaScript thread for long.
 */
export async function listAssets(reader: Reader, buildingId: string): Promise<Asset[]> {
  const clauses = 'WHERE buildingId = ? ORDER BY sortKey LIMIT ? OFFSET ?';
  const assets: Asset[] = [];
  let page: Asset[];
  do {
    page = await selectAssets(reader, clauses, [buildingId, ROWS_PER_PAGE, assets.length]);
    assets.push(...page);
  } while (page.length === ROWS_PER_PAGE);
  return assets;
}

export function listAssetStatuses(
  reader: Reader,
  assetIds: string[],
): Promise<AssetStatusRecord[]> {
  return reader.getAll(`SELECT ${STATUS_COLUMNS.join(', ')} FROM assets WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(assetIds),
  ]);
}

/** Selects the assets whose column is one of ids. */
export async function listAssetRooms(
  reader: Reader,
  column: 'id' | 'roomId',
  ids: string[],
): Promise<AssetRoomRecord[]> {
  const rows = await reader.getAll<Pick<AssetRow, keyof AssetRoomRecord>>(
    `SELECT ${ROOM_ASSIGNMENT_COLUMNS.join(', ')} FROM assets WHERE ${column} IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => ({
    ...row,
    manualFields: JSON.parse(row.manualFields) as ProtectedField[],
  }));
}

export function insertAssets(
  transaction: Transaction,
  assets: Asset[],
  onBatchWritten?: BatchListener,
): Promise<void> {
  return insertRows(transaction, ASSET_INSERT_MAPPING, assets, onBatchWritten);
}

/** Writes everything but the status, which only updateAssetStatuses changes. */
export function updateAssetDetails(
  transaction: Transaction,
  assets: Asset[],
  onBatchWritten?: BatchListener,
): Promise<void> {
  return updateRows(transaction, ASSET_DETAILS_MAPPING, assets, onBatchWritten);
}

export function updateAssetStatuses(
  transaction: Transaction,
  records: AssetStatusRecord[],
): Promise<void> {
  const createRow = (record: AssetStatusRecord) => record;
  return updateRows(
    transaction,
    { tableName: 'assets', columns: STATUS_COLUMNS, createRow },
    records,
  );
}

export function updateAssetRooms(
  transaction: Transaction,
  records: AssetRoomRecord[],
): Promise<void> {
  const createRow = (record: AssetRoomRecord) => ({
    ...record,
    manualFields: JSON.stringify(record.manualFields),
  });
  return updateRows(
    transaction,
    { tableName: 'assets', columns: ROOM_ASSIGNMENT_COLUMNS, createRow },
    records,
  );
}

/** Removes the asset's evidence links and keeps the evidence. */
export function deleteAssetRow(transaction: Transaction, assetId: string): Promise<void> {
  return transaction.run('DELETE FROM assets WHERE id = ?', [assetId]);
}
