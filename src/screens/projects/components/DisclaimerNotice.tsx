import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppButton } from '../../../components/common/AppButton';
import { AppText } from '../../../components/common/AppText';
import { useSaveSettings, useSettings } from '../../../hooks/useSettings';
import { RADIUS, SPACING } from '../../../theme/dimensions';
import { createThemedStyles } from '../../../theme/themedStyles';

export function DisclaimerNotice() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { disclaimerAccepted } = useSettings();
  const saveSettings = useSaveSettings();

  if (disclaimerAccepted) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <ScrollView>
        <AppText variant="secondary" color="primary">
          {t('common.disclaimer')}
        </AppText>
      </ScrollView>
      <AppButton
        variant="text"
        icon="check"
        label={t('projects.acceptDisclaimer')}
        onPress={() => saveSettings({ disclaimerAccepted: true })}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // With large text the disclaimer scrolls, so that the projects stay reachable.
  notice: {
    maxHeight: '40%',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
  button: { alignSelf: 'flex-end', marginTop: -SPACING.sm },
}));
