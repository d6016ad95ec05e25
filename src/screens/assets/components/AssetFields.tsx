import { memo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../../components/common/FieldRow';
import { FormTextField } from '../../../components/common/FormTextField';
import { SectionHeader } from '../../../components/common/SectionHeader';
import type { AssetDetails } from '../../../domain/entities';
import { ConditionField } from './ConditionField';
import { LastMaintenanceField } from './LastMaintenanceField';
import { NextDueNotice } from './NextDueNotice';
import { RoomField } from './RoomField';
import { SuggestionField } from './SuggestionField';

const IDENTIFIER_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface AssetFieldsProps {
  form: UseFormReturn<AssetDetails>;
  buildingId: string;
  /** A new asset starts with its identification, an existing one with what the survey records. */
  isNew: boolean;
}

export const AssetFields = memo(function AssetFields({
  form,
  buildingId,
  isNew,
}: AssetFieldsProps) {
  const { t } = useTranslation();

  const surveyFields = (
    <>
      <ConditionField form={form} />
      <FormTextField form={form} name="notes" label={t('fields.notes')} multiline />
    </>
  );

  return (
    <>
      {!isNew && surveyFields}
      <SectionHeader title={t('assets.identification')} />
      <FieldRow>
        <FormTextField
          form={form}
          name="code"
          nextName="type"
          label={t('fields.code')}
          isRequired
          selectTextOnFocus={isNew}
          {...IDENTIFIER_PROPS}
        />
        <SuggestionField form={form} buildingId={buildingId} name="type" nextName="name" />
      </FieldRow>
      <FormTextField form={form} name="name" label={t('fields.name')} isRequired />
      <RoomField form={form} buildingId={buildingId} />
      {isNew && surveyFields}

      <SectionHeader title={t('assets.nameplate')} />
      <FieldRow>
        <SuggestionField form={form} buildingId={buildingId} name="brand" nextName="model" />
        <FormTextField
          form={form}
          name="model"
          nextName="serialNumber"
          label={t('fields.model')}
          {...IDENTIFIER_PROPS}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          form={form}
          name="serialNumber"
          nextName="installYear"
          label={t('fields.serialNumber')}
          {...IDENTIFIER_PROPS}
        />
        <FormTextField
          form={form}
          name="installYear"
          nextName="maintenanceIntervalMonths"
          label={t('fields.installYear')}
          inputMode="numeric"
        />
      </FieldRow>

      <SectionHeader title={t('maintenance.title')} />
      <FieldRow>
        <FormTextField
          form={form}
          name="maintenanceIntervalMonths"
          label={t('fields.maintenanceIntervalMonths')}
          inputMode="numeric"
        />
        <LastMaintenanceField form={form} />
      </FieldRow>
      <NextDueNotice form={form} />
    </>
  );
});
