import type { BuildingRows } from '../../domain/backup/backupFormat';
import type { Building, EvidenceDraft, Project } from '../../domain/entities';
import { insertAssets } from '../assets/assetRepository';
import { insertBuildings } from '../buildings/buildingRepository';
import type { Reader, Transaction } from '../database';
import { insertDraft } from '../evidence/draftRepository';
import { insertEvidence, insertEvidenceLinks } from '../evidence/evidenceTable';
import { getBuildingSurvey } from '../handover/surveyQueries';
import { insertImportRuns } from '../import-runs/importRunRepository';
import { insertRooms } from '../rooms/roomRepository';
import { JSON_LIST } from '../sqlFragments';

/** In creation order. */
export function listProjects(reader: Reader): Promise<Project[]> {
  return reader.getAll('SELECT * FROM projects ORDER BY rowid');
}

export async function getBuildingRows(reader: Reader, building: Building): Promise<BuildingRows> {
  const survey = await getBuildingSurvey(reader, building);
  const drafts = await reader.getAll<EvidenceDraft>(
    `SELECT * FROM evidenceDrafts
    WHERE roomId IN (SELECT id FROM rooms WHERE buildingId = ?) ORDER BY rowid`,
    [building.id],
  );
  return { ...survey, drafts };
}

/** Tells whether evidence or a draft has one of captureIds, and so owns the files of that id. */
export async function hasAnyCapture(reader: Reader, captureIds: string[]): Promise<boolean> {
  const idList = JSON.stringify(captureIds);
  const rows = await reader.getAll(
    `SELECT id FROM evidence WHERE id IN ${JSON_LIST}
    UNION ALL SELECT id FROM evidenceDrafts WHERE id IN ${JSON_LIST} LIMIT 1`,
    [idList, idList],
  );
  return rows.length > 0;
}

/** The building's project must exist. */
export async function insertBuildingRows(
  transaction: Transaction,
  rows: BuildingRows,
): Promise<void> {
  await insertBuildings(transaction, [rows.building]);
  await insertRooms(transaction, rows.rooms);
  await insertAssets(transaction, rows.assets);
  await insertEvidence(transaction, rows.evidence);
  await insertEvidenceLinks(transaction, rows.links);
  for (const draft of rows.drafts) {
    await insertDraft(transaction, draft);
  }
  await insertImportRuns(transaction, rows.importRuns);
}
