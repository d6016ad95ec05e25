import type { ComponentProps } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themedStyles';
import { Touchable } from './Touchable';

interface CardProps
  extends ViewProps, Pick<ComponentProps<typeof Touchable>, 'onPress' | 'onLongPress'> {
  isSelected?: boolean;
}

export function Card({ onPress, onLongPress, isSelected, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} onLongPress={onLongPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
