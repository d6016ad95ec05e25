/** A calendar date without a time zone, as `yyyy-MM-dd`. */
export type PlainDate = string;

/** An instant in ISO 8601 UTC, as `Date.toISOString` returns it. */
export type Timestamp = string;

export const CONFIRMED_STATUSES = ['found', 'not_found', 'not_applicable'] as const;
export const ASSET_STATUSES = ['open', ...CONFIRMED_STATUSES] as const;
export const CONDITIONS = [1, 2, 3, 4, 5] as const;
export const ASSET_SOURCES = ['import', 'manual'] as const;
export const EVIDENCE_KINDS = ['photo', 'video'] as const;
export const EVIDENCE_CATEGORIES = [
  'nameplate',
  'overview',
  'defect',
  'location',
  'other',
] as const;
export const IMPORT_MODES = ['add_only', 'upsert'] as const;

export type ConfirmedStatus = (typeof CONFIRMED_STATUSES)[number];
export type AssetStatus = (typeof ASSET_STATUSES)[number];
export type Condition = (typeof CONDITIONS)[number];
type AssetSource = (typeof ASSET_SOURCES)[number];
export type EvidenceKind = (typeof EVIDENCE_KINDS)[number];
export type EvidenceCategory = (typeof EVIDENCE_CATEGORIES)[number];
export type ImportMode = (typeof IMPORT_MODES)[number];

export interface ProjectDetails {
  name: string;
  client: string | null;
  reference: string | null;
  notes: string | null;
}

export interface Project extends ProjectDetails {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface BuildingDetails {
  name: string;
  address: string | null;
  yearBuilt: number | null;
  floors: number | null;
  notes: string | null;
}

export interface Building extends BuildingDetails {
  id: string;
  projectId: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface RoomDetails {
  name: string;
  floor: string | null;
}

export interface Room extends RoomDetails {
  id: string;
  buildingId: string;
  /** Creation order within the building. Lists sort by floor and name instead. */
  sortOrder: number;
}

/** The fields of an asset that the form edits and an import supplies. */
export interface AssetDetails {
  code: string;
  name: string;
  type: string | null;
  brand: string | null;
  model: string | null;
  serialNumber: string | null;
  roomId: string | null;
  installYear: number | null;
  maintenanceIntervalMonths: number | null;
  lastMaintenanceDate: PlainDate | null;
  condition: Condition | null;
  notes: string | null;
}

export interface StatusConfirmation {
  status: AssetStatus;
  /** Null exactly when status is `open`. */
  statusConfirmedAt: Timestamp | null;
}

/**
 * The fields that an import does not overwrite without asking once the user has set them. The code
 * identifies the asset, and the list is the authority on its name.
 */
export const PROTECTED_FIELDS = [
  'type',
  'brand',
  'model',
  'serialNumber',
  'roomId',
  'installYear',
  'maintenanceIntervalMonths',
  'lastMaintenanceDate',
  'condition',
  'notes',
] as const satisfies readonly (keyof AssetDetails)[];

export type ProtectedField = (typeof PROTECTED_FIELDS)[number];

/** An unmapped CSV column. */
export type ExtraColumn = [header: string, value: string];

export interface Asset extends AssetDetails, StatusConfirmation {
  id: string;
  buildingId: string;
  source: AssetSource;
  extra: ExtraColumn[];
  /** The fields whose current value the user set by hand. */
  manualFields: ProtectedField[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** Paths are relative to the documents directory, whose absolute path can change. */
export interface MediaPaths {
  filePath: string;
  thumbPath: string;
}

interface Capture extends MediaPaths {
  id: string;
  roomId: string;
  kind: EvidenceKind;
  durationSec: number | null;
  capturedAt: Timestamp;
}

export interface Evidence extends Capture {
  category: EvidenceCategory;
  caption: string | null;
}

/** A kept capture whose evidence sheet has not been saved. It becomes evidence with the same id. */
export interface EvidenceDraft extends Capture {
  /** The asset from which the camera was opened. */
  assetId: string | null;
}

export interface EvidenceLink {
  evidenceId: string;
  assetId: string;
}

export interface ImportRun {
  id: string;
  buildingId: string;
  fileName: string;
  mode: ImportMode;
  added: number;
  updated: number;
  skipped: number;
  at: Timestamp;
  /** The file's headers, in column order. */
  headers: string[];
  /** The field mapped to each of `headers`, or null for an unmapped column. */
  mappedFields: (string | null)[];
}
