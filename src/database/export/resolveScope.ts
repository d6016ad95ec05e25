import type { ExportScope } from '../../domain/exportScope';
import { getBuilding, listBuildings } from '../buildings/buildingRepository';
import type { Reader } from '../database';
import { getProject } from '../projects/projectRepository';

/** Returns the project and the buildings that scope covers. */
export async function resolveScope(reader: Reader, scope: ExportScope) {
  if (scope.kind === 'project') {
    const project = await getProject(reader, scope.projectId);
    return { scopeName: project.name, project, buildings: await listBuildings(reader, project.id) };
  }
  const building = await getBuilding(reader, scope.buildingId);
  const project = await getProject(reader, building.projectId);
  return { scopeName: building.name, project, buildings: [building] };
}
