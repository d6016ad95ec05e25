import type { Room } from '../../domain/entities';
import { requireRecord } from '../../domain/errors';
import type { StatusCounts } from '../../domain/status';
import type { Reader } from '../database';
import { qualifyColumns, selectStatusCounts } from '../sqlFragments';
import { ROOM_COLUMNS } from './roomRepository';

export interface RoomSummary extends Room, StatusCounts {
  evidenceCount: number;
}

interface RoomCompletion {
  /** Rooms that contain an asset. */
  roomCount: number;
  /** Of those, the rooms without an open asset. */
  completeCount: number;
}

const SELECT_SUMMARIES = `
  SELECT ${qualifyColumns('rooms', ROOM_COLUMNS)},
    (SELECT count(*) FROM evidence WHERE evidence.roomId = rooms.id) AS evidenceCount,
    ${selectStatusCounts('assets.roomId = rooms.id')}
  FROM rooms`;

const HAS_OPEN_ASSET = "EXISTS (SELECT 1 FROM assets WHERE roomId = rooms.id AND status = 'open')";

/** Sorted by floor, then name. */
export function listRoomSummaries(reader: Reader, buildingId: string): Promise<RoomSummary[]> {
  return reader.getAll(`${SELECT_SUMMARIES} WHERE buildingId = ? ORDER BY sortKey`, [buildingId]);
}

export async function getRoomSummary(reader: Reader, roomId: string): Promise<RoomSummary> {
  const [summary] = await reader.getAll<RoomSummary>(`${SELECT_SUMMARIES} WHERE id = ?`, [roomId]);
  return requireRecord(summary, 'Room', roomId);
}

/** Counts the building's assets that have no room. */
export async function getUnassignedCounts(
  reader: Reader,
  buildingId: string,
): Promise<StatusCounts> {
  const [counts] = await reader.getAll<StatusCounts>(
    `SELECT ${selectStatusCounts('assets.roomId IS NULL AND assets.buildingId = buildings.id')}
    FROM buildings WHERE id = ?`,
    [buildingId],
  );
  return requireRecord(counts, 'Building', buildingId);
}

export async function getRoomCompletion(
  reader: Reader,
  buildingId: string,
): Promise<RoomCompletion> {
  const [completion] = await reader.getAll<RoomCompletion>(
    `SELECT count(*) AS roomCount, count(*) FILTER (WHERE NOT ${HAS_OPEN_ASSET}) AS completeCount
    FROM rooms WHERE buildingId = ? AND EXISTS (SELECT 1 FROM assets WHERE roomId = rooms.id)`,
    [buildingId],
  );
  return completion ?? { roomCount: 0, completeCount: 0 };
}

/**
 * Returns the room of the latest confirmation if it has an open asset, or else the next room that
 * has one, wrapping around. Returns null when no room has an open asset.
 */
export async function findRoomToContinue(
  reader: Reader,
  buildingId: string,
): Promise<RoomSummary | null> {
  const [room] = await reader.getAll<RoomSummary>(
    `${SELECT_SUMMARIES} WHERE id = (
      SELECT id FROM rooms WHERE buildingId = ? AND ${HAS_OPEN_ASSET}
      ORDER BY sortKey < (
        SELECT latestRoom.sortKey FROM assets JOIN rooms AS latestRoom ON latestRoom.id = roomId
        WHERE assets.buildingId = ? AND statusConfirmedAt IS NOT NULL
        ORDER BY statusConfirmedAt DESC LIMIT 1
      ), sortKey LIMIT 1)`,
    [buildingId, buildingId],
  );
  return room ?? null;
}

/** Returns the room after the given one, wrapping around and preferring rooms with an open asset. */
export async function findNextRoom(reader: Reader, room: Room): Promise<Room | null> {
  const [nextRoom] = await reader.getAll<Room>(
    `SELECT ${ROOM_COLUMNS.join(', ')} FROM rooms WHERE buildingId = ? AND id <> ?
    ORDER BY ${HAS_OPEN_ASSET} DESC, sortKey < (SELECT sortKey FROM rooms WHERE id = ?), sortKey
    LIMIT 1`,
    [room.buildingId, room.id, room.id],
  );
  return nextRoom ?? null;
}

/** Counts the room's evidence that is linked to an asset outside the room. */
export async function countEvidenceLinkedElsewhere(
  reader: Reader,
  roomId: string,
): Promise<number> {
  const [row] = await reader.getAll<{ evidenceCount: number }>(
    `SELECT count(DISTINCT evidence.id) AS evidenceCount FROM evidence
    JOIN evidenceLinks ON evidenceLinks.evidenceId = evidence.id
    JOIN assets ON assets.id = evidenceLinks.assetId
    WHERE evidence.roomId = ? AND assets.roomId IS NOT evidence.roomId`,
    [roomId],
  );
  return row?.evidenceCount ?? 0;
}
