import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import type { Timestamp } from '../../../domain/entities';
import { useStorageUsage } from '../../../hooks/settings/useStorageUsage';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRelativeDayFormatter } from '../../../hooks/useRelativeDayFormatter';
import { joinDetails } from '../../../i18n/formatters';
import { EraseDialog } from './EraseDialog';
import { SettingsRow } from './SettingsRow';

export function DataSection({ lastBackupAt }: { lastBackupAt: Timestamp | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatByteCount } = useFormatters();
  const formatRelativeDay = useRelativeDayFormatter();
  const { data: usage, isError } = useStorageUsage();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  function formatUsage(): string {
    if (usage === undefined) {
      return isError ? t('settings.storageUnknown') : t('common.loading');
    }
    const { usedByteCount, freeByteCount } = usage;
    return joinDetails([
      formatByteCount(usedByteCount),
      freeByteCount !== null && t('settings.freeSpace', { size: formatByteCount(freeByteCount) }),
    ]);
  }

  return (
    <>
      <SectionHeader title={t('settings.dataHeading')} />
      <RowGroup>
        <SettingsRow
          icon="database-outline"
          title={t('settings.storage')}
          subtitle={formatUsage()}
        />
        <SettingsRow
          icon="content-save-outline"
          title={t('settings.createBackup')}
          subtitle={
            lastBackupAt === null
              ? t('settings.noBackup')
              : t('settings.lastBackup', { date: formatRelativeDay(lastBackupAt) })
          }
          onPress={() => navigation.navigate('Backup')}
        />
        <SettingsRow
          icon="backup-restore"
          title={t('projects.restoreBackup')}
          subtitle={t('settings.restoreHint')}
          onPress={() => navigation.navigate('Restore')}
        />
        <SettingsRow
          icon="trash-can-outline"
          title={t('settings.erase')}
          subtitle={t('settings.eraseHint')}
          isDestructive
          onPress={() => setIsConfirmingErase(true)}
        />
      </RowGroup>
      {isConfirmingErase && <EraseDialog onClose={() => setIsConfirmingErase(false)} />}
    </>
  );
}
