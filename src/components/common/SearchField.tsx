import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { createThemedStyles, useColors } from '../../theme/themedStyles';
import { FONT_FAMILY } from '../../theme/typography';
import { AppIcon } from './AppIcon';
import { AppIconButton } from './AppIconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  /** BottomSheetTextInput inside a bottom sheet. */
  Input?: ComponentType<TextInputProps>;
}

export function SearchField({ Input = TextInput, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const { dark } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <AppIcon name="magnify" color="secondaryText" />
      <Input
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <AppIconButton
          icon="close"
          color="secondaryText"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
