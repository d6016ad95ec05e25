import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../theme/dimensions';
import type { IconName } from '../../theme/icons';
import { layoutStyles } from '../../theme/layoutStyles';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Touchable } from './Touchable';

export interface PickerFieldProps {
  label: string;
  /** Null shows the label inside the field. */
  valueText: string | null;
  onPress: () => void;
  icon?: IconName;
  errorText?: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** Shows valueText in the placeholder colour. */
  isMuted?: boolean;
}

/** Looks like a TextField and opens a picker. */
export function PickerField({
  label,
  valueText,
  onPress,
  icon = 'chevron-down',
  errorText,
  isLabelHidden = false,
  isMuted = valueText === null,
}: PickerFieldProps) {
  const styles = useStyles();

  return (
    <View style={!isLabelHidden && styles.labelSpace}>
      <Touchable
        accessibilityHint={errorText}
        aria-label={label}
        aria-valuetext={valueText ?? undefined}
        onPress={onPress}
        style={[styles.field, errorText !== undefined && styles.invalid]}
      >
        <AppText
          color={isMuted ? 'secondaryText' : 'text'}
          numberOfLines={2}
          style={layoutStyles.fill}
        >
          {valueText ?? label}
        </AppText>
        <AppIcon name={icon} size={20} color="secondaryText" />
        {valueText !== null && !isLabelHidden && (
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </Touchable>
      <FieldError text={errorText} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labelSpace: { paddingTop: 6 },
  field: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 15,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: RADIUS.card,
  },
  invalid: { borderColor: colors.error, borderWidth: 2 },
  label: {
    // Interrupts the outline behind the floating label.
    backgroundColor: colors.background,
    position: 'absolute',
    top: -9,
    left: 10,
    paddingHorizontal: SPACING.xs,
  },
}));
