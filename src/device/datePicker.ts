import type { PlainDate } from '../domain/entities';
import type { Language } from '../domain/settings';

/** The picker opens on mount and calls either onConfirm or onCancel once. */
export interface DatePickerProps {
  title: string;
  value: PlainDate | null;
  maximumDate: PlainDate;
  language: Language;
  labels: { confirm: string; clear: string; cancel: string };
  /** date is null when the user clears the value. */
  onConfirm: (date: PlainDate | null) => void;
  onCancel: () => void;
}
