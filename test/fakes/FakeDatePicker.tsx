import { Button, TextInput, View } from 'react-native';

import type { DatePickerProps } from '../../src/device/datePicker';

/** Changing the text of `date-picker` confirms that text as the date. */
export function FakeDatePicker({ value, labels, onConfirm, onCancel }: DatePickerProps) {
  return (
    <View>
      <TextInput testID="date-picker" value={value ?? ''} onChangeText={onConfirm} />
      <Button title={labels.clear} onPress={() => onConfirm(null)} />
      <Button title={labels.cancel} onPress={onCancel} />
    </View>
  );
}
