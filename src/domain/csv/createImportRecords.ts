import { createEmptyAsset } from '../assetEdits';
import type { Asset, ExtraColumn, Room, Timestamp } from '../entities';
import { createStatusConfirmation } from '../status';
import { scaleSteps, type Steps, visitInSteps } from '../steps';
import { getChangedField } from './compareAsset';
import type { FieldChange, PlannedAddition, PlannedMatch, PlannedRoom } from './importPlan';
import type { ResolvedPlan } from './resolveConflicts';

interface ImportRecords {
  newRooms: Room[];
  newAssets: Asset[];
  updatedAssets: Asset[];
  /** The updated assets whose status changes. */
  statusChangedAssets: Asset[];
}

interface RecordSource {
  createId: () => string;
  now: Timestamp;
  firstRoomSortOrder: number;
}

function mergeExtra(extra: ExtraColumn[], changes: FieldChange[]): ExtraColumn[] {
  const valuesByHeader = new Map(extra);
  for (const change of changes.filter((candidate) => candidate.field === 'extra')) {
    if (change.newValue === null) {
      valuesByHeader.delete(change.header);
    } else {
      valuesByHeader.set(change.header, change.newValue);
    }
  }
  return [...valuesByHeader];
}

/** Builds the rows that execute plan. */
export function* createImportRecords(
  plan: ResolvedPlan,
  { createId, now, firstRoomSortOrder }: RecordSource,
): Steps<ImportRecords> {
  const { buildingId } = plan;
  const records: ImportRecords = {
    newRooms: [],
    newAssets: [],
    updatedAssets: [],
    statusChangedAssets: [],
  };
  const emptyAsset = createEmptyAsset({ id: '', buildingId, source: 'import' }, now);
  const newRoomIds = new Map<PlannedRoom, string>();
  const getRoomId = (room: PlannedRoom | null) => room && (room.id ?? newRoomIds.get(room) ?? null);

  function addRoom(room: PlannedRoom): void {
    const id = createId();
    const sortOrder = firstRoomSortOrder + records.newRooms.length;
    newRoomIds.set(room, id);
    records.newRooms.push({ ...room, id, buildingId, sortOrder });
  }

  function addAsset({ values, room, extra }: PlannedAddition): void {
    const { statusConfirmedAt } = createStatusConfirmation(values.status ?? 'open', now);
    const roomId = getRoomId(room);
    records.newAssets.push({
      ...emptyAsset,
      ...values,
      id: createId(),
      statusConfirmedAt,
      roomId,
      extra,
    });
  }

  function updateAsset({ asset, changes }: PlannedMatch): void {
    const changedFields = changes.map(getChangedField);
    const updatedAsset = {
      ...asset,
      extra: mergeExtra(asset.extra, changes),
      manualFields: asset.manualFields.filter((field) => !changedFields.includes(field)),
      updatedAt: now,
    };
    for (const change of changes) {
      if (change.field === 'room') {
        updatedAsset.roomId = getRoomId(change.newValue);
      } else if (change.field !== 'extra') {
        Object.assign(updatedAsset, { [change.field]: change.newValue });
      }
    }
    records.updatedAssets.push(updatedAsset);
    if (updatedAsset.status !== asset.status) {
      records.statusChangedAssets.push({
        ...updatedAsset,
        ...createStatusConfirmation(updatedAsset.status, now),
      });
    }
  }

  yield* scaleSteps(visitInSteps(plan.newRooms, addRoom), 0, 0.1);
  yield* scaleSteps(visitInSteps(plan.additions, addAsset), 0.1, 0.6);
  yield* scaleSteps(visitInSteps(plan.updates, updateAsset), 0.6, 1);
  return records;
}
