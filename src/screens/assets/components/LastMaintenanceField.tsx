import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PickerField } from '../../../components/common/PickerField';
import type { AssetDetails } from '../../../domain/entities';
import { useFieldErrorText } from '../../../hooks/useFieldErrorText';
import { useFormatters, useLanguage } from '../../../hooks/useFormatters';
import { useServiceContext } from '../../../hooks/useSession';
import { useToday } from '../../../hooks/useToday';

export function LastMaintenanceField({ form }: { form: UseFormReturn<AssetDetails> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const today = useToday();
  const { DatePicker } = useServiceContext();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'lastMaintenanceDate',
  });
  const errorText = useFieldErrorText(fieldState.error);
  const [isPicking, setIsPicking] = useState(false);
  const label = t('fields.lastMaintenanceDate');

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-blank-outline"
        valueText={field.value === null ? null : formatDate(field.value)}
        errorText={errorText}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}
      />
      {isPicking && (
        <DatePicker
          title={label}
          value={field.value}
          maximumDate={today}
          language={language}
          labels={{
            confirm: t('common.done'),
            clear: t('common.clear'),
            cancel: t('common.cancel'),
          }}
          onConfirm={(date) => {
            field.onChange(date);
            setIsPicking(false);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
