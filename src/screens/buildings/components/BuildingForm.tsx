import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../../components/common/DeleteButton';
import { FieldRow } from '../../../components/common/FieldRow';
import { FormScreen } from '../../../components/common/FormScreen';
import { FormTextField } from '../../../components/common/FormTextField';
import { listBuildingContents } from '../../../components/dialogs/listBuildingContents';
import type { BuildingSummary } from '../../../database/buildings/buildingRepository';
import type { BuildingDetails } from '../../../domain/entities';
import { createBuildingSchema } from '../../../domain/validation';
import { useDeleteBuilding, useSaveBuilding } from '../../../hooks/buildings/useBuildings';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

const EMPTY_DETAILS: BuildingDetails = {
  name: '',
  address: null,
  yearBuilt: null,
  floors: null,
  notes: null,
};

interface BuildingFormProps {
  title: string;
  projectId: string;
  /** Null to create a building. */
  building: BuildingSummary | null;
}

export function BuildingForm({ title, projectId, building }: BuildingFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveBuilding = useSaveBuilding();
  const deleteBuilding = useDeleteBuilding();

  const form = useForm<BuildingDetails>({
    resolver: zodResolver(createBuildingSchema(useToday())),
    defaultValues: building ?? EMPTY_DETAILS,
  });
  const { guard, submitForm } = useFormSubmit(
    form,
    (details) => saveBuilding({ projectId, buildingId: building?.id, details }),
    (buildingId) => navigation.popTo('BuildingDashboard', { buildingId }),
  );

  return (
    <FormScreen title={title} guard={guard} onSave={submitForm}>
      <FormTextField
        form={form}
        name="name"
        nextName="address"
        label={t('fields.name')}
        isRequired
        autoFocus={!building}
      />
      <FormTextField
        form={form}
        name="address"
        nextName="yearBuilt"
        label={t('buildings.address')}
        autoCapitalize="words"
      />
      <FieldRow>
        <FormTextField
          form={form}
          name="yearBuilt"
          nextName="floors"
          label={t('buildings.yearBuilt')}
          inputMode="numeric"
        />
        <FormTextField
          form={form}
          name="floors"
          nextName="notes"
          label={t('buildings.floors')}
          inputMode="numeric"
        />
      </FieldRow>
      <FormTextField form={form} name="notes" label={t('fields.notes')} multiline />
      {building && (
        <DeleteButton
          label={t('buildings.delete')}
          title={t('buildings.deleteTitle')}
          message={t('buildings.deleteMessage', { name: building.name })}
          consequences={listBuildingContents(t, [building])}
          deletedMessage={t('buildings.deleted')}
          onDelete={() => deleteBuilding(building.id)}
          onDeleted={() => {
            guard.allowLeave();
            navigation.popTo('ProjectDetail', { projectId });
          }}
        />
      )}
    </FormScreen>
  );
}
