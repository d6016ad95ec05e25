import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useKeepScreenOn } from '../../hooks/useKeepScreenOn';
import { SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { AppText } from './AppText';

interface ProgressPanelProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** From 0 to 1; null when the amount of work is unknown. */
  fraction: number | null;
}

/** Fills its parent during long work. */
export function ProgressPanel({ illustration, title, message, fraction }: ProgressPanelProps) {
  useKeepScreenOn();

  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <AppText role="heading" variant="header" style={layoutStyles.centeredText}>
        {title}
      </AppText>
      <View style={styles.track}>
        <ProgressBar
          aria-label={title}
          progress={fraction ?? undefined}
          animatedValue={fraction ?? undefined}
          indeterminate={fraction === null}
          style={styles.bar}
        />
      </View>
      {message !== undefined && (
        <AppText variant="secondary" style={layoutStyles.centeredText}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: 32,
  },
  track: { width: '100%', maxWidth: 360, height: 8 },
  bar: { height: 8, borderRadius: 4 },
});
