import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { hideSnackbarMessage, useSnackbarStore } from '../../store/useSnackbarStore';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Shows the app's one snackbar while the surrounding screen has focus. Screen includes it. */
export function SnackbarHost() {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const message = useSnackbarStore((state) => (isFocused ? state.message : null));

  useEffect(() => {
    if (message === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(
      () => hideSnackbarMessage(message),
      message.expiresAtMs - Date.now(),
    );
    return () => clearTimeout(timeout);
  }, [message]);

  if (message === null) {
    return null;
  }

  const { text, isError, action } = message;
  return (
    <View role="alert" style={[styles.snackbar, isError && styles.error]}>
      {isError && <AppIcon name="alert-circle-outline" size={20} color="background" />}
      <AppText variant="label" color="background" numberOfLines={4} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            // The second tap of a double tap can arrive before the snackbar is removed.
            if (hideSnackbarMessage(message)) {
              action.onPress();
            }
          }}
        >
          <AppText variant="section" color="background">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.error },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    marginRight: -SPACING.lg,
  },
}));
