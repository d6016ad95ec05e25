import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import type { DatePickerProps } from '../../src/device/datePicker';
import { DatePickerDialog } from '../../src/device/expo/DatePickerDialog';

/** The dialog of the iOS picker around the browser's date input, whose test ID is `date-picker`. */
export function BrowserDatePicker(props: DatePickerProps) {
  const { title, value, maximumDate } = props;
  const { colors, dark, fonts } = useTheme();
  const [date, setDate] = useState(value ?? maximumDate);

  return (
    <DatePickerDialog {...props} selectedDate={date}>
      <input
        type="date"
        aria-label={title}
        data-testid="date-picker"
        defaultValue={date}
        max={maximumDate}
        required
        onChange={({ target }) => target.validity.valid && setDate(target.value)}
        style={{
          margin: '0 16px 16px',
          padding: 14,
          border: `1px solid ${colors.outline}`,
          borderRadius: 10,
          background: 'none',
          color: colors.onSurface,
          colorScheme: dark ? 'dark' : 'light',
          fontFamily: fonts.bodyLarge.fontFamily,
          fontSize: 16,
        }}
      />
    </DatePickerDialog>
  );
}
