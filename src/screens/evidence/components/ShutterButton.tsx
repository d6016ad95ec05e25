import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '../../../components/common/ProgressRing';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS } from '../../../theme/dimensions';
import { OVERLAY_COLORS } from '../../../theme/overlayColors';

interface ShutterButtonProps {
  label: string;
  symbol: 'photo' | 'video' | 'stop';
  /** The filled part of the ring, from 0 to 1. */
  fraction?: number;
  disabled?: boolean;
  onPress: () => void;
}

export function ShutterButton({
  label,
  symbol,
  fraction = 1,
  disabled,
  onPress,
}: ShutterButtonProps) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress}>
      <ProgressRing fraction={fraction} size={84} strokeWidth={5} color={OVERLAY_COLORS.content}>
        <View style={styles[symbol]} />
      </ProgressRing>
    </Touchable>
  );
}

const DISC_STYLE = { width: 66, height: 66, borderRadius: 33 };

const styles = StyleSheet.create({
  photo: { ...DISC_STYLE, backgroundColor: OVERLAY_COLORS.content },
  video: { ...DISC_STYLE, backgroundColor: OVERLAY_COLORS.recording },
  stop: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.chip,
    backgroundColor: OVERLAY_COLORS.recording,
  },
});
