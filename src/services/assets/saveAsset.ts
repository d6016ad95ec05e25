import {
  findAssetByCode,
  getAsset,
  insertAssets,
  updateAssetDetails,
} from '../../database/assets/assetRepository';
import { applyManualEdit, createEmptyAsset } from '../../domain/assetEdits';
import type { AssetDetails } from '../../domain/entities';
import { DomainError } from '../../domain/errors';
import type { DatabaseContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';

interface SaveAssetInput {
  buildingId: string;
  /** Omitted to create an open asset. */
  assetId?: string;
  details: AssetDetails;
}

/** Returns the id of the asset. Rejects with `duplicateCode` when another asset has the code. */
export function saveAsset(
  context: DatabaseContext,
  { buildingId, assetId, details }: SaveAssetInput,
): Promise<string> {
  return writeToBuilding(context, buildingId, async (transaction, now) => {
    const assetWithCode = await findAssetByCode(transaction, buildingId, details.code);
    if (assetWithCode !== null && assetWithCode.id !== assetId) {
      throw new DomainError(
        'duplicateCode',
        `code "${details.code}" already exists in building ${buildingId}`,
      );
    }

    if (assetId === undefined) {
      const asset = createEmptyAsset({ id: context.createId(), buildingId, source: 'manual' }, now);
      await insertAssets(transaction, [applyManualEdit(asset, details, now)]);
      return asset.id;
    }
    const asset = await getAsset(transaction, assetId);
    await updateAssetDetails(transaction, [applyManualEdit(asset, details, now)]);
    return assetId;
  });
}
