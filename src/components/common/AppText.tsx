import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/themedStyles';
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
  const colorStyles = useColorStyles();
  return <Text {...textProps} style={[TEXT_STYLES[variant], colorStyles[color], style]} />;
}

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
