import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { IconBadge } from '../../../components/common/IconBadge';
import { IconLabel } from '../../../components/common/IconLabel';
import { ProgressCard } from '../../../components/common/ProgressCard';
import type { ProjectSummary } from '../../../database/projects/projectRepository';
import { useRelativeDayFormatter } from '../../../hooks/useRelativeDayFormatter';

interface ProjectCardProps {
  project: ProjectSummary;
  onPress: () => void;
}

export function ProjectCard({ project, onPress }: ProjectCardProps) {
  const { t } = useTranslation();
  const formatRelativeDay = useRelativeDayFormatter();
  return (
    <ProgressCard
      title={project.name}
      subtitle={project.client}
      leading={<IconBadge icon="briefcase-outline" />}
      counts={project}
      onPress={onPress}
    >
      <IconLabel
        icon="office-building-outline"
        text={t('common.buildingCount', { count: project.buildingCount })}
      />
      <AppText variant="secondary">
        {t('projects.changed', { date: formatRelativeDay(project.updatedAt) })}
      </AppText>
    </ProgressCard>
  );
}
