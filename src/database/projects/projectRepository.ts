import type { Project, Timestamp } from '../../domain/entities';
import { requireRecord } from '../../domain/errors';
import type { StatusCounts } from '../../domain/status';
import { insertRows, updateRows } from '../bulkWrite';
import type { Reader, Transaction } from '../database';
import { selectStatusCounts } from '../sqlFragments';

export interface ProjectSummary extends Project, StatusCounts {
  buildingCount: number;
}

const PROJECT_MAPPING = {
  tableName: 'projects',
  columns: ['id', 'name', 'client', 'reference', 'notes', 'createdAt', 'updatedAt'] as const,
  createRow: (project: Project) => project,
};

export async function getProject(reader: Reader, projectId: string): Promise<Project> {
  const [project] = await reader.getAll<Project>('SELECT * FROM projects WHERE id = ?', [
    projectId,
  ]);
  return requireRecord(project, 'Project', projectId);
}

/** The most recently changed project is first. */
export function listProjectSummaries(reader: Reader): Promise<ProjectSummary[]> {
  const projectBuildings = 'FROM buildings WHERE buildings.projectId = projects.id';
  return reader.getAll(`
    SELECT projects.*,
      (SELECT count(*) ${projectBuildings}) AS buildingCount,
      ${selectStatusCounts(`assets.buildingId IN (SELECT id ${projectBuildings})`)}
    FROM projects ORDER BY updatedAt DESC, rowid DESC`);
}

export function insertProjects(transaction: Transaction, projects: Project[]): Promise<void> {
  return insertRows(transaction, PROJECT_MAPPING, projects);
}

export function updateProject(transaction: Transaction, project: Project): Promise<void> {
  return updateRows(transaction, PROJECT_MAPPING, [project]);
}

/** Sets the last changed date of the project that contains the building. */
export function markProjectChanged(
  transaction: Transaction,
  buildingId: string,
  now: Timestamp,
): Promise<void> {
  return transaction.run(
    'UPDATE projects SET updatedAt = ? WHERE id = (SELECT projectId FROM buildings WHERE id = ?)',
    [now, buildingId],
  );
}

/** The project must have no buildings. */
export function deleteProjectRow(transaction: Transaction, projectId: string): Promise<void> {
  return transaction.run('DELETE FROM projects WHERE id = ?', [projectId]);
}
