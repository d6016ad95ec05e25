import type {
  Asset,
  AssetDetails,
  AssetStatus,
  ExtraColumn,
  ImportMode,
  ImportRun,
  Room,
  RoomDetails,
} from '../entities';

/** The stored state of a building that a plan is based on. */
export interface BuildingSnapshot {
  buildingId: string;
  /** Changes whenever an asset or a room of the building changes. */
  fingerprint: string;
  assets: Asset[];
  rooms: Room[];
  importRuns: ImportRun[];
}

export interface PlannedRoom extends RoomDetails {
  /** Null for a room that the import creates. Rows in the same room share one object. */
  id: string | null;
}

/** The non-blank, valid values of a row. */
export type RowValues = Pick<AssetDetails, 'code' | 'name'> &
  Partial<Omit<AssetDetails, 'roomId'> & { status: AssetStatus }>;

export type ValueField = keyof RowValues;

export type FieldChange =
  | { field: ValueField; oldValue: string | number | null; newValue: string | number }
  | { field: 'room'; oldValue: RoomDetails | null; newValue: PlannedRoom }
  | { field: 'extra'; header: string; oldValue: string | null; newValue: string | null };

/** A change that would overwrite a value set on site. It applies only when the user accepts it. */
export interface Conflict {
  id: string;
  change: FieldChange;
}

export interface PlannedAddition {
  rowNumber: number;
  values: RowValues;
  room: PlannedRoom | null;
  extra: ExtraColumn[];
}

/** A row whose code the building already has, in upsert mode. */
export interface PlannedMatch {
  rowNumber: number;
  asset: Asset;
  changes: FieldChange[];
  conflicts: Conflict[];
}

export type SkippedRow = { rowNumber: number } & (
  | { reason: 'shiftedCells' | 'missingCode' | 'missingName' | 'codeTooLong' | 'nameTooLong' }
  | { reason: 'existingCode'; code: string }
  | { reason: 'repeatedCode'; code: string; firstRowNumber: number }
);

/** The value is not imported into its field, and is kept as an extra. */
export type ValueRejection =
  | 'installYearInvalid'
  | 'intervalInvalid'
  | 'conditionInvalid'
  | 'dateInvalid'
  | 'dateInFuture'
  | 'roomNameTooLong'
  | 'statusInvalid';

export interface ImportWarning {
  rowNumber: number;
  reason: ValueRejection | 'scientificNotation' | 'lineBreak';
  header: string;
  value: string;
}

export interface ImportPlan
  extends
    Pick<BuildingSnapshot, 'buildingId' | 'fingerprint'>,
    Pick<ImportRun, 'headers' | 'mappedFields'> {
  mode: ImportMode;
  additions: PlannedAddition[];
  matches: PlannedMatch[];
  skippedRows: SkippedRow[];
  warnings: ImportWarning[];
  /** The rows that are left out because the user chose one building. */
  excludedRowCount: number;
  /** True when the file has statuses that this plan does not import. */
  hasIgnoredStatuses: boolean;
}
