import type { BuildingSnapshot } from '../../domain/csv/importPlan';
import { requireRecord } from '../../domain/errors';
import { listAssets } from '../assets/assetRepository';
import type { Reader } from '../database';
import { listRooms } from '../rooms/roomRepository';
import { listImportRuns } from './importRunRepository';

// Every edit sets updatedAt. The values that are set on site are included as well, so that their
// protection does not depend on the phone's clock.
const SELECT_FINGERPRINT = `
  SELECT
    (SELECT json_group_array(json_array(rowid, updatedAt, status, roomId, condition, notes))
      FROM assets WHERE buildingId = buildings.id) ||
    (SELECT json_group_array(json_array(id, matchKey))
      FROM rooms WHERE buildingId = buildings.id) AS fingerprint
  FROM buildings WHERE id = ?`;

export async function getBuildingFingerprint(reader: Reader, buildingId: string): Promise<string> {
  const [row] = await reader.getAll<{ fingerprint: string }>(SELECT_FINGERPRINT, [buildingId]);
  return requireRecord(row, 'Building', buildingId).fingerprint;
}

export async function getBuildingSnapshot(
  reader: Reader,
  buildingId: string,
): Promise<BuildingSnapshot> {
  return {
    buildingId,
    fingerprint: await getBuildingFingerprint(reader, buildingId),
    assets: await listAssets(reader, buildingId),
    rooms: await listRooms(reader, buildingId),
    importRuns: await listImportRuns(reader, buildingId),
  };
}
