import type { Asset, ExtraColumn, ProtectedField } from '../../domain/entities';
import { calculateNextDueDate } from '../../domain/maintenance';
import { createMatchKey, createSearchKey, createSortKey } from '../../domain/textKeys';

const EDITABLE_COLUMNS = [
  'roomId',
  'code',
  'name',
  'type',
  'brand',
  'model',
  'serialNumber',
  'installYear',
  'maintenanceIntervalMonths',
  'lastMaintenanceDate',
  'condition',
  'notes',
  'extra',
  'manualFields',
  'updatedAt',
] as const;

const DERIVED_COLUMNS = ['codeKey', 'sortKey', 'searchKey', 'typeKey', 'nextDueDate'] as const;

export const ASSET_COLUMNS = [
  'id',
  'buildingId',
  'status',
  'statusConfirmedAt',
  'source',
  'createdAt',
  ...EDITABLE_COLUMNS,
] as const;

export type AssetRow = Omit<Asset, 'extra' | 'manualFields'> & {
  extra: string;
  manualFields: string;
};

function createAssetRow(asset: Asset) {
  const { code, name, type, brand, model, serialNumber } = asset;
  // A spread followed by new keys gives every row a hidden class of its own in V8.
  return Object.assign({}, asset, {
    extra: JSON.stringify(asset.extra),
    manualFields: JSON.stringify(asset.manualFields),
    codeKey: createMatchKey(code),
    sortKey: createSortKey(code),
    searchKey: createSearchKey([code, name, type, brand, model, serialNumber].join(' ')),
    typeKey: type === null ? null : createMatchKey(type),
    nextDueDate: calculateNextDueDate(asset.lastMaintenanceDate, asset.maintenanceIntervalMonths),
  });
}

export function parseAssetRow(row: AssetRow): Asset {
  return {
    ...row,
    extra: JSON.parse(row.extra) as ExtraColumn[],
    manualFields: JSON.parse(row.manualFields) as ProtectedField[],
  };
}

export const ASSET_INSERT_MAPPING = {
  tableName: 'assets',
  columns: [...ASSET_COLUMNS, ...DERIVED_COLUMNS] as const,
  createRow: createAssetRow,
};

/** Omits the status columns, so that saving details can never change a status. */
export const ASSET_DETAILS_MAPPING = {
  tableName: 'assets',
  columns: ['id', ...EDITABLE_COLUMNS, ...DERIVED_COLUMNS] as const,
  createRow: createAssetRow,
};
