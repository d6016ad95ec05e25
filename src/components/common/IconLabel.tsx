import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import type { IconName } from '../../theme/icons';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface IconLabelProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  /** 0 for no limit. */
  numberOfLines?: number;
}

/** Secondary text behind a small icon. */
export const IconLabel = memo(function IconLabel({
  icon,
  text,
  color = 'secondaryText',
  numberOfLines = 1,
}: IconLabelProps) {
  return (
    <View style={styles.row}>
      <AppIcon name={icon} size={15} color={color} />
      <AppText
        variant="secondary"
        color={color}
        numberOfLines={numberOfLines}
        style={layoutStyles.shrink}
      >
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
