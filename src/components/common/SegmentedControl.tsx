import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { createThemedStyles } from '../../theme/themedStyles';
import { FittedText } from './FittedText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.separator, isSelected && styles.selected]}
          >
            <FittedText
              variant={isSelected ? 'section' : 'label'}
              color={isSelected ? 'primary' : 'text'}
              style={layoutStyles.centeredText}
            >
              {option.label}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
  },
  separator: { borderLeftWidth: 1, borderLeftColor: colors.inputOutline },
  selected: { backgroundColor: colors.primaryContainer },
}));
