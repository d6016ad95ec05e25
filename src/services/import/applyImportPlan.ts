import {
  insertAssets,
  updateAssetDetails,
  updateAssetStatuses,
} from '../../database/assets/assetRepository';
import { getBuildingFingerprint } from '../../database/import-runs/buildingSnapshotQueries';
import { insertImportRuns } from '../../database/import-runs/importRunRepository';
import { getNextRoomSortOrder, insertRooms } from '../../database/rooms/roomRepository';
import { createImportRecords } from '../../domain/csv/createImportRecords';
import { summarizeImport } from '../../domain/csv/importSummary';
import type { ResolvedPlan } from '../../domain/csv/resolveConflicts';
import { DomainError } from '../../domain/errors';
import type { ProgressListener } from '../../domain/steps';
import { runSteps } from '../runSteps';
import type { DatabaseContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';

interface ApplyImportPlanInput {
  plan: ResolvedPlan;
  fileName: string;
  onProgress?: ProgressListener;
}

/**
 * Writes exactly plan, in one transaction. Rejects with `staleImportPlan` when the building has
 * changed since the plan was made, because the plan could then undo that change.
 */
export function applyImportPlan(
  context: DatabaseContext,
  { plan, fileName, onProgress }: ApplyImportPlanInput,
): Promise<void> {
  const { createId } = context;
  const { buildingId, mode, headers, mappedFields } = plan;
  const { added, updated, skipped } = summarizeImport(plan);
  let writtenCount = 0;
  const reportBatch = (rowCount: number) => {
    writtenCount += rowCount;
    onProgress?.(writtenCount / (added + updated));
  };

  return writeToBuilding(context, buildingId, async (transaction, now) => {
    if ((await getBuildingFingerprint(transaction, buildingId)) !== plan.fingerprint) {
      throw new DomainError(
        'staleImportPlan',
        `Building ${buildingId} changed after the plan was created`,
      );
    }
    const firstRoomSortOrder = await getNextRoomSortOrder(transaction, buildingId);
    const records = await runSteps(
      createImportRecords(plan, { createId, now, firstRoomSortOrder }),
    );

    await insertRooms(transaction, records.newRooms);
    await insertAssets(transaction, records.newAssets, reportBatch);
    await updateAssetDetails(transaction, records.updatedAssets, reportBatch);
    await updateAssetStatuses(transaction, records.statusChangedAssets);
    await insertImportRuns(transaction, [
      {
        id: createId(),
        buildingId,
        fileName,
        mode,
        added,
        updated,
        skipped,
        at: now,
        headers,
        mappedFields,
      },
    ]);
  });
}
