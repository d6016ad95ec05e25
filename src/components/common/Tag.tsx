import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../theme/dimensions';
import type { IconName } from '../../theme/icons';
import { useColors } from '../../theme/themedStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const Tag = memo(function Tag({ label, tone, icon }: TagProps) {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <AppIcon name={icon} size={14} color={tone} />}
      <AppText variant="chip" color={tone} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
});
