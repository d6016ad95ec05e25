import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themedStyles';

/** Most reads end sooner, and a placeholder for a few frames would only flicker. */
const PLACEHOLDER_DELAY_MS = 200;
const PLACEHOLDER_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

export function LoadingState() {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isPlaceholderVisible, setIsPlaceholderVisible] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsPlaceholderVisible(true), PLACEHOLDER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {isPlaceholderVisible &&
        PLACEHOLDER_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.card, { opacity }]}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, padding: SPACING.lg, gap: SPACING.sm, overflow: 'hidden' },
  card: {
    padding: SPACING.xl,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  line: { width: '75%', height: 12, borderRadius: 6, backgroundColor: colors.divider },
  shortLine: { width: '35%' },
}));
