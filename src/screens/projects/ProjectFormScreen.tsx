import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { useProjectToEdit } from '../../hooks/projects/useProjects';
import type { ScreenProps } from '../../navigation/routes';
import { ProjectForm } from './components/ProjectForm';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const query = useProjectToEdit(projectId);
  const title = projectId === undefined ? t('projects.newTitle') : t('projects.edit');

  return (
    <QueryScreen title={title} query={query}>
      {(stored) => <ProjectForm title={title} {...stored} />}
    </QueryScreen>
  );
}
