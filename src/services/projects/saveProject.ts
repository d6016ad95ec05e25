import {
  getProject,
  insertProjects,
  updateProject,
} from '../../database/projects/projectRepository';
import type { ProjectDetails } from '../../domain/entities';
import type { DatabaseContext } from '../serviceContext';

interface SaveProjectInput {
  /** Omitted to create a project. */
  projectId?: string;
  details: ProjectDetails;
}

/** Returns the id of the project. */
export function saveProject(
  { database, getNow, createId }: DatabaseContext,
  { projectId, details }: SaveProjectInput,
): Promise<string> {
  return database.write(async (transaction) => {
    const now = getNow().toISOString();
    if (projectId === undefined) {
      const id = createId();
      await insertProjects(transaction, [{ ...details, id, createdAt: now, updatedAt: now }]);
      return id;
    }
    const project = await getProject(transaction, projectId);
    await updateProject(transaction, { ...project, ...details, updatedAt: now });
    return projectId;
  });
}
