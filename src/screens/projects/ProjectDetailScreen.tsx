import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '../../components/common/AddButton';
import { AppButton } from '../../components/common/AppButton';
import { AppIconButton } from '../../components/common/AppIconButton';
import { AppList } from '../../components/common/AppList';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useProjectWithBuildings } from '../../hooks/projects/useProjects';
import type { ScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { BuildingCard } from './components/BuildingCard';
import { ProjectSummaryCard } from './components/ProjectSummaryCard';

export function ProjectDetailScreen({ navigation, route }: ScreenProps<'ProjectDetail'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const query = useProjectWithBuildings(projectId);
  const addBuilding = () => navigation.navigate('BuildingForm', { projectId });

  return (
    <Screen
      title={t('projects.detailTitle')}
      actions={
        <AppIconButton
          icon="pencil-outline"
          label={t('projects.edit')}
          onPress={() => navigation.navigate('ProjectForm', { projectId })}
        />
      }
      floatingButton={
        Boolean(query.data?.buildings.length) && (
          <AddButton label={t('buildings.add')} onPress={addBuilding} />
        )
      }
    >
      <QueryContent query={query}>
        {({ project, buildings }) => (
          <AppList
            data={buildings}
            keyExtractor={(building) => building.id}
            ListHeaderComponent={
              <View style={layoutStyles.listHeader}>
                <ProjectSummaryCard project={project} buildings={buildings} />
                {buildings.length > 0 && <SectionHeader title={t('buildings.heading')} />}
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                illustration="addBuilding"
                title={t('buildings.emptyTitle')}
                message={t('buildings.emptyMessage')}
              >
                <AppButton icon="plus" label={t('buildings.add')} onPress={addBuilding} />
              </EmptyState>
            }
            renderItem={({ item: building }) => (
              <BuildingCard
                building={building}
                onPress={() =>
                  navigation.navigate('BuildingDashboard', { buildingId: building.id })
                }
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
