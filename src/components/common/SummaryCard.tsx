import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themedStyles';

/** The blue card at the top of a screen. Its content uses the colour `onSummaryCard`. */
export function SummaryCard({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.summary, backgroundColor: colors.summaryCard },
}));
