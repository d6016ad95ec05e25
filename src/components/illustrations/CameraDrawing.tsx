import { Circle, G, Path, Rect } from 'react-native-svg';

import type { Colors } from '../../theme/colors';

export function CameraDrawing({ colors }: { colors: Colors }) {
  return (
    <G>
      <Path d="M92 62l10-20h40l10 20z" fill={colors.primary} />
      <Rect x={54} y={58} width={136} height={100} rx={14} fill={colors.primary} />
      <Circle cx={122} cy={107} r={33} fill={colors.background} />
      <Circle cx={122} cy={107} r={22} fill={colors.primaryContainer} />
      <Rect x={66} y={70} width={16} height={9} rx={4} fill={colors.background} />
    </G>
  );
}
