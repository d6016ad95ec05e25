import { deleteAssetRow } from '../../database/assets/assetRepository';
import type { Asset } from '../../domain/entities';
import type { DatabaseContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';

export function deleteAsset(
  context: DatabaseContext,
  { id, buildingId }: Pick<Asset, 'id' | 'buildingId'>,
): Promise<void> {
  return writeToBuilding(context, buildingId, (transaction) => deleteAssetRow(transaction, id));
}
