import type { Asset, AssetDetails, Timestamp } from './entities';

export const EMPTY_ASSET_DETAILS: AssetDetails = {
  code: '',
  name: '',
  type: null,
  brand: null,
  model: null,
  serialNumber: null,
  roomId: null,
  installYear: null,
  maintenanceIntervalMonths: null,
  lastMaintenanceDate: null,
  condition: null,
  notes: null,
};

/** Returns an open asset without details. */
export function createEmptyAsset(
  { id, buildingId, source }: Pick<Asset, 'id' | 'buildingId' | 'source'>,
  now: Timestamp,
): Asset {
  return {
    ...EMPTY_ASSET_DETAILS,
    id,
    buildingId,
    source,
    status: 'open',
    statusConfirmedAt: null,
    extra: [],
    hasManualNotes: false,
    hasManualCondition: false,
    hasManualRoom: false,
    createdAt: now,
    updatedAt: now,
  };
}

/** Applies the user's edit and flags the notes, condition or room that it changes. */
export function applyManualEdit(asset: Asset, edit: Partial<AssetDetails>, now: Timestamp): Asset {
  const editedAsset = { ...asset, ...edit };
  return {
    ...editedAsset,
    hasManualNotes: asset.hasManualNotes || editedAsset.notes !== asset.notes,
    hasManualCondition: asset.hasManualCondition || editedAsset.condition !== asset.condition,
    hasManualRoom: asset.hasManualRoom || editedAsset.roomId !== asset.roomId,
    updatedAt: now,
  };
}

export function getAssetDetails(asset: Asset): AssetDetails {
  const fieldNames = Object.keys(EMPTY_ASSET_DETAILS) as (keyof AssetDetails)[];
  const entries = fieldNames.map((fieldName) => [fieldName, asset[fieldName]]);
  return Object.fromEntries(entries) as AssetDetails;
}
