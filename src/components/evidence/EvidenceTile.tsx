import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Evidence } from '../../domain/entities';
import { formatDuration } from '../../i18n/formatters';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../theme/dimensions';
import { OVERLAY_COLORS } from '../../theme/overlayColors';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppText } from '../common/AppText';
import { CheckboxIcon } from '../common/CheckboxIcon';
import { Touchable } from '../common/Touchable';
import { describeEvidence } from './describeEvidence';
import { Thumbnail } from './Thumbnail';

interface EvidenceTileProps {
  evidence: Evidence;
  /** When defined, the tile is a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function EvidenceTile({ evidence, isChecked, onPress }: EvidenceTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { kind, category, durationSec } = evidence;

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={describeEvidence(t, evidence)}
      onPress={onPress}
    >
      <Thumbnail thumbPath={evidence.thumbPath}>
        {isChecked && <View style={styles.checkedOutline} />}
        {isChecked !== undefined && (
          <View style={styles.checkbox}>
            <CheckboxIcon isChecked={isChecked} />
          </View>
        )}
        <View style={styles.badgeRow}>
          <View style={styles.badge}>
            {kind === 'video' && (
              <MaterialCommunityIcons name="play" size={13} color={OVERLAY_COLORS.content} />
            )}
            <AppText
              variant="chip"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.badgeText}
            >
              {durationSec === null ? t(`category.${category}`) : formatDuration(durationSec)}
            </AppText>
          </View>
        </View>
      </Thumbnail>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  checkedOutline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderColor: colors.primary,
  },
  checkbox: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    borderRadius: 6,
    backgroundColor: colors.background,
  },
  badgeRow: {
    position: 'absolute',
    left: 3,
    right: 3,
    bottom: SPACING.xs,
    flexDirection: 'row',
  },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADIUS.chip,
    backgroundColor: OVERLAY_COLORS.control,
  },
  badgeText: { flexShrink: 1, fontSize: 11, color: OVERLAY_COLORS.content },
}));
