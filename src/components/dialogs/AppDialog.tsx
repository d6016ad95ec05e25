import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal, ThemeProvider, useTheme } from 'react-native-paper';

import { registerOpenDialog } from '../../store/useDialogStore';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { createThemedStyles, useColors } from '../../theme/themedStyles';
import { AppText } from '../common/AppText';

const MAX_WIDTH = 440;

interface AppDialogProps {
  title: string;
  /** Called for Android Back and a tap outside the dialog. */
  onDismiss: () => void;
  /** False ignores taps outside the dialog, so that typed text is not discarded. */
  isDismissedByBackdrop?: boolean;
  /** Text AppButton elements, with the confirming one last. */
  actions: ReactNode;
  /** False when the children contain their own list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Visible while mounted. Its children render in a portal, outside the navigation context. */
export function AppDialog({
  title,
  onDismiss,
  isDismissedByBackdrop = true,
  actions,
  isScrollable = true,
  children,
}: AppDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const colors = useColors();
  const theme = useTheme();
  // Paper's text inputs take their fill and the gap behind their label from the background colour.
  const dialogTheme = useMemo(
    () => ({ ...theme, colors: { ...theme.colors, background: colors.dialog } }),
    [theme, colors],
  );
  // On iOS, Paper applies width and maxWidth to different views, so the width must be a number.
  const width = Math.min(useWindowDimensions().width - 2 * SPACING.lg, MAX_WIDTH);

  // Runs before the portal mounts the children, so a field with autoFocus reopens the keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return registerOpenDialog();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={layoutStyles.fill}>
          <Modal
            visible
            dismissable={isDismissedByBackdrop}
            dismissableBackButton
            overlayAccessibilityLabel={t('common.close')}
            onDismiss={onDismiss}
            style={styles.overlay}
            contentContainerStyle={[styles.dialog, { width }]}
          >
            <View role="dialog" aria-label={title} testID="dialog" style={layoutStyles.shrink}>
              <AppText role="heading" variant="header" numberOfLines={3} style={styles.title}>
                {title}
              </AppText>
              <ThemeProvider theme={dialogTheme}>
                {isScrollable ? (
                  <ScrollView
                    contentContainerStyle={styles.content}
                    keyboardShouldPersistTaps="handled"
                  >
                    {children}
                  </ScrollView>
                ) : (
                  children
                )}
              </ThemeProvider>
              <View style={styles.actions}>{actions}</View>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { padding: SPACING.lg, alignItems: 'center' },
  dialog: {
    maxHeight: '100%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.dialog,
  },
  title: { margin: SPACING.xl, marginBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.xl, gap: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 32,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
}));
