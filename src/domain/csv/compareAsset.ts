import type { Asset, ImportRun } from '../entities';
import { addImportedSuffix } from './assetFields';
import { REJECTABLE_FIELDS } from './cellParsers';
import type { ParsedRow } from './createRowParser';
import type { FieldChange, PlannedMatch, ValueField } from './importPlan';
import type { RoomResolver } from './roomResolver';

/** Returns the name under which `manualFields` would hold the field of change. */
export function getChangedField(change: FieldChange): string {
  return change.field === 'room' ? 'roomId' : change.field;
}

/** The field whose rejected value an extra holds, by the header of that extra. */
type RejectedValueHeaders = Map<string, (typeof REJECTABLE_FIELDS)[number]>;

/** Covers earlier imports too, because a later file can use another header for the same field. */
export function findRejectedValueHeaders(
  runs: Pick<ImportRun, 'headers' | 'mappedFields'>[],
): RejectedValueHeaders {
  return new Map(
    runs.flatMap(({ headers, mappedFields }) =>
      REJECTABLE_FIELDS.flatMap((field) => {
        const header = headers[mappedFields.indexOf(field)];
        return header === undefined ? [] : [[addImportedSuffix(header), field] as const];
      }),
    ),
  );
}

function listValueChanges(asset: Asset, { values }: ParsedRow): FieldChange[] {
  const changes: FieldChange[] = [];
  for (const field of Object.keys(values) as ValueField[]) {
    const newValue = values[field] ?? null;
    // The stored code keeps its spelling.
    if (field !== 'code' && newValue !== null && newValue !== asset[field]) {
      changes.push({ field, oldValue: asset[field], newValue });
    }
  }
  return changes;
}

function listRoomChanges(asset: Asset, row: ParsedRow, rooms: RoomResolver): FieldChange[] {
  const oldValue = rooms.getStoredRoom(asset.roomId);
  const newValue = row.room && rooms.resolveRoom(row.room, oldValue);
  return newValue === null || newValue === oldValue ? [] : [{ field: 'room', oldValue, newValue }];
}

function listExtraChanges(
  asset: Asset,
  row: ParsedRow,
  rejectedHeaders: RejectedValueHeaders,
): FieldChange[] {
  function isSuperseded(header: string): boolean {
    const field = rejectedHeaders.get(header);
    return field === 'room' ? row.room !== null : field !== undefined && field in row.values;
  }

  const storedValues = new Map(asset.extra);
  const changes: FieldChange[] = [];
  // An edited export has the rejected text in its extra column beside the corrected value.
  for (const [header, newValue] of row.extra.filter(([header]) => !isSuperseded(header))) {
    const oldValue = storedValues.get(header) ?? null;
    if (newValue !== oldValue) {
      changes.push({ field: 'extra', header, oldValue, newValue });
    }
  }
  for (const [header, oldValue] of asset.extra.filter(([header]) => isSuperseded(header))) {
    changes.push({ field: 'extra', header, oldValue, newValue: null });
  }
  return changes;
}

/** Lists what row would change in asset. A blank cell changes nothing. */
export function compareAsset(
  asset: Asset,
  row: ParsedRow,
  rooms: RoomResolver,
  rejectedHeaders: RejectedValueHeaders,
): PlannedMatch {
  const match: PlannedMatch = { rowNumber: row.rowNumber, asset, changes: [], conflicts: [] };
  const changes = listValueChanges(asset, row).concat(
    listRoomChanges(asset, row, rooms),
    listExtraChanges(asset, row, rejectedHeaders),
  );
  for (const change of changes) {
    if (asset.manualFields.some((field) => field === getChangedField(change))) {
      match.conflicts.push({ id: `${asset.id} ${change.field}`, change });
    } else {
      match.changes.push(change);
    }
  }
  return match;
}
