import {
  getBuilding,
  insertBuildings,
  updateBuilding,
} from '../../database/buildings/buildingRepository';
import { markProjectChanged } from '../../database/projects/projectRepository';
import type { BuildingDetails } from '../../domain/entities';
import type { DatabaseContext } from '../serviceContext';

interface SaveBuildingInput {
  projectId: string;
  /** Omitted to create a building. */
  buildingId?: string;
  details: BuildingDetails;
}

/** Returns the id of the building. */
export function saveBuilding(
  { database, getNow, createId }: DatabaseContext,
  { projectId, buildingId, details }: SaveBuildingInput,
): Promise<string> {
  return database.write(async (transaction) => {
    const now = getNow().toISOString();
    const id = buildingId ?? createId();
    if (buildingId === undefined) {
      await insertBuildings(transaction, [
        { ...details, id, projectId, createdAt: now, updatedAt: now },
      ]);
    } else {
      const building = await getBuilding(transaction, buildingId);
      await updateBuilding(transaction, { ...building, ...details, updatedAt: now });
    }
    await markProjectChanged(transaction, id, now);
    return id;
  });
}
