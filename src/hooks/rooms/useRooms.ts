import { getBuilding } from '../../database/buildings/buildingRepository';
import { getRoom, listRooms } from '../../database/rooms/roomRepository';
import {
  countEvidenceLinkedElsewhere,
  findNextRoom,
  getRoomCompletion,
  getRoomSummary,
  getUnassignedCounts,
  listRoomSummaries,
  type RoomSummary,
} from '../../database/rooms/roomSummaryQueries';
import type { Room } from '../../domain/entities';
import type { StatusCounts } from '../../domain/status';
import { deleteRoom } from '../../services/rooms/deleteRoom';
import { mergeRooms } from '../../services/rooms/mergeRooms';
import { saveRoom } from '../../services/rooms/saveRoom';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useWriteAction } from '../useWriteAction';

export interface RoomDetail {
  /** Null when counts covers the assets without a room. */
  room: RoomSummary | null;
  nextRoom: Room | null;
  counts: StatusCounts;
}

export function useRooms(buildingId: string) {
  return useDatabaseQuery(['rooms', buildingId], (reader) => listRooms(reader, buildingId));
}

/** The data is null for a null roomId. */
export function useRoom(roomId: string | null) {
  return useDatabaseQuery(['optionalRoom', roomId], async (reader) =>
    roomId === null ? null : getRoom(reader, roomId),
  );
}

export function useRoomOverview(buildingId: string) {
  return useDatabaseQuery(['roomOverview', buildingId], async (reader) => ({
    building: await getBuilding(reader, buildingId),
    rooms: await listRoomSummaries(reader, buildingId),
    completion: await getRoomCompletion(reader, buildingId),
    unassignedCounts: await getUnassignedCounts(reader, buildingId),
  }));
}

export function useRoomDetail(buildingId: string, roomId: string | null) {
  return useDatabaseQuery<RoomDetail>(['roomDetail', buildingId, roomId], async (reader) => {
    if (roomId === null) {
      return { room: null, nextRoom: null, counts: await getUnassignedCounts(reader, buildingId) };
    }
    const room = await getRoomSummary(reader, roomId);
    return { room, nextRoom: await findNextRoom(reader, room), counts: room };
  });
}

export function useEvidenceLinkedElsewhereCount(roomId: string) {
  return useDatabaseQuery(['evidenceLinkedElsewhereCount', roomId], (reader) =>
    countEvidenceLinkedElsewhere(reader, roomId),
  );
}

export function useSaveRoom() {
  return useWriteAction(saveRoom, 'duplicateRoom');
}

export function useMergeRooms() {
  return useWriteAction(mergeRooms);
}

export function useDeleteRoom() {
  return useWriteAction(deleteRoom);
}
