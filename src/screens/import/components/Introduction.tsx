import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import {
  Illustration,
  type IllustrationName,
} from '../../../components/illustrations/Illustration';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';

interface IntroductionProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Looks like an EmptyState, but heads scrolling content instead of filling the screen. */
export function Introduction({ illustration, title, message, children }: IntroductionProps) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <AppText role="heading" variant="figure" style={layoutStyles.centeredText}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={layoutStyles.centeredText}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
});
