import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { SnackbarHost } from '../../../components/common/SnackbarHost';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../../theme/dimensions';
import type { IconName } from '../../../theme/icons';
import { layoutStyles } from '../../../theme/layoutStyles';
import { OVERLAY_COLORS } from '../../../theme/overlayColors';
import { DARK_THEME } from '../../../theme/paperTheme';
import { OverlayButton } from './OverlayButton';
import { Scrim } from './Scrim';

interface MediaScreenProps {
  title?: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  /** An OverlayButton. */
  action?: ReactNode;
  /** Fills the whole screen, behind the header and the footer. */
  background?: ReactNode;
  footer?: ReactNode;
  /** True while a sheet, which has its own snackbar, covers the screen. */
  isCovered?: boolean;
  children?: ReactNode;
}

const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

/** The frame of the camera and the viewer. Everything inside it uses the dark theme. */
export function MediaScreen({
  title,
  subtitle,
  subtitleIcon,
  action,
  background,
  footer,
  isCovered = false,
  children,
}: MediaScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasBackground = background !== undefined;

  return (
    <ThemeProvider theme={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <View aria-hidden={isCovered} style={styles.screen}>
        {background}
        <View style={{ paddingTop: insets.top }}>
          {hasBackground && <Scrim edge="top" />}
          <View style={styles.header}>
            <OverlayButton
              icon="close"
              label={t('common.close')}
              onPress={() => navigation.goBack()}
            />
            <View style={styles.titles}>
              {title !== undefined && (
                <AppText role="heading" variant="section" {...HEADER_TEXT_PROPS}>
                  {title}
                </AppText>
              )}
              {subtitle !== undefined && (
                <View style={styles.subtitle}>
                  {subtitleIcon && <AppIcon name={subtitleIcon} size={14} color="text" />}
                  <AppText
                    variant="caption"
                    color="text"
                    style={layoutStyles.shrink}
                    {...HEADER_TEXT_PROPS}
                  >
                    {subtitle}
                  </AppText>
                </View>
              )}
            </View>
            <View style={styles.action}>{action}</View>
          </View>
        </View>
        <View style={styles.content}>
          {children}
          <View style={styles.snackbar}>
            <View style={layoutStyles.readableWidth}>{!isCovered && <SnackbarHost />}</View>
          </View>
        </View>
        <View style={{ paddingBottom: insets.bottom }}>
          {hasBackground && <Scrim edge="bottom" />}
          <View style={[layoutStyles.readableWidth, styles.footer]}>{footer}</View>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: OVERLAY_COLORS.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, alignItems: 'center' },
  subtitle: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  action: { width: MIN_TOUCH_SIZE },
  // Above the footer's scrim, which would dim the snackbar.
  content: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  snackbar: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
