import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { useColors } from '../../theme/themedStyles';

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessibility label. */
export const AppIcon = memo(function AppIcon({ name, size = 24, color = 'primary' }: AppIconProps) {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
});
