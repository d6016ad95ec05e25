import type { Asset, Room } from '../entities';
import { groupItems } from '../groupItems';
import type { BuildingSurvey, Survey } from '../handover/survey';
import { calculateNextDueDate } from '../maintenance';
import type { ExportDelimiter } from '../settings';
import { scaleSteps, type Steps, visitInSteps } from '../steps';
import { addImportedSuffix, ASSET_FIELDS, EXPORT_FIELDS, type ExportedAsset } from './assetFields';
import { formatCsvLine, writeCsv } from './writeCsv';

/** An asset stores no blank extras, so the order of the columns comes from the imported files. */
function sortExtraHeaders(usedHeaders: Set<string>, buildings: BuildingSurvey[]): string[] {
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

/** Returns the function that adds the related values to an asset of the survey. */
function createAssetExporter({ project, buildings }: Survey) {
  const buildingNames = new Map(buildings.map(({ building }) => [building.id, building.name]));
  const rooms = buildings.flatMap((survey) => survey.rooms);
  const roomsById = new Map<string | null, Room>(rooms.map((room) => [room.id, room]));
  const links = buildings.flatMap((survey) => survey.links);
  const linksByAssetId = groupItems(links, (link) => link.assetId);
  return (asset: Asset): ExportedAsset => ({
    project: project.name,
    building: buildingNames.get(asset.buildingId) ?? '',
    room: roomsById.get(asset.roomId)?.name ?? null,
    floor: roomsById.get(asset.roomId)?.floor ?? null,
    nextDueDate: calculateNextDueDate(asset.lastMaintenanceDate, asset.maintenanceIntervalMonths),
    evidenceCount: linksByAssetId.get(asset.id)?.length ?? 0,
    ...asset,
  });
}

/** Returns the text of the asset list, sorted by building and then by code. */
export function* writeAssetsCsv(survey: Survey, delimiter: ExportDelimiter): Steps<string> {
  const { buildings } = survey;
  const assets = buildings.flatMap((building) => building.assets);
  const usedHeaders = new Set<string>();
  const collectHeaders = (asset: Asset) =>
    asset.extra.forEach((column) => usedHeaders.add(column[0]));
  yield* scaleSteps(visitInSteps(assets, collectHeaders), 0, 0.1);

  const extraHeaders = sortExtraHeaders(usedHeaders, buildings);
  const fields = buildings.some(hasAssetWithFloor) ? ASSET_FIELDS : EXPORT_FIELDS;
  const lines = [writeCsv([[...fields.map(({ header }) => header), ...extraHeaders]], delimiter)];

  const exportAsset = createAssetExporter(survey);
  const appendLine = (asset: Asset) => {
    const exportedAsset = exportAsset(asset);
    const extraValues = new Map(asset.extra);
    const fieldCells = fields.map(({ field }) => exportedAsset[field]);
    const extraCells = extraHeaders.map((header) => extraValues.get(header) ?? null);
    lines.push(formatCsvLine(fieldCells.concat(extraCells), delimiter));
  };
  yield* scaleSteps(visitInSteps(assets, appendLine), 0.1, 1);
  return lines.join('');
}
