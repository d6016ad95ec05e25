import { deleteRoomRows, moveRoomCaptures } from '../../database/rooms/roomRepository';
import { reassignRoomAssets } from '../assets/assignRoom';
import type { DatabaseContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';

interface MergeRoomsInput {
  buildingId: string;
  sourceRoomId: string;
  targetRoomId: string;
}

/** Moves the source room's assets and evidence to the target room, then deletes the source room. */
export async function mergeRooms(
  context: DatabaseContext,
  { buildingId, sourceRoomId, targetRoomId }: MergeRoomsInput,
): Promise<void> {
  if (sourceRoomId === targetRoomId) {
    throw new Error(`sourceRoomId and targetRoomId are both ${sourceRoomId}`);
  }
  await writeToBuilding(context, buildingId, async (transaction, now) => {
    await reassignRoomAssets(transaction, sourceRoomId, targetRoomId, now);
    await moveRoomCaptures(transaction, sourceRoomId, targetRoomId);
    await deleteRoomRows(transaction, [sourceRoomId]);
  });
}
