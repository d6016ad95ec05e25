import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/common/AppButton';
import { IconLabel } from '../../../components/common/IconLabel';
import { Screen } from '../../../components/common/Screen';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { IMPORT_LIMITS } from '../../../domain/csv/refusals';
import { useImportFile } from '../../../hooks/import/useImportFile';
import { layoutStyles } from '../../../theme/layoutStyles';
import { ImportHistory } from './ImportHistory';
import { Introduction } from './Introduction';
import { StepIndicator } from './StepIndicator';
import type { StepProps } from './stepProps';

export function StartStep({ buildingId, header }: StepProps) {
  const { t } = useTranslation();
  const { pickFile, shareTemplate } = useImportFile();

  return (
    <Screen
      {...header}
      footer={
        <AppButton
          icon="folder-open-outline"
          label={t('import.start.chooseFile')}
          onPress={pickFile}
          style={layoutStyles.fill}
        />
      }
    >
      <StepIndicator step="file" />
      <ScrollContent>
        <Introduction
          illustration="import"
          title={t('import.start.title')}
          message={t('import.start.message')}
        >
          <IconLabel
            icon="information-outline"
            text={t('import.start.limits', IMPORT_LIMITS)}
            numberOfLines={0}
          />
          <AppButton
            variant="text"
            icon="share-variant-outline"
            label={t('import.start.shareTemplate')}
            onPress={shareTemplate}
          />
        </Introduction>
        <ImportHistory buildingId={buildingId} />
      </ScrollContent>
    </Screen>
  );
}
