import { deleteRoomRows } from '../../database/rooms/roomRepository';
import type { Room } from '../../domain/entities';
import { reassignRoomAssets } from '../assets/assignRoom';
import { deleteMediaFiles } from '../evidence/deleteMediaFiles';
import type { StorageContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';

/** Deletes the room and its evidence. Its assets remain, without a room. */
export async function deleteRoom(
  context: StorageContext,
  { id, buildingId }: Pick<Room, 'id' | 'buildingId'>,
): Promise<void> {
  const mediaPaths = await writeToBuilding(context, buildingId, async (transaction, now) => {
    await reassignRoomAssets(transaction, id, null, now);
    return deleteRoomRows(transaction, [id]);
  });
  await deleteMediaFiles(context.files, mediaPaths);
}
