import {
  type AssetStatusRecord,
  listAssetStatuses,
  updateAssetStatuses,
} from '../../database/assets/assetRepository';
import type { AssetStatus } from '../../domain/entities';
import { createStatusConfirmation } from '../../domain/status';
import type { DatabaseContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';

export interface SetAssetStatusInput {
  buildingId: string;
  assetIds: string[];
  status: AssetStatus;
}

interface StatusChange {
  buildingId: string;
  previousRecords: AssetStatusRecord[];
}

/** Sets the status of all assets in one transaction. Pass the result to undoStatusChange. */
export function setAssetStatus(
  context: DatabaseContext,
  { buildingId, assetIds, status }: SetAssetStatusInput,
): Promise<StatusChange> {
  return writeToBuilding(context, buildingId, async (transaction, now) => {
    const previousRecords = await listAssetStatuses(transaction, assetIds);
    const confirmation = createStatusConfirmation(status, now);
    await updateAssetStatuses(
      transaction,
      previousRecords.map(({ id }) => ({ id, ...confirmation, updatedAt: now })),
    );
    return { buildingId, previousRecords };
  });
}

/** Restores each asset's previous status and time stamp. */
export function undoStatusChange(
  context: DatabaseContext,
  { buildingId, previousRecords }: StatusChange,
): Promise<void> {
  return writeToBuilding(context, buildingId, (transaction, now) =>
    updateAssetStatuses(
      transaction,
      previousRecords.map((record) => ({ ...record, updatedAt: now })),
    ),
  );
}
