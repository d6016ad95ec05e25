import { ScrollView } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { createSearchPredicate } from '../../../domain/textKeys';
import { useDistinctValues } from '../../../hooks/assets/useAssets';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/dimensions';
import { createThemedStyles } from '../../../theme/themedStyles';

const MAX_SUGGESTION_COUNT = 5;

interface SuggestionChipsProps {
  buildingId: string;
  field: 'type' | 'brand';
  typedText: string;
  onSelect: (value: string) => void;
}

export function SuggestionChips({ buildingId, field, typedText, onSelect }: SuggestionChipsProps) {
  const styles = useStyles();
  const values = useDistinctValues(buildingId, field).data ?? [];
  const suggestions = values
    .filter(createSearchPredicate(typedText))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0 || values.includes(typedText)) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {suggestions.map((value) => (
        <Touchable key={value} onPress={() => onSelect(value)} style={styles.chip}>
          <AppText variant="label" color="primary">
            {value}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.sm, paddingTop: SPACING.sm },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
}));
