import { useTranslation } from 'react-i18next';

import { AppIconButton } from '../../components/common/AppIconButton';
import { AppText } from '../../components/common/AppText';
import { CountTiles } from '../../components/common/CountTiles';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ASSET_STATUSES } from '../../domain/entities';
import { useDashboard } from '../../hooks/buildings/useDashboard';
import type { ScreenProps } from '../../navigation/routes';
import { STATUS_TONES } from '../../theme/tones';
import { BuildingProgressCard } from './components/BuildingProgressCard';
import { DashboardTiles } from './components/DashboardTiles';
import { NextStepCard } from './components/NextStepCard';

export function BuildingDashboardScreen({ navigation, route }: ScreenProps<'BuildingDashboard'>) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const query = useDashboard(buildingId);
  const building = query.data?.building;

  return (
    <Screen
      title={building?.name ?? t('buildings.title')}
      subtitle={building?.projectName}
      actions={
        building && (
          <AppIconButton
            icon="pencil-outline"
            label={t('buildings.edit')}
            onPress={() =>
              navigation.navigate('BuildingForm', { projectId: building.projectId, buildingId })
            }
          />
        )
      }
    >
      <QueryContent query={query}>
        {(dashboard) => (
          <ScrollContent>
            <BuildingProgressCard building={dashboard.building} />
            <CountTiles
              tiles={ASSET_STATUSES.map((status) => ({
                label: t(`shortStatus.${status}`),
                fullLabel: t(`status.${status}`),
                count: dashboard.building[status],
                tone: STATUS_TONES[status],
                onPress: () => navigation.navigate('Assets', { buildingId, status }),
              }))}
            />
            <NextStepCard dashboard={dashboard} />
            <DashboardTiles dashboard={dashboard} />
            {dashboard.building.notes !== null && (
              <AppText variant="secondary">{dashboard.building.notes}</AppText>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
