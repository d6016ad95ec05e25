import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { formatPlainDate, parsePlainDate } from '../../domain/plainDate';
import type { DatePickerProps } from '../datePicker';
import { DatePickerDialog } from './DatePickerDialog';

export function IosDatePicker(props: DatePickerProps) {
  const { value, maximumDate, language } = props;
  const { colors, dark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value ?? maximumDate);

  return (
    <DatePickerDialog {...props} selectedDate={selectedDate}>
      <DateTimePicker
        testID="date-picker"
        style={styles.calendar}
        mode="date"
        display="inline"
        value={parsePlainDate(selectedDate)}
        maximumDate={parsePlainDate(maximumDate)}
        locale={language}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(formatPlainDate(date))}
      />
    </DatePickerDialog>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
