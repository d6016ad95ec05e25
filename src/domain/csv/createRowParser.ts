import type { ExtraColumn, RoomDetails } from '../entities';
import { createAssetSchema } from '../validation';
import { addImportedSuffix, type ImportField } from './assetFields';
import { type CellParser, createCellParsers, type ParsingRules } from './cellParsers';
import { type ColumnMapping, getMappedField } from './columnMapping';
import type { ImportWarning, RowValues, SkippedRow } from './importPlan';
import { listDerivedColumns } from './ownExport';
import type { DateOrder } from './parseDate';
import type { CsvRow } from './parseRows';
import type { CsvTable } from './readTable';

export interface ParsedRow {
  rowNumber: number;
  values: RowValues;
  room: RoomDetails | null;
  extra: ExtraColumn[];
  warnings: ImportWarning[];
}

// Excel turns a long number into `2.00E+11`, and its digits are then lost.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

function findTextWarning(field: ImportField, cell: string): ImportWarning['reason'] | null {
  if ((field === 'code' || field === 'name') && cell.includes('\n')) {
    return 'lineBreak';
  }
  const isIdentifier = field === 'code' || field === 'model' || field === 'serialNumber';
  return isIdentifier && SCIENTIFIC_NOTATION_PATTERN.test(cell) ? 'scientificNotation' : null;
}

function getCell({ cells }: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Returns a function that reads one row of table, independently of the other rows. */
export function createRowParser(
  table: CsvTable,
  mapping: ColumnMapping,
  dateOrder: DateOrder,
  rules: ParsingRules,
): (row: CsvRow) => ParsedRow | SkippedRow {
  const { shape } = createAssetSchema(rules.today);
  const parsers = createCellParsers(rules, dateOrder);
  const parsersByField: Partial<Record<ImportField, CellParser>> = parsers;
  const derivedColumns = listDerivedColumns(table.columns);
  const columns = table.columns
    .map((column) => ({ column, field: getMappedField(mapping, column.index) }))
    .filter(({ column, field }) => field !== null || !derivedColumns.includes(column));

  function findSkipReason(row: CsvRow, code: string, name: string) {
    // When every line ends in a delimiter, a shifted value lands under the blank last header.
    const maxValueCount = row.cellCount > table.width ? table.namedWidth : table.width;
    if (row.cells.length > maxValueCount) {
      return 'shiftedCells';
    }
    if (code === '' || name === '') {
      return code === '' ? 'missingCode' : 'missingName';
    }
    if (!shape.code.safeParse(code).success) {
      return 'codeTooLong';
    }
    return shape.name.safeParse(name).success ? null : 'nameTooLong';
  }

  function parseRoom(row: CsvRow): RoomDetails | null {
    const name = getCell(row, mapping.room);
    const isValid = name !== '' && parsers.room(name).rejection === null;
    return isValid ? { name, floor: getCell(row, mapping.floor) || null } : null;
  }

  return (row) => {
    const { rowNumber } = row;
    const code = getCell(row, mapping.code);
    const name = getCell(row, mapping.name);
    const skipReason = findSkipReason(row, code, name);
    if (skipReason !== null) {
      return { rowNumber, reason: skipReason };
    }

    const room = parseRoom(row);
    const values: Partial<Record<ImportField, string | number>> = {};
    const extra: ExtraColumn[] = [];
    const warnings: ImportWarning[] = [];
    for (const { column, field } of columns) {
      const cell = row.cells[column.index];
      if (!cell) {
        continue;
      }
      if (field === null || (field === 'floor' && room === null)) {
        extra.push([column.extraHeader, cell]);
        continue;
      }
      const parsedCell = parsersByField[field]?.(cell);
      const value = parsedCell ? parsedCell.value : cell;
      const reason = parsedCell ? parsedCell.rejection : findTextWarning(field, cell);
      if (reason !== null) {
        warnings.push({ rowNumber, reason, header: column.header, value: cell });
      }
      if (parsedCell?.rejection) {
        extra.push([addImportedSuffix(column.header), cell]);
      } else if (value !== null && field !== 'room' && field !== 'floor') {
        values[field] = value;
      }
    }
    // The header of a rejected value can equal that of a column which an earlier export added.
    const distinctExtra = warnings.length > 0 ? [...new Map(extra)] : extra;
    return { rowNumber, values: values as RowValues, room, extra: distinctExtra, warnings };
  };
}
