import { listBuildingSummaries } from '../../database/buildings/buildingRepository';
import type { Reader } from '../../database/database';
import { getProject, listProjectSummaries } from '../../database/projects/projectRepository';
import { deleteProject } from '../../services/projects/deleteProject';
import { saveProject } from '../../services/projects/saveProject';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useWriteAction } from '../useWriteAction';

async function readProjectWithBuildings(reader: Reader, projectId: string) {
  return {
    project: await getProject(reader, projectId),
    buildings: await listBuildingSummaries(reader, projectId),
  };
}

export function useProjectSummaries() {
  return useDatabaseQuery(['projectSummaries'], listProjectSummaries);
}

export function useProjectWithBuildings(projectId: string) {
  return useDatabaseQuery(['projectWithBuildings', projectId], (reader) =>
    readProjectWithBuildings(reader, projectId),
  );
}

/** The data is null without a projectId, for a form that creates a project. */
export function useProjectToEdit(projectId: string | undefined) {
  return useDatabaseQuery(['projectToEdit', projectId], async (reader) =>
    projectId === undefined ? null : readProjectWithBuildings(reader, projectId),
  );
}

export function useSaveProject() {
  return useWriteAction(saveProject);
}

export function useDeleteProject() {
  return useWriteAction(deleteProject);
}
