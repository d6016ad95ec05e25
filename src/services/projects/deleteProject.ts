import { deleteBuildingRows, listBuildings } from '../../database/buildings/buildingRepository';
import { deleteProjectRow } from '../../database/projects/projectRepository';
import type { MediaPaths } from '../../domain/entities';
import { deleteMediaFiles } from '../evidence/deleteMediaFiles';
import type { StorageContext } from '../serviceContext';

export async function deleteProject(context: StorageContext, projectId: string): Promise<void> {
  const mediaPaths = await context.database.write(async (transaction) => {
    const pathsPerBuilding: MediaPaths[][] = [];
    for (const building of await listBuildings(transaction, projectId)) {
      pathsPerBuilding.push(await deleteBuildingRows(transaction, building.id));
    }
    await deleteProjectRow(transaction, projectId);
    return pathsPerBuilding.flat();
  });
  await deleteMediaFiles(context.files, mediaPaths);
}
