import type { Ref } from 'react';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps, useTheme } from 'react-native-paper';

import { RADIUS } from '../../theme/dimensions';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode' | 'ref'> {
  label: string;
  isRequired?: boolean;
  errorText?: string;
  ref?: Ref<NativeTextInput>;
}

export function TextField({ label, isRequired, errorText, style, ...inputProps }: TextFieldProps) {
  const { dark } = useTheme();
  return (
    <View>
      <TextInput
        mode="outlined"
        label={isRequired ? `${label} *` : label}
        aria-label={label}
        accessibilityHint={errorText}
        error={errorText !== undefined}
        keyboardAppearance={dark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      <FieldError text={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.card },
  input: { fontSize: 15 },
  multiline: { minHeight: 84 },
});
