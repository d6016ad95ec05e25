import type { Asset, Room } from '../entities';
import { groupItems } from '../groupItems';
import type { BuildingSurvey, Survey } from '../handover/survey';
import { calculateNextDueDate } from '../maintenance';
import type { ExportDelimiter } from '../settings';
import { type Steps, visitInSteps } from '../steps';
import { addImportedSuffix, ASSET_FIELDS, EXPORT_FIELDS, type ExportedAsset } from './assetFields';
import { formatCsvLine, writeCsv } from './writeCsv';

/** An asset stores no blank extras, so the order of the columns comes from the imported files. */
function* listExtraHeaders(buildings: BuildingSurvey[]): Steps<string[]> {
  const usedHeaders = new Set<string>();
  yield* visitInSteps(
    buildings.flatMap(({ assets }) => assets),
    (asset) => asset.extra.forEach((column) => usedHeaders.add(column[0])),
  );
  const importedHeaders = buildings
    .flatMap(({ importRuns }) => importRuns.flatMap((run) => run.headers))
    .flatMap((header) => [header, addImportedSuffix(header)])
    .filter((header) => usedHeaders.has(header));
  return [...new Set([...importedHeaders, ...usedHeaders])];
}

function hasAssetWithFloor({ rooms, assets }: BuildingSurvey): boolean {
  const roomIds = new Set(assets.map((asset) => asset.roomId));
  return rooms.some((room) => room.floor !== null && roomIds.has(room.id));
}

/** Returns the function that adds the related values to an asset of the building. */
function createAssetExporter(projectName: string, { building, rooms, links }: BuildingSurvey) {
  const roomsById = new Map<string | null, Room>(rooms.map((room) => [room.id, room]));
  const linksByAssetId = groupItems(links, (link) => link.assetId);
  return (asset: Asset): ExportedAsset => ({
    project: projectName,
    building: building.name,
    room: roomsById.get(asset.roomId)?.name ?? null,
    floor: roomsById.get(asset.roomId)?.floor ?? null,
    nextDueDate: calculateNextDueDate(asset.lastMaintenanceDate, asset.maintenanceIntervalMonths),
    evidenceCount: linksByAssetId.get(asset.id)?.length ?? 0,
    ...asset,
  });
}

/** Returns the text of the asset list, sorted by building and then by code. */
export function* writeAssetsCsv(
  { project, buildings }: Survey,
  delimiter: ExportDelimiter,
): Steps<string> {
  const extraHeaders = yield* listExtraHeaders(buildings);
  const fields = buildings.some(hasAssetWithFloor) ? ASSET_FIELDS : EXPORT_FIELDS;
  const lines = [writeCsv([[...fields.map(({ header }) => header), ...extraHeaders]], delimiter)];

  function appendLine(asset: ExportedAsset) {
    const extraValues = new Map(asset.extra);
    const fieldCells = fields.map(({ field }) => asset[field]);
    const extraCells = extraHeaders.map((header) => extraValues.get(header) ?? null);
    lines.push(formatCsvLine(fieldCells.concat(extraCells), delimiter));
  }

  for (const building of buildings) {
    const exportAsset = createAssetExporter(project.name, building);
    yield* visitInSteps(building.assets, (asset) => appendLine(exportAsset(asset)));
  }
  return lines.join('');
}
