import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import type { IconName } from '../../theme/icons';
import { useColors } from '../../theme/themedStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  text,
  tone = 'warning',
  icon = 'information-outline',
  action,
}: NoticeProps) {
  const colors = useColors();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppIcon name={icon} size={22} color={tone} />
      <AppText variant="secondary" color={tone} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable
          aria-label={`${action.label}: ${text}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="code" color={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '35%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
