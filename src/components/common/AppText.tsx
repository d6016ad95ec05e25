import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themedStyles';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  secondary: 'secondaryText',
  caption: 'secondaryText',
  code: 'primary',
};

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return <Text {...textProps} style={[TEXT_STYLES[variant], { color: colors[color] }, style]} />;
}
