import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddButton } from '../../components/common/AddButton';
import { AppButton } from '../../components/common/AppButton';
import { AppIconButton } from '../../components/common/AppIconButton';
import { AppList } from '../../components/common/AppList';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { DraftNotice } from '../../components/evidence/DraftNotice';
import { useProjectSummaries } from '../../hooks/projects/useProjects';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/dimensions';
import { DisclaimerNotice } from './components/DisclaimerNotice';
import { ProjectCard } from './components/ProjectCard';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>) {
  const { t } = useTranslation();
  const query = useProjectSummaries();
  const createProject = () => navigation.navigate('ProjectForm', {});

  return (
    <Screen
      title={t('common.appName')}
      leadingButton="none"
      actions={
        <AppIconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      floatingButton={
        Boolean(query.data?.length) && (
          <AddButton label={t('projects.create')} onPress={createProject} />
        )
      }
    >
      <DisclaimerNotice />
      <DraftNotice />
      <QueryContent query={query}>
        {(projects) =>
          projects.length === 0 ? (
            <EmptyState
              illustration="building"
              title={t('projects.emptyTitle')}
              message={t('projects.emptyMessage')}
            >
              <AppButton icon="plus" label={t('projects.create')} onPress={createProject} />
              <AppButton
                variant="text"
                label={t('projects.restoreBackup')}
                onPress={() => navigation.navigate('Restore')}
              />
            </EmptyState>
          ) : (
            <AppList
              data={projects}
              keyExtractor={(project) => project.id}
              ListHeaderComponent={
                <AppText role="heading" variant="figure" style={styles.heading}>
                  {t('projects.heading')}
                </AppText>
              }
              renderItem={({ item: project }) => (
                <ProjectCard
                  project={project}
                  onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
                />
              )}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm, marginBottom: SPACING.md },
});
