import { listImportRuns } from '../../database/import-runs/importRunRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useImportRuns(buildingId: string) {
  return useDatabaseQuery(['importRuns', buildingId], (reader) =>
    listImportRuns(reader, buildingId),
  );
}
