import { getBuildingSummary } from '../../database/buildings/buildingRepository';
import type { Reader } from '../../database/database';
import { listImportRuns } from '../../database/import-runs/importRunRepository';
import { getMaintenanceCounts } from '../../database/maintenance/maintenanceQueries';
import { findRoomToContinue, getRoomCompletion } from '../../database/rooms/roomSummaryQueries';
import type { PlainDate } from '../../domain/entities';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useToday } from '../useToday';

async function readDashboard(reader: Reader, buildingId: string, today: PlainDate) {
  const building = await getBuildingSummary(reader, buildingId);
  const [lastImportRun] = await listImportRuns(reader, buildingId);
  const maintenanceFilter = { buildingId, today, hidesAbsentAssets: false };
  return {
    building,
    roomCompletion: await getRoomCompletion(reader, buildingId),
    roomToContinue: await findRoomToContinue(reader, buildingId),
    lastImportAt: lastImportRun?.at ?? null,
    overdueCount: (await getMaintenanceCounts(reader, maintenanceFilter)).overdue,
  };
}

export type Dashboard = Awaited<ReturnType<typeof readDashboard>>;

export function useDashboard(buildingId: string) {
  const today = useToday();
  return useDatabaseQuery(
    ['dashboard', buildingId, today],
    (reader) => readDashboard(reader, buildingId, today),
    { keepsPreviousData: true },
  );
}
