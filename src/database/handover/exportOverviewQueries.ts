import type { Building } from '../../domain/entities';
import { getBuilding } from '../buildings/buildingRepository';
import type { Reader } from '../database';

export interface BuildingReadiness {
  id: string;
  name: string;
  assetCount: number;
  openCount: number;
  unlinkedEvidenceCount: number;
}

export interface ExportOverview {
  building: Building;
  /** Every building of the project, sorted by name. */
  projectBuildings: BuildingReadiness[];
}

export async function getExportOverview(
  reader: Reader,
  buildingId: string,
): Promise<ExportOverview> {
  const building = await getBuilding(reader, buildingId);
  const countAssets = 'SELECT count(*) FROM assets WHERE assets.buildingId = buildings.id';
  const projectBuildings = await reader.getAll<BuildingReadiness>(
    `SELECT id, name,
      (${countAssets}) AS assetCount,
      (${countAssets} AND status = 'open') AS openCount,
      (SELECT count(*) FROM rooms JOIN evidence ON evidence.roomId = rooms.id
        WHERE rooms.buildingId = buildings.id
        AND NOT EXISTS (SELECT 1 FROM evidenceLinks WHERE evidenceId = evidence.id)
      ) AS unlinkedEvidenceCount
    FROM buildings WHERE projectId = ? ORDER BY sortKey`,
    [building.projectId],
  );
  return { building, projectBuildings };
}
