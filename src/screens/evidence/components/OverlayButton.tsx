import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../components/common/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/dimensions';
import type { IconName } from '../../../theme/icons';
import { OVERLAY_COLORS } from '../../../theme/overlayColors';

interface OverlayButtonProps {
  icon: IconName;
  label: string;
  /** When defined, the button is a switch. */
  isOn?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A round icon button that stays legible over any picture. */
export function OverlayButton({ icon, label, isOn, disabled, onPress }: OverlayButtonProps) {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isOn && styles.on]}
    >
      <MaterialCommunityIcons
        name={icon}
        size={24}
        color={isOn ? OVERLAY_COLORS.onContent : OVERLAY_COLORS.content}
        aria-hidden
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: OVERLAY_COLORS.control,
  },
  on: { backgroundColor: OVERLAY_COLORS.content },
});
