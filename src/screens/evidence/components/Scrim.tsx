import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { OVERLAY_COLORS } from '../../../theme/overlayColors';

const FADE_LENGTH = 56;

/** Darkens the picture behind its parent, which lies along edge, and fades out beyond it. */
export function Scrim({ edge }: { edge: 'top' | 'bottom' }) {
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View aria-hidden style={[styles.scrim, isTop ? styles.top : styles.bottom]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={isTop ? 0 : 1} y2={isTop ? 1 : 0}>
            <Stop offset={0} stopColor={OVERLAY_COLORS.background} stopOpacity={0.85} />
            <Stop offset={0.55} stopColor={OVERLAY_COLORS.background} stopOpacity={0.6} />
            <Stop offset={1} stopColor={OVERLAY_COLORS.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  top: { bottom: -FADE_LENGTH },
  bottom: { top: -FADE_LENGTH },
});
