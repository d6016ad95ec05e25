import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { createThemedStyles } from '../../theme/themedStyles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SnackbarHost } from './SnackbarHost';

interface ScreenProps extends ScreenHeaderProps {
  /** The main actions, laid out in a row above the safe area and the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: header, content at a readable width, snackbar and footer. */
export function Screen({ footer, floatingButton, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The keyboard covers the bottom inset, so a view that follows it travels that much less.
  const keyboardOffset = { opened: insets.bottom };
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <ScreenHeader {...headerProps} />
      <View style={[layoutStyles.fill, layoutStyles.readableWidth]}>
        {children}
        <KeyboardStickyView offset={keyboardOffset} style={styles.overlay}>
          <SnackbarHost />
          {floatingButton}
        </KeyboardStickyView>
      </View>
      {Boolean(footer) && (
        <KeyboardStickyView offset={keyboardOffset} style={styles.footerBorder}>
          <View style={[layoutStyles.readableWidth, styles.footer]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  footerBorder: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  footer: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
