import type { Building, Evidence, EvidenceLink } from '../../domain/entities';
import type { ExportScope } from '../../domain/exportScope';
import type { BuildingSurvey, Survey } from '../../domain/handover/survey';
import { listAssets } from '../assets/assetRepository';
import type { Reader } from '../database';
import { EVIDENCE_COLUMNS } from '../evidence/evidenceTable';
import { resolveScope } from '../export/resolveScope';
import { listImportRuns } from '../import-runs/importRunRepository';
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
    assets: await listAssets(reader, building.id),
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
    importRuns: (await listImportRuns(reader, building.id)).reverse(),
  };
}

export async function getSurvey(reader: Reader, scope: ExportScope): Promise<Survey> {
  const { project, scopeName, buildings } = await resolveScope(reader, scope);
  const buildingSurveys: BuildingSurvey[] = [];
  for (const building of buildings) {
    buildingSurveys.push(await getBuildingSurvey(reader, building));
  }
  return { project, scopeName, buildings: buildingSurveys };
}
