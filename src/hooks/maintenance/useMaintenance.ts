import { getBuilding } from '../../database/buildings/buildingRepository';
import {
  countDueAssetsByMonth,
  getMaintenanceCounts,
  getMaintenancePage,
  type MaintenanceFilter,
} from '../../database/maintenance/maintenanceQueries';
import type { PlainDate } from '../../domain/entities';
import { getMonthStart, type MaintenanceGroup } from '../../domain/maintenance';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { usePagedQuery } from '../usePagedQuery';

const FORECAST_MONTH_COUNT = 12;

export interface ForecastMonth {
  monthStart: PlainDate;
  assetCount: number;
}

export function useMaintenanceSummary(filter: MaintenanceFilter) {
  return useDatabaseQuery(
    ['maintenanceSummary', filter],
    async (reader) => {
      const building = await getBuilding(reader, filter.buildingId);
      const endDate = getMonthStart(filter.today, FORECAST_MONTH_COUNT);
      const countsByMonth = await countDueAssetsByMonth(reader, filter, endDate);
      const forecast = Array.from({ length: FORECAST_MONTH_COUNT }, (_, offset): ForecastMonth => {
        const monthStart = getMonthStart(filter.today, offset);
        return { monthStart, assetCount: countsByMonth[monthStart.slice(0, 7)] ?? 0 };
      });
      return { building, forecast, counts: await getMaintenanceCounts(reader, filter) };
    },
    { keepsPreviousData: true },
  );
}

export function useMaintenancePages(filter: MaintenanceFilter, group: MaintenanceGroup | null) {
  return usePagedQuery(['maintenancePages', filter, group], (reader, range) =>
    getMaintenancePage(reader, filter, group, range),
  );
}
