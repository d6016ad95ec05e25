import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/themedStyles';

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** For the `floatingButton` prop of Screen. */
export const AddButton = memo(function AddButton({ label, onPress }: AddButtonProps) {
  const colors = useColors();
  return (
    <FAB
      icon="plus"
      customSize={60}
      color={colors.onPrimary}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    />
  );
});

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', margin: SPACING.lg, marginTop: SPACING.xs, borderRadius: 30 },
});
