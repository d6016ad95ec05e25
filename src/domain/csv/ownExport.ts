import { createMatchKey } from '../textKeys';
import { type ASSET_FIELDS, EXPORT_FIELDS, FLOOR_FIELD } from './assetFields';
import type { CsvColumn } from './columns';
import { createHeaderKey } from './headerKeys';

type OwnExportColumns = Map<(typeof ASSET_FIELDS)[number]['field'], CsvColumn>;

/** Returns the column of each field when columns are those of Walkdown's own export, or null. */
export function findOwnExportColumns(columns: CsvColumn[]): OwnExportColumns | null {
  const columnsByField: OwnExportColumns = new Map();
  for (const { field, header } of EXPORT_FIELDS) {
    const headerKey = createHeaderKey(header);
    const column = columns.find((candidate) => candidate.headerKey === headerKey);
    if (column === undefined) {
      return null;
    }
    columnsByField.set(field, column);
  }
  // Compared more strictly, because an extra column can be called `Floor #`.
  const floorColumn = columns.find(({ header }) => createMatchKey(header) === FLOOR_FIELD.header);
  return floorColumn ? columnsByField.set(FLOOR_FIELD.field, floorColumn) : columnsByField;
}

/**
 * Returns the columns that are dropped instead of kept as extras: the values that Walkdown's own
 * export derives, and its status.
 */
export function listDerivedColumns(columns: CsvColumn[]): CsvColumn[] {
  const ownExportColumns = findOwnExportColumns(columns);
  return EXPORT_FIELDS.filter(
    ({ field, synonyms }) => synonyms === null || field === 'status',
  ).flatMap(({ field }) => ownExportColumns?.get(field) ?? []);
}
