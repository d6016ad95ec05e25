import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

import type { PlainDate } from '../../domain/entities';
import { TEXT_STYLES } from '../../theme/typography';
import type { DatePickerProps } from '../datePicker';

const MAX_WIDTH = 352;

interface DatePickerDialogProps extends DatePickerProps {
  selectedDate: PlainDate;
  children: ReactNode;
}

/** Adds a title and the Clear, Cancel and Confirm buttons to a picker that has none. */
export function DatePickerDialog({
  title,
  labels,
  selectedDate,
  onConfirm,
  onCancel,
  children,
}: DatePickerDialogProps) {
  const { colors } = useTheme();
  // On iOS, Paper applies width and maxWidth to different views, so the width must be a number.
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH);

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={[styles.dialog, { width, backgroundColor: colors.elevation.level3 }]}
      >
        <Dialog.Title style={styles.title}>{title}</Dialog.Title>
        <ScrollView bounces={false}>{children}</ScrollView>
        <Dialog.Actions style={styles.actions}>
          <Button
            style={styles.clearButton}
            contentStyle={styles.button}
            onPress={() => onConfirm(null)}
          >
            {labels.clear}
          </Button>
          <Button contentStyle={styles.button} onPress={onCancel}>
            {labels.cancel}
          </Button>
          <Button contentStyle={styles.button} onPress={() => onConfirm(selectedDate)}>
            {labels.confirm}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar needs 320 points, which the default margins would not leave on a small phone.
  dialog: {
    alignSelf: 'center',
    maxHeight: '100%',
    marginHorizontal: 0,
    borderRadius: 20,
  },
  title: { ...TEXT_STYLES.header, marginHorizontal: 16 },
  actions: { flexWrap: 'wrap', paddingHorizontal: 8, paddingBottom: 8 },
  clearButton: { marginRight: 'auto' },
  button: { minHeight: 48 },
});
