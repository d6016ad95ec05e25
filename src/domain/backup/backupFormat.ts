import type { Evidence, EvidenceDraft, Project, Timestamp } from '../entities';
import type { BuildingSurvey } from '../handover/survey';
import { listMediaPaths } from '../storagePaths';

/** Increment it when an older app could not restore everything that this app writes. */
export const BACKUP_FORMAT_VERSION = 1;

/** The first entry, by which even a truncated backup is recognized. */
export const MANIFEST_PATH = 'walkdown-backup.json';

export interface BackupManifest {
  formatVersion: number;
  appVersion: string;
  createdAt: Timestamp;
  projects: Project[];
  buildingIds: string[];
}

export interface BuildingRows extends BuildingSurvey {
  drafts: EvidenceDraft[];
}

/** The content of a building's entry. */
export interface BuildingBackup extends BuildingRows {
  /** Media paths that a row refers to, but whose file was missing from the phone. */
  missingPaths: string[];
}

export interface ProjectBackup {
  project: Project;
  buildings: BuildingBackup[];
}

export function createBuildingEntryPath(buildingId: string): string {
  return `buildings/${buildingId}.json`;
}

export function listCaptures(rows: BuildingRows): (Evidence | EvidenceDraft)[] {
  return [...rows.evidence, ...rows.drafts];
}

/** Returns the paths of the building's media entries, which equal those in the documents directory. */
export function listStoredMediaPaths(building: BuildingBackup): string[] {
  const missingPaths = new Set(building.missingPaths);
  return listMediaPaths(listCaptures(building)).filter((path) => !missingPaths.has(path));
}

/** Counts the photos and videos whose media file or thumbnail is missing. */
export function countIncompleteCaptures(building: BuildingBackup): number {
  const missingPaths = new Set(building.missingPaths);
  return listCaptures(building).filter(
    ({ filePath, thumbPath }) => missingPaths.has(filePath) || missingPaths.has(thumbPath),
  ).length;
}
