import { assertIntact } from '../archive/archiveErrors';
import { createRoomMatchKey } from '../roomKeys';
import { createMediaPaths } from '../storagePaths';
import { createMatchKey } from '../textKeys';
import {
  type BackupManifest,
  type BuildingBackup,
  createBuildingEntryPath,
  listCaptures,
  listStoredMediaPaths,
  MANIFEST_PATH,
} from './backupFormat';

function listIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

function assertUnique(values: string[], description: string): void {
  assertIntact(new Set(values).size === values.length, `A ${description} is repeated`);
}

/** A null reference is valid. */
function assertReferences(references: (string | null)[], targets: string[], description: string) {
  const targetSet = new Set(targets);
  const unresolved = references.find((value) => value !== null && !targetSet.has(value));
  assertIntact(unresolved === undefined, `Unknown ${description} ${unresolved}`);
}

/** Throws `corrupt` unless the building's rows are unique and refer only to each other. */
export function assertBuildingIntegrity(backup: BuildingBackup): void {
  const { building, rooms, assets, evidence, links, drafts, importRuns } = backup;
  const captures = listCaptures(backup);

  const buildingIds = [...rooms, ...assets, ...importRuns].map((row) => row.buildingId);
  const roomIds = [...assets, ...captures].map((row) => row.roomId);
  const assetIds = [...links, ...drafts].map((row) => row.assetId);
  const evidenceIds = links.map((link) => link.evidenceId);
  assertReferences(buildingIds, [building.id], 'buildingId');
  assertReferences(roomIds, listIds(rooms), 'roomId');
  assertReferences(assetIds, listIds(assets), 'assetId');
  assertReferences(evidenceIds, listIds(evidence), 'evidenceId');

  const codeKeys = assets.map((asset) => createMatchKey(asset.code));
  const linkKeys = links.map((link) => `${link.evidenceId}/${link.assetId}`);
  assertUnique(codeKeys, 'code');
  assertUnique(linkKeys, 'link');
  assertUnique(rooms.map(createRoomMatchKey), 'room');

  assertIntact(
    assets.every((asset) => (asset.status === 'open') === (asset.statusConfirmedAt === null)),
    'statusConfirmedAt must be null exactly when status is open',
  );
  for (const { id, kind, filePath, thumbPath } of captures) {
    const expected = createMediaPaths(id, kind);
    assertIntact(
      filePath === expected.filePath && thumbPath === expected.thumbPath,
      `The media paths of capture ${id} do not derive from its id`,
    );
  }
}

/** Throws `corrupt` unless ids are unique and entryPaths are exactly those that the rows imply. */
export function assertArchiveIntegrity(
  manifest: BackupManifest,
  buildings: BuildingBackup[],
  entryPaths: string[],
): void {
  const projectIds = listIds(manifest.projects);
  const projectReferences = buildings.map(({ building }) => building.projectId);
  assertReferences(projectReferences, projectIds, 'projectId');

  const recordIds = buildings.flatMap((backup) => {
    const { building, rooms, assets, importRuns } = backup;
    return listIds([building, ...rooms, ...assets, ...importRuns, ...listCaptures(backup)]);
  });
  assertUnique([...projectIds, ...recordIds], 'record id');

  const expectedPaths = [
    MANIFEST_PATH,
    ...buildings.map(({ building }) => createBuildingEntryPath(building.id)),
    ...buildings.flatMap(listStoredMediaPaths),
  ];
  assertReferences(entryPaths, expectedPaths, 'entry path');
  assertReferences(expectedPaths, entryPaths, 'media path');
}
