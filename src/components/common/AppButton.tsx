import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import type { IconName } from '../../theme/icons';
import { useColors } from '../../theme/themedStyles';
import { AppIcon } from './AppIcon';
import { FittedText } from './FittedText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; background?: ColorName }> = {
  primary: { content: 'onPrimary', background: 'primary' },
  tonal: { content: 'primary', background: 'primaryContainer' },
  danger: { content: 'background', background: 'error' },
  text: { content: 'primary' },
  dangerText: { content: 'error' },
};

interface AppButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  style,
}: AppButtonProps) {
  const colors = useColors();
  const { runAction, isRunning } = useExclusiveAction(onPress);
  const { content, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      disabled={disabled}
      onPress={() => runAction()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isRunning ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <AppIcon name={icon} size={background ? 20 : 18} color={content} />
      )}
      <FittedText variant={background ? 'title' : 'label'} color={content} style={styles.label}>
        {label}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    gap: 6,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
