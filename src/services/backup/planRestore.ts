import { hasAnyCapture, listProjects } from '../../database/backup/backupRepository';
import { listCaptures, type ProjectBackup } from '../../domain/backup/backupFormat';
import { type CopySuffixFormatter, createCopyName } from '../../domain/backup/copyProjectBackup';
import type { DatabaseContext } from '../serviceContext';

export interface PlannedProject extends ProjectBackup {
  /** The name of the copy, or null when the project keeps its ids and name. */
  copyName: string | null;
}

/** Decides which projects become a copy: those whose id or media files the phone already has. */
export function planRestore(
  { database }: DatabaseContext,
  projects: ProjectBackup[],
  formatCopySuffix: CopySuffixFormatter,
): Promise<PlannedProject[]> {
  return database.read(async (reader) => {
    const storedProjects = await listProjects(reader);
    const usedNames = [...storedProjects, ...projects.map(({ project }) => project)].map(
      (project) => project.name,
    );
    const plan: PlannedProject[] = [];
    for (const { project, buildings } of projects) {
      const captureIds = buildings.flatMap(listCaptures).map((capture) => capture.id);
      const isCopy =
        storedProjects.some(({ id }) => id === project.id) ||
        (await hasAnyCapture(reader, captureIds));
      const copyName = isCopy ? createCopyName(project.name, usedNames, formatCopySuffix) : null;
      usedNames.push(copyName ?? project.name);
      plan.push({ project, buildings, copyName });
    }
    return plan;
  });
}
