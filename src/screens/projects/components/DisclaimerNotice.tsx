import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/common/Notice';
import { useSaveSettings, useSettings } from '../../../hooks/useSettings';
import { SPACING } from '../../../theme/dimensions';

export function DisclaimerNotice() {
  const { t } = useTranslation();
  const { disclaimerAccepted } = useSettings();
  const saveSettings = useSaveSettings();

  if (disclaimerAccepted) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Notice
        tone="primary"
        text={t('common.disclaimer')}
        action={{
          label: t('projects.acceptDisclaimer'),
          onPress: () => void saveSettings({ disclaimerAccepted: true }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
});
