import { LIMITS } from '../../constants/limits';
import { cacheResults } from '../cacheResults';
import type { Evidence, EvidenceDraft } from '../entities';
import { createMediaPaths } from '../storagePaths';
import { createMatchKey } from '../textKeys';
import type { BuildingRows } from './backupFormat';

/** Returns the text that follows a copied project's name, such as `(copy)` or `(copy 2)`. */
export type CopySuffixFormatter = (copyNumber: number) => string;

/** Returns the same new id each time it is given the same id. */
export type IdMapper = (id: string) => string;

export function createIdMapper(createId: () => string): IdMapper {
  return cacheResults(() => createId());
}

/** Returns name with the lowest unused copy suffix, shortened to fit the project name limit. */
export function createCopyName(
  name: string,
  usedNames: string[],
  formatSuffix: CopySuffixFormatter,
): string {
  const usedKeys = new Set(usedNames.map(createMatchKey));
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = ` ${formatSuffix(copyNumber)}`;
    const prefix = name.slice(0, LIMITS.projectNameLength - suffix.length);
    // Shortening can leave the first half of a surrogate pair.
    const copyName = prefix.replace(/[\ud800-\udbff]$/, '').trimEnd() + suffix;
    if (!usedKeys.has(createMatchKey(copyName))) {
      return copyName;
    }
  }
}

/** Returns the rows, in the same order, with every id, reference and media path replaced. */
export function mapBuildingIds(rows: BuildingRows, mapId: IdMapper): BuildingRows {
  const buildingId = mapId(rows.building.id);
  const mapOptionalId = (id: string | null) => (id === null ? null : mapId(id));

  function mapCapture<Capture extends Evidence | EvidenceDraft>(capture: Capture): Capture {
    const id = mapId(capture.id);
    return { ...capture, id, roomId: mapId(capture.roomId), ...createMediaPaths(id, capture.kind) };
  }

  return {
    building: { ...rows.building, id: buildingId, projectId: mapId(rows.building.projectId) },
    rooms: rows.rooms.map((room) => ({ ...room, id: mapId(room.id), buildingId })),
    assets: rows.assets.map((asset) => ({
      ...asset,
      id: mapId(asset.id),
      buildingId,
      roomId: mapOptionalId(asset.roomId),
    })),
    evidence: rows.evidence.map(mapCapture),
    links: rows.links.map((link) => ({
      evidenceId: mapId(link.evidenceId),
      assetId: mapId(link.assetId),
    })),
    drafts: rows.drafts.map((draft) => ({
      ...mapCapture(draft),
      assetId: mapOptionalId(draft.assetId),
    })),
    importRuns: rows.importRuns.map((run) => ({ ...run, id: mapId(run.id), buildingId })),
  };
}
