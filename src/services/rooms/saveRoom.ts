import {
  findRoom,
  getNextRoomSortOrder,
  getRoom,
  insertRooms,
  updateRoom,
} from '../../database/rooms/roomRepository';
import type { RoomDetails } from '../../domain/entities';
import { DomainError } from '../../domain/errors';
import { reassignRoomAssets } from '../assets/assignRoom';
import type { DatabaseContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';

interface SaveRoomInput {
  buildingId: string;
  /** Omitted to create a room. */
  roomId?: string;
  details: RoomDetails;
}

/** Returns the id of the room. Rejects with `duplicateRoom` when another has the floor and name. */
export function saveRoom(
  context: DatabaseContext,
  { buildingId, roomId, details }: SaveRoomInput,
): Promise<string> {
  return writeToBuilding(context, buildingId, async (transaction, now) => {
    const matchingRoom = await findRoom(transaction, buildingId, details);
    if (matchingRoom !== null && matchingRoom.id !== roomId) {
      throw new DomainError(
        'duplicateRoom',
        `room "${details.name}" on floor "${details.floor}" already exists in building ${buildingId}`,
      );
    }

    if (roomId === undefined) {
      const id = context.createId();
      const sortOrder = await getNextRoomSortOrder(transaction, buildingId);
      await insertRooms(transaction, [{ ...details, id, buildingId, sortOrder }]);
      return id;
    }
    await updateRoom(transaction, { ...(await getRoom(transaction, roomId)), ...details });
    if (matchingRoom === null) {
      // The list still has the old name or floor, and importing it must not move the assets out.
      await reassignRoomAssets(transaction, roomId, roomId, now);
    }
    return roomId;
  });
}
