import { useTranslation } from 'react-i18next';

import { DropdownField } from '../../../components/common/DropdownField';
import { FieldRow } from '../../../components/common/FieldRow';
import { ENCODINGS } from '../../../domain/csv/decodeText';
import type { CsvLayout } from '../../../domain/csv/detectLayout';
import { type CsvRow, IMPORT_DELIMITERS } from '../../../domain/csv/parseRows';
import { useImportFile } from '../../../hooks/import/useImportFile';
import { abbreviateCell } from '../../../i18n/importLabels';
import type { ImportSource } from '../../../store/useImportWizardStore';
import { DELIMITER_NAMES } from './delimiterNames';

const NO_HEADER = 0;
const SAMPLE_CELL_COUNT = 3;

interface FormatFieldsProps {
  source: ImportSource;
  layout: CsvLayout;
}

/** Changing one field has the ones that depend on it detected again. */
export function FormatFields({ source: { file, format }, layout }: FormatFieldsProps) {
  const { t } = useTranslation();
  const { changeFormat } = useImportFile();
  const { encoding } = format;

  function createRowOption({ rowNumber, cells }: CsvRow) {
    const sample = abbreviateCell(cells.filter(Boolean).slice(0, SAMPLE_CELL_COUNT).join(', '));
    return { value: rowNumber, label: t('import.rowNumber', { rowNumber }), description: sample };
  }

  return (
    <>
      <FieldRow>
        <DropdownField
          label={t('import.file.delimiter')}
          options={IMPORT_DELIMITERS.map((value) => ({
            value,
            label: t(`import.file.delimiters.${DELIMITER_NAMES[value]}`),
          }))}
          value={layout.delimiter}
          onChange={(delimiter) => void changeFormat(file, { encoding, delimiter })}
        />
        <DropdownField
          label={t('import.file.headerRow')}
          options={[
            { value: NO_HEADER, label: t('import.file.noHeader') },
            ...layout.leadingRows.map(createRowOption),
          ]}
          value={layout.headerRowNumber ?? NO_HEADER}
          onChange={(rowNumber) =>
            void changeFormat(file, {
              encoding,
              delimiter: layout.delimiter,
              headerRowNumber: rowNumber === NO_HEADER ? null : rowNumber,
            })
          }
        />
      </FieldRow>
      <DropdownField<string>
        label={t('import.file.encoding')}
        options={ENCODINGS.map((value) => ({ value, label: t(`import.file.encodings.${value}`) }))}
        value={encoding}
        onChange={(value) => void changeFormat(file, { encoding: value })}
      />
    </>
  );
}
