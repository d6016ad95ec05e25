import type { Asset, PlainDate } from '../../domain/entities';
import { calculateDueSoonLimit, type MaintenanceGroup } from '../../domain/maintenance';
import type { Reader } from '../database';
import { createPage, type Page, type PageRange, type PageRow } from '../paging';

export interface MaintenanceFilter {
  buildingId: string;
  today: PlainDate;
  /** Leaves out the assets that are not found or not applicable. */
  hidesAbsentAssets: boolean;
}

export interface MaintenanceItem extends Pick<
  Asset,
  'id' | 'code' | 'name' | 'status' | 'lastMaintenanceDate' | 'maintenanceIntervalMonths'
> {
  nextDueDate: PlainDate | null;
}

export type MaintenanceCounts = Record<MaintenanceGroup, number>;

// Every statement binds ?1 to buildingId, ?2 to today and ?3 to the last date that is due soon.
const GROUP_CONDITIONS: Record<MaintenanceGroup, string> = {
  overdue: 'nextDueDate < ?2',
  dueSoon: 'nextDueDate BETWEEN ?2 AND ?3',
  later: 'nextDueDate > ?3',
  unknown: 'nextDueDate IS NULL',
};

function createSelection({ buildingId, today, hidesAbsentAssets }: MaintenanceFilter) {
  const statusCondition = hidesAbsentAssets ? "AND status IN ('open', 'found')" : '';
  return {
    fromClause: `FROM assets INDEXED BY assetsByDueDate WHERE buildingId = ?1 ${statusCondition}`,
    parameters: [buildingId, today, calculateDueSoonLimit(today)],
  };
}

export async function getMaintenanceCounts(
  reader: Reader,
  filter: MaintenanceFilter,
): Promise<MaintenanceCounts> {
  const { fromClause, parameters } = createSelection(filter);
  const columns = Object.entries(GROUP_CONDITIONS).map(
    ([group, condition]) => `(SELECT count(*) ${fromClause} AND ${condition}) AS ${group}`,
  );
  const [counts] = await reader.getAll<MaintenanceCounts>(
    `SELECT ${columns.join(', ')}`,
    parameters,
  );
  return counts ?? { overdue: 0, dueSoon: 0, later: 0, unknown: 0 };
}

/** Counts the assets that fall due from today until before endDate, per `yyyy-MM`. */
export async function countDueAssetsByMonth(
  reader: Reader,
  filter: MaintenanceFilter,
  endDate: PlainDate,
): Promise<Record<string, number>> {
  const { fromClause, parameters } = createSelection(filter);
  const rows = await reader.getAll<{ month: string; assetCount: number }>(
    `SELECT substr(nextDueDate, 1, 7) AS month, count(*) AS assetCount
    ${fromClause} AND nextDueDate >= ?2 AND nextDueDate < ?4 GROUP BY month`,
    [...parameters, endDate],
  );
  return Object.fromEntries(rows.map((row) => [row.month, row.assetCount]));
}

/** Sorted by next due date, then code, with unknown dates last. A null group selects all groups. */
export async function getMaintenancePage(
  reader: Reader,
  filter: MaintenanceFilter,
  group: MaintenanceGroup | null,
  { offset, limit }: PageRange,
): Promise<Page<MaintenanceItem>> {
  const { fromClause, parameters } = createSelection(filter);
  const groupFromClause =
    group === null ? fromClause : `${fromClause} AND ${GROUP_CONDITIONS[group]}`;
  const rows = await reader.getAll<PageRow<MaintenanceItem>>(
    `SELECT id, code, name, status, lastMaintenanceDate, maintenanceIntervalMonths, nextDueDate,
      (SELECT count(*) ${groupFromClause}) AS totalCount
    ${groupFromClause} ORDER BY nextDueDate NULLS LAST, sortKey LIMIT ?4 OFFSET ?5`,
    [...parameters, limit, offset],
  );
  return createPage(rows);
}
