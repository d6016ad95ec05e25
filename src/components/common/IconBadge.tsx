import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { RADIUS } from '../../theme/dimensions';
import type { IconName } from '../../theme/icons';
import { useColors } from '../../theme/themedStyles';
import { AppIcon } from './AppIcon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  isFilled?: boolean;
}

export function IconBadge({ icon, tone = 'primary', isFilled = false }: IconBadgeProps) {
  const colors = useColors();
  const backgroundColor = isFilled ? colors[tone] : colors[`${tone}Container`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppIcon name={icon} color={isFilled ? 'background' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
