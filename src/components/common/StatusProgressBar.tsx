import { View } from 'react-native';

import { CONFIRMED_STATUSES } from '../../domain/entities';
import type { StatusCounts } from '../../domain/status';
import { createThemedStyles, useColors } from '../../theme/themedStyles';
import { STATUS_TONES } from '../../theme/tones';

/** Decorative: the counts are always shown as text beside it. */
export function StatusProgressBar({ counts }: { counts: StatusCounts }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.track} aria-hidden>
      {CONFIRMED_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <View
          key={status}
          style={[
            styles.segment,
            { flexGrow: counts[status], backgroundColor: colors[STATUS_TONES[status]] },
          ]}
        />
      ))}
      {counts.open > 0 && <View style={{ flexGrow: counts.open }} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  segment: { minWidth: 3 },
}));
