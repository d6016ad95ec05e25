import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { IconBadge } from '../../../components/common/IconBadge';
import { TitleRow } from '../../../components/common/TitleRow';
import type { CsvLayout } from '../../../domain/csv/detectLayout';
import { joinDetails } from '../../../i18n/formatters';
import type { ImportSource } from '../../../store/useImportWizardStore';
import { DELIMITER_NAMES } from './delimiterNames';

interface FileCardProps {
  source: ImportSource;
  /** For a step that shows the format in fields of its own. */
  isFormatHidden?: boolean;
  action?: ReactNode;
}

export function FileCard({
  source: { file, reading },
  isFormatHidden,
  action = null,
}: FileCardProps) {
  const { t } = useTranslation();

  const describeLayout = ({ delimiter, headerRowNumber: rowNumber }: CsvLayout) => [
    t(`import.file.delimiters.${DELIMITER_NAMES[delimiter]}`).toLowerCase(),
    rowNumber === null
      ? t('import.file.withoutHeader')
      : t('import.file.headerInRow', { rowNumber }),
  ];
  const details =
    reading.table &&
    joinDetails([
      t('import.rowCount', { count: reading.table.rows.length }),
      ...(isFormatHidden ? [] : describeLayout(reading.layout)),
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
