import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/dimensions';

const MIN_FIELD_WIDTH = 160;

/** Lays fields out side by side, and below each other on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={fieldStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
