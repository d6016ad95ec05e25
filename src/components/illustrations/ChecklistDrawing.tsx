import { G, Path, Rect } from 'react-native-svg';

import type { Colors } from '../../theme/colors';

const ROW_OFFSETS = [56, 84, 112];

export function ChecklistDrawing({ colors }: { colors: Colors }) {
  return (
    <G>
      <Rect x={48} y={62} width={60} height={96} rx={6} fill={colors.primaryContainer} />
      <Rect x={76} y={28} width={104} height={130} rx={10} fill={colors.primary} />
      <Rect x={85} y={40} width={86} height={109} rx={5} fill={colors.background} />
      <Rect x={107} y={19} width={42} height={25} rx={7} fill={colors.primary} />
      {ROW_OFFSETS.map((y) => (
        <G key={y}>
          <Rect x={94} y={y} width={17} height={17} rx={4} fill={colors.primaryContainer} />
          <Path
            d={`M121 ${y + 4}h38M121 ${y + 14}h22`}
            stroke={colors.divider}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </G>
      ))}
    </G>
  );
}
