import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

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
    <ScrollView style={styles.container}>
      <Notice
        tone="primary"
        text={t('common.disclaimer')}
        action={{
          label: t('projects.acceptDisclaimer'),
          onPress: () => void saveSettings({ disclaimerAccepted: true }),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text the notice scrolls, so that the projects stay reachable.
  container: { flexGrow: 0, maxHeight: '40%', marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
});
