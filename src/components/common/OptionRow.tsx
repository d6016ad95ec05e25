import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
}

/** The content of one option in a dropdown or a picker dialog. */
export function OptionRow({ label, description, isSelected }: OptionRowProps) {
  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <AppText variant={isSelected ? 'title' : 'body'} color={isSelected ? 'primary' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
      </View>
      {isSelected && <AppIcon name="check" size={22} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
});
