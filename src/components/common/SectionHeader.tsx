import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A text AppButton. Its touch target overlaps the spacing around the header. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={[layoutStyles.spacedRow, action ? styles.withAction : styles.withoutAction]}>
      <AppText role="heading" variant="section" style={layoutStyles.shrink}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  withAction: { marginTop: -SPACING.sm, marginBottom: -SPACING.md, columnGap: SPACING.md },
  withoutAction: { marginTop: SPACING.xs },
});
