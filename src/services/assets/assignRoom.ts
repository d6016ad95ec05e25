import {
  type AssetRoomRecord,
  listAssetRooms,
  updateAssetRooms,
} from '../../database/assets/assetRepository';
import type { Transaction } from '../../database/database';
import { addManualFields } from '../../domain/assetEdits';
import type { Timestamp } from '../../domain/entities';

/** Puts the assets in roomId, or in no room, as a value that the user set by hand. */
export function assignRoom(
  transaction: Transaction,
  records: AssetRoomRecord[],
  roomId: string | null,
  now: Timestamp,
): Promise<void> {
  return updateAssetRooms(
    transaction,
    records.map(({ id, manualFields }) => ({
      id,
      roomId,
      manualFields: addManualFields(manualFields, ['roomId']),
      updatedAt: now,
    })),
  );
}

/** Like assignRoom, for every asset in sourceRoomId. */
export async function reassignRoomAssets(
  transaction: Transaction,
  sourceRoomId: string,
  targetRoomId: string | null,
  now: Timestamp,
): Promise<void> {
  const records = await listAssetRooms(transaction, 'roomId', [sourceRoomId]);
  await assignRoom(transaction, records, targetRoomId, now);
}
