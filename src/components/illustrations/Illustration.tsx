import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themedStyles';
import { BuildingDrawing } from './BuildingDrawing';
import { CameraDrawing } from './CameraDrawing';
import { ChecklistDrawing } from './ChecklistDrawing';
import { FloorPlanDrawing } from './FloorPlanDrawing';

/** Below this height in dp, a full-size drawing pushes the next action off the screen. */
const SHORT_SCREEN_HEIGHT = 700;

/** Stroked paths, centred on the badge at (186, 122). */
const BADGE_SYMBOLS = {
  check: 'M174 123l9 9 16-19',
  plus: 'M186 110v24M174 122h24',
  exclamation: 'M186 109v15M186 135v0.1',
  magnifier: 'M183 110a9 9 0 1 0 0.1 0M190 126l8 8',
  arrowDown: 'M186 109v24M176 124l10 10 10-10',
  arrowUp: 'M186 135v-24M176 120l10-10 10 10',
  clock: 'M186 109v14l9 6',
};

const ILLUSTRATIONS = {
  building: { Drawing: BuildingDrawing, symbol: 'check', color: 'found' },
  addBuilding: { Drawing: BuildingDrawing, symbol: 'plus', color: 'found' },
  assets: { Drawing: ChecklistDrawing, symbol: 'plus', color: 'found' },
  rooms: { Drawing: FloorPlanDrawing, symbol: 'plus', color: 'found' },
  camera: { Drawing: CameraDrawing, symbol: 'plus', color: 'found' },
  cameraBlocked: { Drawing: CameraDrawing, symbol: 'exclamation', color: 'warning' },
  search: { Drawing: ChecklistDrawing, symbol: 'magnifier', color: 'open' },
  import: { Drawing: ChecklistDrawing, symbol: 'arrowDown', color: 'found' },
  export: { Drawing: ChecklistDrawing, symbol: 'arrowUp', color: 'found' },
  success: { Drawing: ChecklistDrawing, symbol: 'check', color: 'found' },
  maintenance: { Drawing: ChecklistDrawing, symbol: 'clock', color: 'warning' },
  warning: { Drawing: ChecklistDrawing, symbol: 'exclamation', color: 'error' },
} as const satisfies Record<
  string,
  { Drawing: unknown; symbol: keyof typeof BADGE_SYMBOLS; color: ColorName }
>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export function Illustration({ name }: { name: IllustrationName }) {
  const colors = useColors();
  const scale = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 0.65 : 1;
  const { Drawing, symbol, color } = ILLUSTRATIONS[name];
  return (
    <Svg width={240 * scale} height={175 * scale} viewBox="0 0 260 190" aria-hidden>
      <Ellipse cx={130} cy={95} rx={125} ry={88} fill={colors.card} />
      <Drawing colors={colors} />
      <Rect x={17} y={157} width={226} height={5} rx={2.5} fill={colors.divider} />
      <Circle
        cx={186}
        cy={122}
        r={31}
        fill={colors[color]}
        stroke={colors.background}
        strokeWidth={5}
      />
      <Path
        d={BADGE_SYMBOLS[symbol]}
        fill="none"
        stroke={colors.background}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
