import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/colors';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/themedStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CountTile {
  label: string;
  count: number;
  tone: Tone;
  /** Replaces an abbreviated label for screen readers. */
  fullLabel?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

export function CountTiles({ tiles }: { tiles: CountTile[] }) {
  const colors = useColors();
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.row}>
      {tiles.map(({ label, fullLabel = label, count, tone, isSelected, onPress }) => {
        const Container = onPress ? Touchable : View;
        const backgroundColor = colors[`${tone}Container`];
        const borderColor = isSelected ? colors[tone] : backgroundColor;
        const textProps = { color: tone, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
        return (
          <Container
            key={label}
            accessible
            aria-label={`${fullLabel}: ${formatNumber(count)}`}
            aria-selected={isSelected}
            onPress={onPress}
            style={[styles.tile, { backgroundColor, borderColor }]}
          >
            <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit {...textProps}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="chip" style={styles.label} {...textProps}>
              {label}
            </AppText>
          </Container>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  // The basis is the content width, so a long label takes space from a short one before it wraps.
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  label: { minWidth: 54, textAlign: 'center' },
});
