import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { RadioCard } from '../../../components/common/RadioCard';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SectionHeader } from '../../../components/common/SectionHeader';
import type { ProjectSummary } from '../../../database/projects/projectRepository';
import { calculateProgress, sumStatusCounts } from '../../../domain/status';
import { joinDetails } from '../../../i18n/formatters';
import { layoutStyles } from '../../../theme/layoutStyles';

interface BackupScopePickerProps {
  projects: ProjectSummary[];
  /** Null selects all projects. */
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

export function BackupScopePicker({ projects, projectId, onChange }: BackupScopePickerProps) {
  const { t } = useTranslation();
  const formatAssetCount = (summaries: ProjectSummary[]) =>
    t('common.assetCount', { count: calculateProgress(sumStatusCounts(summaries)).assetCount });

  return (
    <ScrollContent>
      <AppText color="secondaryText">{t('backup.intro')}</AppText>
      <View role="radiogroup" aria-label={t('backup.scope')} style={layoutStyles.stack}>
        <SectionHeader title={t('backup.scope')} />
        <RadioCard
          icon="folder-multiple-outline"
          title={t('backup.allProjects')}
          subtitle={joinDetails([
            t('backup.projectCount', { count: projects.length }),
            formatAssetCount(projects),
          ])}
          isSelected={projectId === null}
          onSelect={() => onChange(null)}
        />
        <SectionHeader title={t('backup.oneProject')} />
        {projects.map((project) => (
          <RadioCard
            key={project.id}
            icon="folder-outline"
            title={project.name}
            subtitle={joinDetails([
              t('common.buildingCount', { count: project.buildingCount }),
              formatAssetCount([project]),
            ])}
            isSelected={projectId === project.id}
            onSelect={() => onChange(project.id)}
          />
        ))}
      </View>
    </ScrollContent>
  );
}
