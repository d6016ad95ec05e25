import { G, Path, Rect } from 'react-native-svg';

import type { Colors } from '../../theme/colors';

export function FloorPlanDrawing({ colors }: { colors: Colors }) {
  return (
    <G stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
      <Rect x={56} y={38} width={136} height={116} fill={colors.background} stroke="none" />
      <Rect x={56} y={38} width={64} height={58} fill={colors.primaryContainer} stroke="none" />
      <Path
        d="M104 154H56V38h136v116h-62M120 38v58h-16M56 96h22M192 82h-46"
        fill="none"
        strokeWidth={7}
      />
      <Path d="M104 154v-26a26 26 0 0 1 26 26" fill="none" strokeWidth={2.5} opacity={0.55} />
    </G>
  );
}
