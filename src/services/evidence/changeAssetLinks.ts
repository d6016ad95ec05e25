import { deleteAssetLinks, insertAssetLinks } from '../../database/evidence/evidenceRepository';
import type { DatabaseContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';

interface ChangeAssetLinksInput {
  buildingId: string;
  assetId: string;
  addedEvidenceIds?: string[];
  removedEvidenceIds?: string[];
}

export function changeAssetLinks(
  context: DatabaseContext,
  { buildingId, assetId, addedEvidenceIds = [], removedEvidenceIds = [] }: ChangeAssetLinksInput,
): Promise<void> {
  return writeToBuilding(context, buildingId, async (transaction) => {
    await deleteAssetLinks(transaction, assetId, removedEvidenceIds);
    await insertAssetLinks(transaction, assetId, addedEvidenceIds);
  });
}
