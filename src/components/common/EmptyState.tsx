import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { AppText } from './AppText';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The next actions, as AppButton elements. */
  children?: ReactNode;
}

/** Fills its parent. Used for empty, no-results, refusal and error states. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <Illustration name={illustration} />
      <AppText role="heading" variant="figure" style={layoutStyles.centeredText}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={layoutStyles.centeredText}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: 32,
    paddingVertical: SPACING.xl,
  },
  actions: { width: '100%', maxWidth: 360, marginTop: SPACING.sm, gap: SPACING.sm },
});
