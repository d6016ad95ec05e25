import type { ExportedAsset } from '../../domain/csv/assetFields';
import type { Building } from '../../domain/entities';
import type { ExportScope } from '../../domain/exportScope';
import { selectAssetsInPages } from '../assets/assetPages';
import { ASSET_COLUMNS, type AssetRow, parseAssetRow } from '../assets/assetTable';
import type { Reader } from '../database';
import { listImportRuns } from '../import-runs/importRunRepository';
import { resolveScope } from './resolveScope';

type RelatedValues = Pick<ExportedAsset, 'room' | 'floor' | 'nextDueDate' | 'evidenceCount'>;

interface AssetCsvData {
  /** The name of the scope's building or project. */
  scopeName: string;
  /** Sorted by building, then code. */
  assets: ExportedAsset[];
  /** The headers of each building's imports, oldest first. */
  importedHeaders: string[];
}

const RESULT_COLUMNS = [
  ...ASSET_COLUMNS,
  'nextDueDate',
  '(SELECT name FROM rooms WHERE rooms.id = assets.roomId) AS room',
  '(SELECT floor FROM rooms WHERE rooms.id = assets.roomId) AS floor',
  '(SELECT count(*) FROM evidenceLinks WHERE assetId = assets.id) AS evidenceCount',
];

function listExportedAssets(reader: Reader, projectName: string, building: Building) {
  return selectAssetsInPages(
    reader,
    building.id,
    RESULT_COLUMNS,
    (row: AssetRow & RelatedValues): ExportedAsset =>
      Object.assign(parseAssetRow(row), {
        project: projectName,
        building: building.name,
        room: row.room,
        floor: row.floor,
        nextDueDate: row.nextDueDate,
        evidenceCount: row.evidenceCount,
      }),
  );
}

export async function getAssetCsvData(reader: Reader, scope: ExportScope): Promise<AssetCsvData> {
  const { scopeName, project, buildings } = await resolveScope(reader, scope);
  let assets: ExportedAsset[] = [];
  let importedHeaders: string[] = [];
  for (const building of buildings) {
    assets = assets.concat(await listExportedAssets(reader, project.name, building));
    const runs = await listImportRuns(reader, building.id);
    importedHeaders = importedHeaders.concat(runs.reverse().flatMap((run) => run.headers));
  }
  return { scopeName, assets, importedHeaders };
}
