import { deleteBuildingRows } from '../../database/buildings/buildingRepository';
import { deleteMediaFiles } from '../evidence/deleteMediaFiles';
import type { StorageContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';

export async function deleteBuilding(context: StorageContext, buildingId: string): Promise<void> {
  const mediaPaths = await writeToBuilding(context, buildingId, (transaction) =>
    deleteBuildingRows(transaction, buildingId),
  );
  await deleteMediaFiles(context.files, mediaPaths);
}
