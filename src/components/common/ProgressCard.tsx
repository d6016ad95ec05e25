import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusCounts } from '../../domain/status';
import { SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { Card } from './Card';
import { StatusProgressBar } from './StatusProgressBar';
import { TitleRow, type TitleRowProps } from './TitleRow';

interface ProgressCardProps extends TitleRowProps {
  counts: StatusCounts;
  onPress: () => void;
  /** Two elements, laid out at either end below the bar. */
  children: ReactNode;
}

/** A project, building or room in a list. */
export function ProgressCard({ counts, onPress, children, ...titleProps }: ProgressCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <TitleRow {...titleProps} />
      <View style={styles.progress}>
        <StatusProgressBar counts={counts} />
        <View style={[layoutStyles.spacedRow, styles.details]}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, padding: 14, gap: SPACING.md },
  progress: { gap: 6 },
  details: { flexWrap: 'wrap', rowGap: 0 },
});
