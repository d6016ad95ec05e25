import { useState } from 'react';

import type { PickerOption } from '../../../components/dialogs/OptionList';
import { OptionPickerDialog } from '../../../components/dialogs/OptionPickerDialog';
import type { IconName } from '../../../theme/icons';
import { SettingsRow } from './SettingsRow';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ icon, title, options, value, onChange }: ChoiceRowProps<Value>) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label ?? ''}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionPickerDialog
          title={title}
          options={options}
          selectedValue={value}
          onSelect={(selectedValue) => {
            setIsPicking(false);
            onChange(selectedValue);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
