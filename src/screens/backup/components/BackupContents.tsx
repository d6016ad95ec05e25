import { useTranslation } from 'react-i18next';

import { IconLabel } from '../../../components/common/IconLabel';
import { Notice } from '../../../components/common/Notice';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { countIncompleteCaptures } from '../../../domain/backup/backupFormat';
import type { RestoreReview } from '../../../hooks/backup/useRestore';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/formatters';
import { BackupFileCard } from './BackupFileCard';
import { PlannedProjectCard } from './PlannedProjectCard';

export function BackupContents({ review: { file, backup, plan } }: { review: RestoreReview }) {
  const { t } = useTranslation();
  const { formatByteCount, formatDateTime } = useFormatters();
  const missingFileCount = plan
    .flatMap((planned) => planned.buildings)
    .reduce((total, building) => total + countIncompleteCaptures(building), 0);

  return (
    <ScrollContent>
      <BackupFileCard
        name={file.name}
        details={joinDetails([formatDateTime(backup.createdAt), formatByteCount(backup.byteCount)])}
      />
      {missingFileCount > 0 && (
        <Notice icon="alert-outline" text={t('backup.missingFiles', { count: missingFileCount })} />
      )}
      <SectionHeader title={t('backup.contents')} />
      {plan.map((planned) => (
        <PlannedProjectCard key={planned.project.id} planned={planned} />
      ))}
      <IconLabel icon="information-outline" text={t('backup.neverOverwrites')} numberOfLines={0} />
    </ScrollContent>
  );
}
