import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  /** Undefined while the filter is off. */
  valueText: string | undefined;
  onPress: () => void;
  onClear: () => void;
}

export function FilterChip({ label, valueText, onPress, onClear }: FilterChipProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isActive = valueText !== undefined;

  return (
    <View style={[styles.chip, isActive && styles.active]}>
      <Touchable
        aria-label={isActive ? `${label}: ${valueText}` : label}
        onPress={onPress}
        style={[styles.main, !isActive && styles.inactiveMain]}
      >
        <AppText
          variant="label"
          color={isActive ? 'primary' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={layoutStyles.shrink}
        >
          {valueText ?? label}
        </AppText>
        {!isActive && <AppIcon name="chevron-down" size={16} color="text" />}
      </Touchable>
      {isActive && (
        <Touchable
          aria-label={t('common.removeFilter', { label })}
          onPress={onClear}
          style={styles.clear}
        >
          <AppIcon name="close" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: 260,
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.inputOutline,
  },
  active: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  main: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  inactiveMain: { paddingRight: SPACING.sm },
  clear: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
