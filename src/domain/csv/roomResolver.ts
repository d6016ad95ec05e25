import type { Room, RoomDetails } from '../entities';
import { createRoomMatchKey } from '../roomKeys';
import { createMatchKey } from '../textKeys';
import type { PlannedRoom } from './importPlan';

export interface RoomResolver {
  getStoredRoom(roomId: string | null): PlannedRoom | null;
  /** Lets a row without a floor refer to this room, which another row names with its floor. */
  declareRoom(details: RoomDetails): void;
  /** Returns the room that details refers to, for an asset that is now in currentRoom. */
  resolveRoom(details: RoomDetails, currentRoom: PlannedRoom | null): PlannedRoom;
}

export function createRoomResolver(storedRooms: Room[]): RoomResolver {
  const roomsById = new Map<string | null, PlannedRoom>();
  const roomsByKey = new Map<string, PlannedRoom>();
  const roomsByName = new Map<string, Set<PlannedRoom>>();

  function getOrCreateRoom({ name, floor }: RoomDetails, id: string | null = null): PlannedRoom {
    const key = createRoomMatchKey({ name, floor });
    const room = roomsByKey.get(key) ?? { id, name, floor };
    roomsByKey.set(key, room);
    return room;
  }

  function indexByName(room: PlannedRoom): void {
    const nameKey = createMatchKey(room.name);
    roomsByName.set(nameKey, (roomsByName.get(nameKey) ?? new Set<PlannedRoom>()).add(room));
  }

  for (const storedRoom of storedRooms) {
    const room = getOrCreateRoom(storedRoom, storedRoom.id);
    roomsById.set(storedRoom.id, room);
    indexByName(room);
  }

  return {
    getStoredRoom: (roomId) => roomsById.get(roomId) ?? null,
    declareRoom: (details) => indexByName(getOrCreateRoom(details)),
    resolveRoom(details, currentRoom) {
      const sameNameRooms =
        details.floor === null ? roomsByName.get(createMatchKey(details.name)) : undefined;
      if (currentRoom !== null && sameNameRooms?.has(currentRoom)) {
        return currentRoom;
      }
      const [onlyMatch] = sameNameRooms?.size === 1 ? sameNameRooms : [];
      return onlyMatch ?? getOrCreateRoom(details);
    },
  };
}
