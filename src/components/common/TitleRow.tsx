import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export interface TitleRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** A chevron by default; null for nothing. */
  trailing?: ReactNode;
}

/** The content of a card or list row: an icon, a title over a subtitle, and a chevron. */
export function TitleRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing = <AppIcon name="chevron-right" size={22} color="secondaryText" />,
}: TitleRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={layoutStyles.fill}>
        <AppText variant="title" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
