import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { layoutStyles } from '../../../theme/layoutStyles';

const BUTTON_SCALE = 2.5;
const MAX_SCALE = 6;

export interface ZoomProps {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms by pinch, double tap or isZoomed. It pans only while zoomed, so a pager can swipe. */
export function ZoomableView({
  isZoomed,
  onZoomChange,
  children,
}: ZoomProps & { children: ReactNode }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    } else if (scale.get() === 1) {
      scale.set(withTiming(BUTTON_SCALE));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  function setOffset(x: number, y: number) {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    const { width, height } = size.get();
    offsetX.set(clamp(x, -width * overflow, width * overflow));
    offsetY.set(clamp(y, -height * overflow, height * overflow));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      // The point between the fingers, measured from the centre, stays in place.
      const x = focalX - size.get().width / 2;
      const y = focalY - size.get().height / 2;
      scale.set(nextScale);
      setOffset(x + (offsetX.get() - x) * ratio, y + (offsetY.get() - y) * ratio);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setOffset(offsetX.get() + changeX, offsetY.get() + changeY),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(() => scheduleOnRN(onZoomChange, !isZoomed));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <Animated.View style={[layoutStyles.fill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
