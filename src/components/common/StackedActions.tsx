import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/dimensions';

/** A footer with the main button above a text button, whose touch target overlaps the padding. */
export function StackedActions({ children }: { children: ReactNode }) {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { flex: 1, marginBottom: -SPACING.sm },
});
