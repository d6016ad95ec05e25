import { StyleSheet } from 'react-native';

export const FONT_FAMILY = {
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
} as const;

export const TEXT_STYLES = StyleSheet.create({
  figure: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28 },
  header: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 21 },
  section: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 22 },
  code: { fontFamily: FONT_FAMILY.bold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 19 },
  chip: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
