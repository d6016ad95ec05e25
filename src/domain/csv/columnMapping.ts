import { IMPORT_FIELDS, type ImportField } from './assetFields';
import type { CsvColumn } from './columns';
import { findHeaderMatch } from './headerKeys';
import { findOwnExportColumns } from './ownExport';

/** The `CsvColumn.index` of each mapped field. A column has at most one field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

// Importing yesterday's export would undo today's work, so only the user maps the status.
const AUTOMATIC_FIELDS = IMPORT_FIELDS.map(({ field }) => field).filter(
  (field) => field !== 'status',
);

function createMapping(findColumn: (field: ImportField) => CsvColumn | undefined): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const field of AUTOMATIC_FIELDS) {
    const column = findColumn(field);
    if (column !== undefined) {
      mapping[field] = column.index;
    }
  }
  return mapping;
}

function findBestColumn(columns: CsvColumn[], field: ImportField): CsvColumn | undefined {
  const candidates = columns
    .flatMap((column) => {
      const match = findHeaderMatch(column.headerKey);
      return match?.field === field ? { column, rank: match.rank } : [];
    })
    .sort((left, right) => left.rank - right.rank || left.column.index - right.column.index)
    .map(({ column }) => column);
  return candidates.find((column) => column.sample !== null) ?? candidates[0];
}

export function matchColumns(columns: CsvColumn[]): ColumnMapping {
  const ownExportColumns = findOwnExportColumns(columns);
  return createMapping((field) =>
    ownExportColumns ? ownExportColumns.get(field) : findBestColumn(columns, field),
  );
}

/** mappedFields comes from an earlier import whose headers equal those of columns. */
export function restoreMapping(
  columns: CsvColumn[],
  mappedFields: (string | null)[],
): ColumnMapping {
  return createMapping((field) => columns[mappedFields.indexOf(field)]);
}

export function getMappedField(mapping: ColumnMapping, columnIndex: number): ImportField | null {
  return IMPORT_FIELDS.find(({ field }) => mapping[field] === columnIndex)?.field ?? null;
}

/** Takes field away from any other column. A null field unmaps the column. */
export function setMappedField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(
    field === null ? otherEntries : [...otherEntries, [field, columnIndex]],
  );
}
