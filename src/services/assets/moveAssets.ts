import {
  type AssetRoomRecord,
  listAssetRooms,
  updateAssetRooms,
} from '../../database/assets/assetRepository';
import type { DatabaseContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';
import { assignRoom } from './assignRoom';

export interface MoveAssetsInput {
  buildingId: string;
  assetIds: string[];
  /** Null leaves the assets without a room. */
  roomId: string | null;
}

interface AssetMove {
  buildingId: string;
  previousRecords: AssetRoomRecord[];
}

/** Moves all assets in one transaction. Pass the result to undoAssetMove. */
export function moveAssets(
  context: DatabaseContext,
  { buildingId, assetIds, roomId }: MoveAssetsInput,
): Promise<AssetMove> {
  return writeToBuilding(context, buildingId, async (transaction, now) => {
    const records = await listAssetRooms(transaction, 'id', assetIds);
    const previousRecords = records.filter((record) => record.roomId !== roomId);
    await assignRoom(transaction, previousRecords, roomId, now);
    return { buildingId, previousRecords };
  });
}

export function undoAssetMove(
  context: DatabaseContext,
  { buildingId, previousRecords }: AssetMove,
): Promise<void> {
  return writeToBuilding(context, buildingId, (transaction, now) =>
    updateAssetRooms(
      transaction,
      previousRecords.map((record) => ({ ...record, updatedAt: now })),
    ),
  );
}
