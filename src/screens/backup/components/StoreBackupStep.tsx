import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../../components/common/AppButton';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { StackedActions } from '../../../components/common/StackedActions';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { Illustration } from '../../../components/illustrations/Illustration';
import { useMarkBackupStored } from '../../../hooks/backup/useBackup';
import { type Destination, useFileDelivery } from '../../../hooks/export/useFileDelivery';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import type { Backup } from '../../../services/backup/createBackup';
import { showSnackbar } from '../../../store/useSnackbarStore';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';
import { BackupFileCard } from './BackupFileCard';

/** The backup counts as made only when it is saved, or the user confirms that sharing worked. */
export function StoreBackupStep({ backup }: { backup: Backup }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const navigation = useNavigation();
  const guard = useLeaveGuard(true);
  const { deliverFile, isSaving } = useFileDelivery();
  const markBackupStored = useMarkBackupStored();
  const [isConfirmingShare, setIsConfirmingShare] = useState(false);

  async function finishBackup() {
    if ((await markBackupStored()).isOk) {
      showSnackbar({ text: t('backup.stored') });
    }
    // The user may have left while a large file was being saved.
    if (navigation.isFocused()) {
      guard.allowLeave();
      navigation.goBack();
    }
  }

  async function storeBackup(destination: Destination) {
    const outcome = await deliverFile(backup, destination);
    setIsConfirmingShare(outcome === 'shareSheetClosed');
    if (outcome === 'saved') {
      await finishBackup();
    }
  }

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <StackedActions>
          <AppButton
            icon="folder-download-outline"
            label={isSaving ? t('export.saving') : t('export.saveToDirectory')}
            onPress={() => storeBackup('directory')}
          />
          <AppButton
            variant="text"
            icon="export-variant"
            label={t('backup.share')}
            disabled={isSaving}
            onPress={() => storeBackup('shareSheet')}
          />
        </StackedActions>
      }
    >
      <ScrollContent>
        <View style={styles.heading}>
          <Illustration name="export" />
          <AppText role="heading" variant="figure" style={layoutStyles.centeredText}>
            {t('backup.readyTitle')}
          </AppText>
          <AppText color="secondaryText" style={layoutStyles.centeredText}>
            {t('backup.readyMessage')}
          </AppText>
        </View>
        <BackupFileCard name={backup.name} details={formatByteCount(backup.byteCount)} />
        {backup.missingFileCount > 0 && (
          <Notice
            icon="alert-outline"
            text={t('backup.missingFiles', { count: backup.missingFileCount })}
          />
        )}
        <Notice tone="primary" icon="lock-open-outline" text={t('backup.notEncrypted')} />
      </ScrollContent>
      {isConfirmingShare && (
        <ConfirmDialog
          title={t('backup.sharedTitle')}
          message={t('backup.sharedMessage')}
          confirmLabel={t('backup.sharedConfirm')}
          cancelLabel={t('backup.sharedCancel')}
          onConfirm={finishBackup}
          onCancel={() => setIsConfirmingShare(false)}
        />
      )}
      {guard.isConfirming && (
        <ConfirmDialog
          title={t('backup.leaveTitle')}
          message={t('backup.leaveMessage')}
          confirmLabel={t('backup.leaveConfirm')}
          isDestructive
          onConfirm={guard.confirmLeave}
          onCancel={guard.cancelLeave}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.md, marginVertical: SPACING.md },
});
