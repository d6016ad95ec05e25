import {
  type Asset,
  type AssetDetails,
  PROTECTED_FIELDS,
  type ProtectedField,
  type Timestamp,
} from './entities';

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
    manualFields: [],
    createdAt: now,
    updatedAt: now,
  };
}

export function addManualFields(
  manualFields: ProtectedField[],
  addedFields: ProtectedField[],
): ProtectedField[] {
  return [...new Set([...manualFields, ...addedFields])];
}

/** Applies the user's edit and records the fields that it changes as manual. */
export function applyManualEdit(asset: Asset, details: AssetDetails, now: Timestamp): Asset {
  const changedFields = PROTECTED_FIELDS.filter((field) => details[field] !== asset[field]);
  return {
    ...asset,
    ...details,
    manualFields: addManualFields(asset.manualFields, changedFields),
    updatedAt: now,
  };
}

export function getAssetDetails(asset: Asset): AssetDetails {
  const fieldNames = Object.keys(EMPTY_ASSET_DETAILS) as (keyof AssetDetails)[];
  const entries = fieldNames.map((fieldName) => [fieldName, asset[fieldName]]);
  return Object.fromEntries(entries) as AssetDetails;
}
