import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface ProgressRingProps {
  /** From 0 to 1, drawn clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: string;
  /** Centred in the ring. */
  children: ReactNode;
}

export function ProgressRing({ fraction, size, strokeWidth, color, children }: ProgressRingProps) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: color,
    strokeWidth,
  };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring} aria-hidden>
        <Circle {...circleProps} strokeOpacity={0.25} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
