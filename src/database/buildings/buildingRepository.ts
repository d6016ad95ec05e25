import type { Building, MediaPaths } from '../../domain/entities';
import { requireRecord } from '../../domain/errors';
import type { StatusCounts } from '../../domain/status';
import { createSortKey } from '../../domain/textKeys';
import { insertRows, updateRows } from '../bulkWrite';
import type { Reader, Transaction } from '../database';
import { deleteRoomRows, listRooms } from '../rooms/roomRepository';
import { qualifyColumns, selectStatusCounts } from '../sqlFragments';

export interface BuildingSummary extends Building, StatusCounts {
  projectName: string;
  roomCount: number;
  evidenceCount: number;
}

const BUILDING_COLUMNS = [
  'id',
  'projectId',
  'name',
  'address',
  'yearBuilt',
  'floors',
  'notes',
  'createdAt',
  'updatedAt',
] as const;

const BUILDING_MAPPING = {
  tableName: 'buildings',
  columns: [...BUILDING_COLUMNS, 'sortKey'] as const,
  createRow: (building: Building) => ({ ...building, sortKey: createSortKey(building.name) }),
};

const SELECT_BUILDINGS = `SELECT ${BUILDING_COLUMNS.join(', ')} FROM buildings`;

const SELECT_SUMMARIES = `
  SELECT ${qualifyColumns('buildings', BUILDING_COLUMNS)},
    (SELECT name FROM projects WHERE projects.id = buildings.projectId) AS projectName,
    (SELECT count(*) FROM rooms WHERE rooms.buildingId = buildings.id) AS roomCount,
    (SELECT count(*) FROM rooms JOIN evidence ON evidence.roomId = rooms.id
      WHERE rooms.buildingId = buildings.id) AS evidenceCount,
    ${selectStatusCounts('assets.buildingId = buildings.id')}
  FROM buildings`;

export async function getBuilding(reader: Reader, buildingId: string): Promise<Building> {
  const [building] = await reader.getAll<Building>(`${SELECT_BUILDINGS} WHERE id = ?`, [
    buildingId,
  ]);
  return requireRecord(building, 'Building', buildingId);
}

export function listBuildings(reader: Reader, projectId: string): Promise<Building[]> {
  return reader.getAll(`${SELECT_BUILDINGS} WHERE projectId = ? ORDER BY sortKey`, [projectId]);
}

export async function getBuildingSummary(
  reader: Reader,
  buildingId: string,
): Promise<BuildingSummary> {
  const [summary] = await reader.getAll<BuildingSummary>(`${SELECT_SUMMARIES} WHERE id = ?`, [
    buildingId,
  ]);
  return requireRecord(summary, 'Building', buildingId);
}

export function listBuildingSummaries(
  reader: Reader,
  projectId: string,
): Promise<BuildingSummary[]> {
  return reader.getAll(`${SELECT_SUMMARIES} WHERE projectId = ? ORDER BY sortKey`, [projectId]);
}

export function insertBuildings(transaction: Transaction, buildings: Building[]): Promise<void> {
  return insertRows(transaction, BUILDING_MAPPING, buildings);
}

export function updateBuilding(transaction: Transaction, building: Building): Promise<void> {
  return updateRows(transaction, BUILDING_MAPPING, [building]);
}

/** Deletes the building with its contents, and returns the media files to delete after commit. */
export async function deleteBuildingRows(
  transaction: Transaction,
  buildingId: string,
): Promise<MediaPaths[]> {
  await transaction.run('DELETE FROM assets WHERE buildingId = ?', [buildingId]);
  const roomIds = (await listRooms(transaction, buildingId)).map((room) => room.id);
  const mediaPaths = await deleteRoomRows(transaction, roomIds);
  await transaction.run('DELETE FROM buildings WHERE id = ?', [buildingId]);
  return mediaPaths;
}
