import type { ImportMode } from '../entities';
import { createMatchKey } from '../textKeys';
import { REQUIRED_FIELDS, type RequiredField } from './assetFields';
import type { ColumnMapping } from './columnMapping';
import { type DateOrderQuestion, detectDateOrder } from './dateOrder';
import type { DateOrder } from './parseDate';
import type { CsvRow } from './parseRows';
import type { CsvTable } from './readTable';

export type BuildingChoice = { kind: 'all' } | { kind: 'one'; name: string };

/** What the user decides about a table. A null answer has not been given. */
export interface ImportOptions {
  mode: ImportMode;
  mapping: ColumnMapping;
  dateOrder: DateOrder | null;
  building: BuildingChoice | null;
}

interface FileBuilding {
  name: string;
  rowCount: number;
}

export type ImportQuestion =
  | { kind: 'missingColumns'; fields: RequiredField[] }
  | { kind: 'severalBuildings'; buildings: FileBuilding[] }
  | DateOrderQuestion;

const BUILDING_HEADER_KEYS = ['building', 'gebouw'];

function findBuildingColumnIndex({ columns }: CsvTable): number | undefined {
  return columns.find(
    ({ headerKey, sample }) => BUILDING_HEADER_KEYS.includes(headerKey) && sample !== null,
  )?.index;
}

/** Omits the rows whose cells may have shifted. */
function listColumnValues({ rows, width }: CsvTable, columnIndex: number | undefined): string[] {
  if (columnIndex === undefined) {
    return [];
  }
  return rows
    .map(({ cells }) => (cells.length > width ? '' : (cells[columnIndex] ?? '')))
    .filter((cell) => cell !== '');
}

function listFileBuildings(table: CsvTable): FileBuilding[] {
  const buildingsByKey = new Map<string, FileBuilding>();
  for (const name of listColumnValues(table, findBuildingColumnIndex(table))) {
    const key = createMatchKey(name);
    const building = buildingsByKey.get(key) ?? { name, rowCount: 0 };
    building.rowCount++;
    buildingsByKey.set(key, building);
  }
  return [...buildingsByKey.values()];
}

function detectColumnDateOrder(table: CsvTable, mapping: ColumnMapping) {
  return detectDateOrder(new Set(listColumnValues(table, mapping.lastMaintenanceDate)));
}

/** Returns every question that the table raises under mapping, answered or not. */
export function listQuestions(table: CsvTable, mapping: ColumnMapping): ImportQuestion[] {
  const questions: ImportQuestion[] = [];
  const fields = REQUIRED_FIELDS.filter((field) => mapping[field] === undefined);
  if (fields.length > 0) {
    questions.push({ kind: 'missingColumns', fields });
  }
  const buildings = listFileBuildings(table);
  if (buildings.length > 1) {
    questions.push({ kind: 'severalBuildings', buildings });
  }
  const dateOrder = detectColumnDateOrder(table, mapping);
  return typeof dateOrder === 'string' ? questions : [...questions, dateOrder];
}

export function isQuestionOpen({ kind }: ImportQuestion, options: ImportOptions): boolean {
  switch (kind) {
    case 'missingColumns':
      return true;
    case 'severalBuildings':
      return options.building === null;
    case 'ambiguousDates':
    case 'conflictingDates':
      return options.dateOrder === null;
  }
}

/** The user's answer applies only when the column does not prove its own order. */
export function selectDateOrder(table: CsvTable, { mapping, dateOrder }: ImportOptions): DateOrder {
  const detectedOrder = detectColumnDateOrder(table, mapping);
  if (typeof detectedOrder === 'string') {
    return detectedOrder;
  }
  if (dateOrder === null) {
    throw new Error(`dateOrder is null while the question ${detectedOrder.kind} is open`);
  }
  return dateOrder;
}

/** Keeps the rows that may have shifted, so that they are reported as skipped. */
export function selectBuildingRows(table: CsvTable, choice: BuildingChoice | null): CsvRow[] {
  const columnIndex = findBuildingColumnIndex(table);
  if (choice?.kind !== 'one' || columnIndex === undefined) {
    return table.rows;
  }
  const key = createMatchKey(choice.name);
  return table.rows.filter(
    ({ cells }) => cells.length > table.width || createMatchKey(cells[columnIndex] ?? '') === key,
  );
}
