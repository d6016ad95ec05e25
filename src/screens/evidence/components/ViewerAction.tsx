import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../theme/dimensions';
import type { IconName } from '../../../theme/icons';
import { createThemedStyles } from '../../../theme/themedStyles';

interface ViewerActionProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** While a returned promise is pending, the button ignores presses. */
  onPress: () => unknown;
}

export function ViewerAction({ icon, label, isDestructive, disabled, onPress }: ViewerActionProps) {
  const styles = useStyles();
  const { runAction } = useExclusiveAction(onPress);
  const color = isDestructive ? 'error' : 'text';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => runAction()}
      style={styles.button}
    >
      <AppIcon name={icon} size={22} color={color} />
      <AppText
        variant="chip"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
