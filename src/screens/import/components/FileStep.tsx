import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/common/AppButton';
import { Screen } from '../../../components/common/Screen';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SectionHeader } from '../../../components/common/SectionHeader';
import type { CsvTable } from '../../../domain/csv/readTable';
import { useImportFile } from '../../../hooks/import/useImportFile';
import {
  type ImportSource,
  showImportStep,
  useImportWizardStore,
} from '../../../store/useImportWizardStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { FileCard } from './FileCard';
import { FormatFields } from './FormatFields';
import { PreviewTable } from './PreviewTable';
import { StepIndicator } from './StepIndicator';
import type { StepProps } from './stepProps';

const PREVIEW_ROW_COUNT = 10;

interface FileStepProps extends StepProps {
  source: ImportSource;
  table: CsvTable;
}

export function FileStep({ header, source, table }: FileStepProps) {
  const { t } = useTranslation();
  const { pickFile } = useImportFile();
  const isReading = useImportWizardStore(({ task }) => task !== null);
  const { layout } = source.reading;
  const previewRows = table.rows.slice(0, PREVIEW_ROW_COUNT);

  return (
    <Screen
      {...header}
      footer={
        <AppButton
          label={t('import.continue')}
          disabled={isReading}
          onPress={() => showImportStep('columns')}
          style={layoutStyles.fill}
        />
      }
    >
      <StepIndicator step="file" />
      <ScrollContent>
        <FileCard
          source={source}
          isFormatHidden
          action={<AppButton variant="text" label={t('import.file.change')} onPress={pickFile} />}
        />
        {layout !== null && <FormatFields source={source} layout={layout} />}
        <SectionHeader title={t('import.file.preview', { count: previewRows.length })} />
        <PreviewTable columns={table.columns} rows={previewRows} />
      </ScrollContent>
    </Screen>
  );
}
