import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { ArchiveError } from '../../../domain/archive/archiveErrors';
import type { RestoreRefusal } from '../../../hooks/backup/useRestore';
import { useFormatters } from '../../../hooks/useFormatters';

export function RefusalMessage({ refusal }: { refusal: RestoreRefusal }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const { title, message } =
    refusal instanceof ArchiveError
      ? {
          title: t(`backup.refusals.${refusal.code}.title`),
          message: t(`backup.refusals.${refusal.code}.message`),
        }
      : {
          title: t('backup.insufficientSpaceTitle'),
          message: t('backup.insufficientSpaceMessage', {
            size: formatByteCount(refusal.requiredByteCount - refusal.freeByteCount),
          }),
        };

  return (
    <EmptyState
      illustration="warning"
      title={title}
      message={`${message} ${t('backup.nothingRestored')}`}
    />
  );
}
