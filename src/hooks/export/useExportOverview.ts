import { getExportOverview } from '../../database/handover/exportOverviewQueries';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useExportOverview(buildingId: string) {
  return useDatabaseQuery(['exportOverview', buildingId], (reader) =>
    getExportOverview(reader, buildingId),
  );
}
