import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';

export interface ScreenHeaderProps {
  title: string;
  /** Text, or a component that renders bare text. */
  subtitle?: ReactNode;
  leadingButton?: 'back' | 'close' | 'none';
  /** Replaces the default action of the leading button, which is to go back. */
  onLeadingPress?: () => void;
  /** AppIconButton and OverflowMenu elements. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leadingButton = 'back',
  onLeadingPress,
  actions,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.border}>
      <View style={[layoutStyles.readableWidth, styles.bar]}>
        {leadingButton !== 'none' && (
          <AppIconButton
            icon={leadingButton === 'back' ? 'arrow-left' : 'close'}
            label={leadingButton === 'back' ? t('common.back') : t('common.close')}
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        )}
        <View
          style={[
            layoutStyles.fill,
            !actions && styles.titleEnd,
            leadingButton === 'none' && styles.titleIndent,
          ]}
        >
          <AppText
            role="heading"
            variant="header"
            color="primary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  border: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  titleEnd: { paddingRight: SPACING.md },
  titleIndent: { paddingLeft: SPACING.md },
}));
