import { StyleSheet } from 'react-native';

import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/dimensions';
import type { IconName } from '../../theme/icons';
import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

interface AppIconButtonProps {
  icon: IconName;
  label: string;
  /** While a returned promise is pending, the button ignores presses. */
  onPress: () => unknown;
  color?: ColorName;
  disabled?: boolean;
}

export function AppIconButton({ icon, label, onPress, color, disabled }: AppIconButtonProps) {
  const { runAction } = useExclusiveAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => runAction()}
      style={styles.button}
    >
      <AppIcon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
