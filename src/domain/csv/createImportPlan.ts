import type { Asset } from '../entities';
import { scaleSteps, type Steps, visitInSteps } from '../steps';
import { createMatchKey } from '../textKeys';
import type { ParsingRules } from './cellParsers';
import { type ColumnMapping, getMappedField } from './columnMapping';
import { compareAsset, findRejectedValueHeaders } from './compareAsset';
import { createRowParser, type ParsedRow } from './createRowParser';
import { findHeaderMatch } from './headerKeys';
import type { BuildingSnapshot, ImportPlan } from './importPlan';
import { type ImportOptions, selectBuildingRows, selectDateOrder } from './importQuestions';
import { findOwnExportColumns } from './ownExport';
import type { CsvTable } from './readTable';
import { createRoomResolver } from './roomResolver';

/** A mapped status column counts in upsert mode only. */
function selectMapping({ mode, mapping }: ImportOptions): ColumnMapping {
  return mode === 'upsert' ? mapping : { ...mapping, status: undefined };
}

function hasStatusValues({ columns }: CsvTable, mapping: ColumnMapping): boolean {
  return columns.some(({ index, headerKey, sample }) => {
    const field = getMappedField(mapping, index) ?? findHeaderMatch(headerKey)?.field;
    return field === 'status' && sample !== null;
  });
}

/** Decides what importing table changes in the building. No question may be open in options. */
export function* createImportPlan(
  table: CsvTable,
  options: ImportOptions,
  snapshot: BuildingSnapshot,
  rules: ParsingRules,
): Steps<ImportPlan> {
  const mapping = selectMapping(options);
  const rows = selectBuildingRows(table, options.building);
  const plan: ImportPlan = {
    buildingId: snapshot.buildingId,
    fingerprint: snapshot.fingerprint,
    mode: options.mode,
    headers: table.columns.map(({ header }) => header),
    mappedFields: table.columns.map(({ index }) => getMappedField(mapping, index)),
    additions: [],
    matches: [],
    skippedRows: [],
    warnings: [],
    excludedRowCount: table.rows.length - rows.length,
    hasIgnoredStatuses: mapping.status === undefined && hasStatusValues(table, options.mapping),
  };

  const assetsByCodeKey = new Map<string, Asset>();
  const indexAsset = (asset: Asset) => assetsByCodeKey.set(createMatchKey(asset.code), asset);
  yield* scaleSteps(visitInSteps(snapshot.assets, indexAsset), 0, 0.05);

  const parseRow = createRowParser(table, mapping, selectDateOrder(table, options), rules);
  const rooms = createRoomResolver(snapshot.rooms);
  // In Walkdown's own export, a blank floor means that the room has none.
  const infersFloors = findOwnExportColumns(table.columns) === null;
  const rowNumbersByCodeKey = new Map<string, number>();
  const acceptedRows: { row: ParsedRow; asset: Asset | undefined }[] = [];

  const selectRows = visitInSteps(rows, (csvRow) => {
    const row = parseRow(csvRow);
    if ('reason' in row) {
      plan.skippedRows.push(row);
      return;
    }
    const {
      rowNumber,
      values: { code },
    } = row;
    const codeKey = createMatchKey(code);
    const firstRowNumber = rowNumbersByCodeKey.get(codeKey);
    if (firstRowNumber !== undefined) {
      plan.skippedRows.push({ rowNumber, reason: 'repeatedCode', code, firstRowNumber });
      return;
    }
    rowNumbersByCodeKey.set(codeKey, rowNumber);
    const asset = assetsByCodeKey.get(codeKey);
    if (asset !== undefined && options.mode === 'add_only') {
      plan.skippedRows.push({ rowNumber, reason: 'existingCode', code });
      return;
    }
    if (infersFloors && row.room?.floor) {
      rooms.declareRoom(row.room);
    }
    plan.warnings.push(...row.warnings);
    acceptedRows.push({ row, asset });
  });
  yield* scaleSteps(selectRows, 0.05, 0.7);

  const rejectedHeaders = findRejectedValueHeaders([...snapshot.importRuns, plan]);
  const planRows = visitInSteps(acceptedRows, ({ row, asset }) => {
    if (asset === undefined) {
      const room = row.room && rooms.resolveRoom(row.room, null);
      plan.additions.push({ rowNumber: row.rowNumber, values: row.values, room, extra: row.extra });
    } else {
      plan.matches.push(compareAsset(asset, row, rooms, rejectedHeaders));
    }
  });
  yield* scaleSteps(planRows, 0.7, 1);
  return plan;
}
