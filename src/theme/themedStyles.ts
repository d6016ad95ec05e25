import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export function useColors(): Colors {
  return useTheme().dark ? DARK_COLORS : LIGHT_COLORS;
}

/** Creates a light and a dark style sheet once, and returns a hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
