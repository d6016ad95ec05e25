import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorText'
> {
  form: UseFormReturn<Values>;
  name: FieldPath<Values>;
  /** The field that the return key focuses. */
  nextName?: FieldPath<Values>;
}

/** Edits a text or number field as text; the form's schema converts the text on submit. */
export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextName,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const { t } = useTranslation();
  const returnKeyLabel = nextName ? t('common.next') : t('common.done');
  const errorText = useFieldErrorText(fieldState.error);
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: fieldProps.multiline ? 'default' : 'done' };

  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      errorText={errorText}
      // iOS adds a toolbar to the numeric keypad, which has no return key, and labels it in English.
      inputAccessoryViewButtonLabel={
        fieldProps.inputMode === 'numeric' ? returnKeyLabel : undefined
      }
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}
