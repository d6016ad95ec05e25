import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { FormTextField } from '../../../components/common/FormTextField';
import type { AssetDetails } from '../../../domain/entities';
import { DistinctValuePickerDialog } from './DistinctValuePickerDialog';
import { SuggestionChips } from './SuggestionChips';

interface SuggestionFieldProps {
  form: UseFormReturn<AssetDetails>;
  buildingId: string;
  name: 'type' | 'brand';
  nextName: keyof AssetDetails;
}

/** A text field that offers the building's existing values, while typing and from its arrow. */
export function SuggestionField({ form, buildingId, name, nextName }: SuggestionFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isPicking, setIsPicking] = useState(false);
  const label = t(`fields.${name}`);

  return (
    <View>
      <FormTextField
        form={form}
        name={name}
        nextName={nextName}
        label={label}
        autoCorrect={false}
        right={
          <TextInput.Icon
            icon="chevron-down"
            size={20}
            hitSlop={8}
            forceTextInputFocus={false}
            accessibilityLabel={t('assets.chooseValue', { label })}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {fieldState.isDirty && field.value ? (
        <SuggestionChips
          buildingId={buildingId}
          field={name}
          typedText={field.value}
          onSelect={field.onChange}
        />
      ) : null}
      {isPicking && (
        <DistinctValuePickerDialog
          buildingId={buildingId}
          field={name}
          selectedValue={field.value ?? undefined}
          onSelect={(value) => {
            field.onChange(value);
            setIsPicking(false);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
