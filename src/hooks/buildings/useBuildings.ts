import { getBuilding, getBuildingSummary } from '../../database/buildings/buildingRepository';
import { deleteBuilding } from '../../services/buildings/deleteBuilding';
import { saveBuilding } from '../../services/buildings/saveBuilding';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useWriteAction } from '../useWriteAction';

export function useBuilding(buildingId: string) {
  return useDatabaseQuery(['building', buildingId], (reader) => getBuilding(reader, buildingId));
}

export function useBuildingSummary(buildingId: string) {
  return useDatabaseQuery(['buildingSummary', buildingId], (reader) =>
    getBuildingSummary(reader, buildingId),
  );
}

/** The data is null without a buildingId, for a form that creates a building. */
export function useBuildingToEdit(buildingId: string | undefined) {
  return useDatabaseQuery(['buildingToEdit', buildingId], async (reader) =>
    buildingId === undefined ? null : getBuildingSummary(reader, buildingId),
  );
}

export function useSaveBuilding() {
  return useWriteAction(saveBuilding);
}

export function useDeleteBuilding() {
  return useWriteAction(deleteBuilding);
}
