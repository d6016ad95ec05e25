import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONT_FAMILY } from './typography';

// Each weight is its own family. Android replaces a custom family when fontWeight is not normal.
const FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILY.medium, fontWeight: 'normal', letterSpacing: 0 },
});

function createPaperTheme(baseTheme: MD3Theme, colors: Colors, inverseColors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: FONTS,
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.found,
      onTertiary: colors.background,
      tertiaryContainer: colors.foundContainer,
      onTertiaryContainer: colors.found,
      error: colors.error,
      onError: colors.background,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.openContainer,
      onSurfaceDisabled: colors.inputOutline,
      outline: colors.inputOutline,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: inverseColors.primary,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.dialog,
        level3: colors.dialog,
        level4: colors.dialog,
        level5: colors.dialog,
      },
    },
  };
}

export const LIGHT_THEME = createPaperTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS);
export const DARK_THEME = createPaperTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS);
