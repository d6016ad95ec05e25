import type { MediaPaths, Room, RoomDetails } from '../../domain/entities';
import { requireRecord } from '../../domain/errors';
import { createRoomMatchKey, createRoomSortKey } from '../../domain/roomKeys';
import { insertRows, updateRows } from '../bulkWrite';
import type { Reader, Transaction } from '../database';
import { JSON_LIST } from '../sqlFragments';

export const ROOM_COLUMNS = ['id', 'buildingId', 'name', 'floor', 'sortOrder'] as const;

const ROOM_MAPPING = {
  tableName: 'rooms',
  columns: [...ROOM_COLUMNS, 'matchKey', 'sortKey'] as const,
  createRow: (room: Room) => ({
    ...room,
    matchKey: createRoomMatchKey(room),
    sortKey: createRoomSortKey(room),
  }),
};

const SELECT_ROOMS = `SELECT ${ROOM_COLUMNS.join(', ')} FROM rooms`;

export async function getRoom(reader: Reader, roomId: string): Promise<Room> {
  const [room] = await reader.getAll<Room>(`${SELECT_ROOMS} WHERE id = ?`, [roomId]);
  return requireRecord(room, 'Room', roomId);
}

/** Returns the building's room with the same floor and name, or null. */
export async function findRoom(
  reader: Reader,
  buildingId: string,
  details: RoomDetails,
): Promise<Room | null> {
  const [room] = await reader.getAll<Room>(
    `${SELECT_ROOMS} WHERE buildingId = ? AND matchKey = ?`,
    [buildingId, createRoomMatchKey(details)],
  );
  return room ?? null;
}

/** Sorted by floor, then name. */
export function listRooms(reader: Reader, buildingId: string): Promise<Room[]> {
  return reader.getAll(`${SELECT_ROOMS} WHERE buildingId = ? ORDER BY sortKey`, [buildingId]);
}

export async function getNextRoomSortOrder(reader: Reader, buildingId: string): Promise<number> {
  const [row] = await reader.getAll<{ sortOrder: number | null }>(
    'SELECT max(sortOrder) + 1 AS sortOrder FROM rooms WHERE buildingId = ?',
    [buildingId],
  );
  return row?.sortOrder ?? 0;
}

export function insertRooms(transaction: Transaction, rooms: Room[]): Promise<void> {
  return insertRows(transaction, ROOM_MAPPING, rooms);
}

export function updateRoom(transaction: Transaction, room: Room): Promise<void> {
  return updateRows(transaction, ROOM_MAPPING, [room]);
}

/**
 * Deletes the rooms with their evidence and drafts, and returns the media files to delete after
 * commit. No asset may be in these rooms.
 */
export async function deleteRoomRows(
  transaction: Transaction,
  roomIds: string[],
): Promise<MediaPaths[]> {
  const parameters = [JSON.stringify(roomIds)];
  const deleteCaptures = (tableName: string) =>
    transaction.getAll<MediaPaths>(
      `DELETE FROM ${tableName} WHERE roomId IN ${JSON_LIST} RETURNING filePath, thumbPath`,
      parameters,
    );

  const evidencePaths = await deleteCaptures('evidence');
  const draftPaths = await deleteCaptures('evidenceDrafts');
  await transaction.run(`DELETE FROM rooms WHERE id IN ${JSON_LIST}`, parameters);
  return [...evidencePaths, ...draftPaths];
}

/** Moves the room's evidence and drafts to targetRoomId. */
export async function moveRoomCaptures(
  transaction: Transaction,
  roomId: string,
  targetRoomId: string,
): Promise<void> {
  const parameters = [targetRoomId, roomId];
  await transaction.run('UPDATE evidence SET roomId = ? WHERE roomId = ?', parameters);
  await transaction.run('UPDATE evidenceDrafts SET roomId = ? WHERE roomId = ?', parameters);
}
