import type { Building, Evidence, EvidenceLink } from '../../domain/entities';
import type { ExportScope } from '../../domain/exportScope';
import type { BuildingSurvey, Survey } from '../../domain/handover/survey';
import { selectAssetsInPages } from '../assets/assetPages';
import { ASSET_COLUMNS, parseAssetRow } from '../assets/assetTable';
import { getBuilding, listBuildings } from '../buildings/buildingRepository';
import type { Reader } from '../database';
import { EVIDENCE_COLUMNS } from '../evidence/evidenceTable';
import { getProject } from '../projects/projectRepository';
import { listRooms } from '../rooms/roomRepository';
import { qualifyColumns } from '../sqlFragments';

const FROM_EVIDENCE = 'FROM rooms JOIN evidence ON evidence.roomId = rooms.id';

export async function getBuildingSurvey(
  reader: Reader,
  building: Building,
): Promise<BuildingSurvey> {
  return {
    building,
    rooms: await listRooms(reader, building.id),
    assets: await selectAssetsInPages(reader, building.id, ASSET_COLUMNS, parseAssetRow),
    evidence: await reader.getAll<Evidence>(
      `SELECT ${qualifyColumns('evidence', EVIDENCE_COLUMNS)} ${FROM_EVIDENCE}
      WHERE buildingId = ? ORDER BY rooms.sortKey, capturedAt, evidence.rowid`,
      [building.id],
    ),
    links: await reader.getAll<EvidenceLink>(
      `SELECT evidenceId, assetId ${FROM_EVIDENCE}
      JOIN evidenceLinks ON evidenceId = evidence.id WHERE buildingId = ?`,
      [building.id],
    ),
  };
}

export async function getSurvey(reader: Reader, scope: ExportScope): Promise<Survey> {
  if (scope.kind === 'building') {
    const building = await getBuilding(reader, scope.buildingId);
    return {
      project: await getProject(reader, building.projectId),
      scopeName: building.name,
      buildings: [await getBuildingSurvey(reader, building)],
    };
  }
  const project = await getProject(reader, scope.projectId);
  const buildings: BuildingSurvey[] = [];
  for (const building of await listBuildings(reader, project.id)) {
    buildings.push(await getBuildingSurvey(reader, building));
  }
  return { project, scopeName: project.name, buildings };
}
