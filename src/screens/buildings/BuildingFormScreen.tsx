import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { useBuildingToEdit } from '../../hooks/buildings/useBuildings';
import type { ScreenProps } from '../../navigation/routes';
import { BuildingForm } from './components/BuildingForm';

export function BuildingFormScreen({ route }: ScreenProps<'BuildingForm'>) {
  const { projectId, buildingId } = route.params;
  const { t } = useTranslation();
  const query = useBuildingToEdit(buildingId);
  const title = buildingId === undefined ? t('buildings.newTitle') : t('buildings.edit');

  return (
    <QueryScreen title={title} query={query}>
      {(building) => <BuildingForm title={title} projectId={projectId} building={building} />}
    </QueryScreen>
  );
}
