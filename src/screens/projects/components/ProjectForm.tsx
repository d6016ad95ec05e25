import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../../components/common/DeleteButton';
import { FormScreen } from '../../../components/common/FormScreen';
import { FormTextField } from '../../../components/common/FormTextField';
import { listBuildingContents } from '../../../components/dialogs/listBuildingContents';
import type { BuildingSummary } from '../../../database/buildings/buildingRepository';
import type { Project, ProjectDetails } from '../../../domain/entities';
import { projectSchema } from '../../../domain/validation';
import { useDeleteProject, useSaveProject } from '../../../hooks/projects/useProjects';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

const EMPTY_DETAILS: ProjectDetails = { name: '', client: null, reference: null, notes: null };

interface ProjectFormProps {
  title: string;
  /** Omitted to create a project. */
  project?: Project;
  buildings?: BuildingSummary[];
}

export function ProjectForm({ title, project, buildings = [] }: ProjectFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveProject = useSaveProject();
  const deleteProject = useDeleteProject();

  const form = useForm<ProjectDetails>({
    resolver: zodResolver(projectSchema),
    defaultValues: project ?? EMPTY_DETAILS,
  });
  const { guard, submitForm } = useFormSubmit(
    form,
    (details) => saveProject({ projectId: project?.id, details }),
    (projectId) => navigation.popTo('ProjectDetail', { projectId }),
  );

  return (
    <FormScreen title={title} guard={guard} onSave={submitForm}>
      <FormTextField
        form={form}
        name="name"
        nextName="client"
        label={t('fields.name')}
        isRequired
        autoFocus={!project}
      />
      <FormTextField
        form={form}
        name="client"
        nextName="reference"
        label={t('projects.client')}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="reference"
        nextName="notes"
        label={t('projects.reference')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField form={form} name="notes" label={t('fields.notes')} multiline />
      {project && (
        <DeleteButton
          label={t('projects.delete')}
          title={t('projects.deleteTitle')}
          message={t('projects.deleteMessage', { name: project.name })}
          consequences={[
            {
              icon: 'office-building-outline',
              text: t('common.buildingCount', { count: buildings.length }),
            },
            ...listBuildingContents(t, buildings),
          ]}
          deletedMessage={t('projects.deleted')}
          onDelete={() => deleteProject(project.id)}
          onDeleted={() => {
            guard.allowLeave();
            navigation.popToTop();
          }}
        />
      )}
    </FormScreen>
  );
}
