import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';

export function MissingMedia() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <AppIcon name="image-off-outline" size={56} color="secondaryText" />
      <AppText variant="header" style={layoutStyles.centeredText}>
        {t('evidence.fileMissing')}
      </AppText>
      <AppText variant="secondary" style={layoutStyles.centeredText}>
        {t('evidence.fileMissingMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding clears the viewer's previous and next buttons.
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 64,
  },
});
