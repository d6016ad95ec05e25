import type { Asset, Building, Condition, PlainDate, Room } from '../entities';
import { groupItems } from '../groupItems';
import {
  type BuildingSurvey,
  type EvidenceContext,
  listEvidenceContexts,
} from '../handover/survey';
import { calculateNextDueDate, getMaintenanceGroup } from '../maintenance';
import type { StatusCounts } from '../status';
import { createMatchKey } from '../textKeys';

const MIN_POOR_CONDITION: Condition = 4;

export interface LocatedAsset {
  asset: Asset;
  building: Building;
  room: Room | null;
}

export interface LocatedEvidence extends EvidenceContext {
  building: Building;
}

export interface Findings {
  notFound: LocatedAsset[];
  addedOnSite: LocatedAsset[];
  /** The worst condition is first. */
  poorCondition: LocatedAsset[];
  /** The longest overdue is first. */
  overdue: (LocatedAsset & { dueDate: PlainDate })[];
}

interface RegisterFloor {
  floor: string | null;
  rooms: { room: Room; assets: Asset[] }[];
}

export function countStatuses(assets: Asset[]): StatusCounts {
  const counts = { open: 0, found: 0, not_found: 0, not_applicable: 0 };
  for (const { status } of assets) {
    counts[status] += 1;
  }
  return counts;
}

export function listLocatedEvidence(buildings: BuildingSurvey[]): LocatedEvidence[] {
  return buildings.flatMap((survey) =>
    listEvidenceContexts(survey).map((item) => ({ ...item, building: survey.building })),
  );
}

export function isDefect({ evidence }: EvidenceContext): boolean {
  return evidence.category === 'defect';
}

function listLocatedAssets({ building, rooms, assets }: BuildingSurvey): LocatedAsset[] {
  const roomsById = new Map<string | null, Room>(rooms.map((room) => [room.id, room]));
  return assets.map((asset) => ({ asset, building, room: roomsById.get(asset.roomId) ?? null }));
}

function listOverdueAssets(items: LocatedAsset[], today: PlainDate): Findings['overdue'] {
  return items
    .flatMap((item) => {
      const { lastMaintenanceDate, maintenanceIntervalMonths } = item.asset;
      const dueDate = calculateNextDueDate(lastMaintenanceDate, maintenanceIntervalMonths);
      const isOverdue = dueDate !== null && getMaintenanceGroup(dueDate, today) === 'overdue';
      return isOverdue ? [{ ...item, dueDate }] : [];
    })
    .sort(
      (left, right) => Number(left.dueDate > right.dueDate) - Number(left.dueDate < right.dueDate),
    );
}

export function collectFindings(buildings: BuildingSurvey[], today: PlainDate): Findings {
  const items = buildings.flatMap(listLocatedAssets);
  const getCondition = ({ asset }: LocatedAsset) => asset.condition ?? 0;
  return {
    notFound: items.filter(({ asset }) => asset.status === 'not_found'),
    addedOnSite: items.filter(({ asset }) => asset.source === 'manual'),
    poorCondition: items
      .filter((item) => getCondition(item) >= MIN_POOR_CONDITION)
      .sort((left, right) => getCondition(right) - getCondition(left)),
    overdue: listOverdueAssets(items, today),
  };
}

/** Groups the assets by floor and room, from the lowest floor up. Empty rooms are left out. */
export function groupRegister({ rooms, assets }: BuildingSurvey) {
  const assetsByRoomId = groupItems(assets, (asset) => asset.roomId);
  const occupiedRooms = rooms
    .map((room) => ({ room, assets: assetsByRoomId.get(room.id) ?? [] }))
    .filter((group) => group.assets.length > 0);
  const roomsByFloor = groupItems(occupiedRooms, ({ room }) => createMatchKey(room.floor ?? ''));
  const floors = [...roomsByFloor.values()].map((floorRooms): RegisterFloor => ({
    floor: floorRooms[0]?.room.floor ?? null,
    rooms: floorRooms,
  }));
  return { floors, assetsWithoutRoom: assetsByRoomId.get(null) ?? [] };
}
