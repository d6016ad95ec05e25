import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { IconBadge } from '../../../components/common/IconBadge';
import { TitleRow } from '../../../components/common/TitleRow';
import { joinDetails } from '../../../i18n/formatters';
import type { ImportSource } from '../../../store/useImportWizardStore';
import { DELIMITER_NAMES } from './delimiterNames';

interface FileCardProps {
  source: ImportSource;
  action?: ReactNode;
}

export function FileCard({ source: { file, reading }, action = null }: FileCardProps) {
  const { t } = useTranslation();
  const details =
    reading.table &&
    joinDetails([
      t('import.rowCount', { count: reading.table.rows.length }),
      t(`import.file.delimiters.${DELIMITER_NAMES[reading.layout.delimiter]}`).toLowerCase(),
      reading.layout.headerRowNumber === null
        ? t('import.file.withoutHeader')
        : t('import.file.headerInRow', { rowNumber: reading.layout.headerRowNumber }),
    ]);

  return (
    <Card>
      <TitleRow
        title={file.name}
        subtitle={details}
        leading={<IconBadge icon="file-delimited-outline" />}
        trailing={action}
      />
    </Card>
  );
}
