import { G, Path, Rect } from 'react-native-svg';

import type { Colors } from '../../theme/colors';

const WINDOW_OPACITIES = [1, 1, 0.45, 1, 1, 1, 1, 0.45, 1, 0.45, 1, 1];

export function BuildingDrawing({ colors }: { colors: Colors }) {
  return (
    <G>
      <Rect x={47} y={76} width={50} height={82} rx={6} fill={colors.primaryContainer} />
      <Path
        d="M59 94h18M59 114h18M59 134h18"
        stroke={colors.primary}
        strokeOpacity={0.45}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect x={89} y={21} width={81} height={137} rx={8} fill={colors.primary} />
      {WINDOW_OPACITIES.map((opacity, index) => (
        <Rect
          key={index}
          x={101 + (index % 3) * 21.5}
          y={36 + Math.floor(index / 3) * 23}
          width={14}
          height={14}
          rx={3}
          fill={colors.card}
          opacity={opacity}
        />
      ))}
      <Rect x={119} y={132} width={21} height={28} rx={3} fill={colors.card} />
    </G>
  );
}
