import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatPlainDate, parsePlainDate } from '../../domain/plainDate';
import type { DatePickerProps } from '../datePicker';

/** Opens the system dialog, which has no title and shows its calendar in the phone's language. */
export function AndroidDatePicker({
  value,
  maximumDate,
  labels,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const confirmDate = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parsePlainDate(value ?? maximumDate),
      maximumDate: parsePlainDate(maximumDate),
      positiveButton: { label: labels.confirm },
      neutralButton: { label: labels.clear },
      negativeButton: { label: labels.cancel },
      onValueChange: (_event, date) => confirmDate(formatPlainDate(date)),
      onNeutralButtonPress: () => confirmDate(null),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );

  useEffect(() => openDialog(), []);

  return null;
}
