import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/common/AppButton';
import { Screen } from '../../../components/common/Screen';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { ENCODINGS } from '../../../domain/csv/decodeText';
import type { ImportRefusal } from '../../../domain/csv/refusals';
import { useImportFile } from '../../../hooks/import/useImportFile';
import { formatRefusal } from '../../../i18n/importLabels';
import type { ImportSource } from '../../../store/useImportWizardStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { FileCard } from './FileCard';
import { FormatFields } from './FormatFields';
import { Introduction } from './Introduction';
import { StepIndicator } from './StepIndicator';
import type { StepProps } from './stepProps';

interface RefusalStepProps extends StepProps {
  source: ImportSource;
  refusal: ImportRefusal;
}

export function RefusalStep({ header, source, refusal }: RefusalStepProps) {
  const { t } = useTranslation();
  const { pickFile, changeFormat } = useImportFile();
  const { layout } = source.reading;
  const isWrongEncoding = refusal.reason === 'wrongEncoding';
  const otherEncodings = isWrongEncoding
    ? ENCODINGS.filter((encoding) => encoding !== refusal.encoding)
    : [];

  return (
    <Screen
      {...header}
      footer={
        <AppButton
          variant={isWrongEncoding ? 'text' : 'primary'}
          label={t('import.file.chooseAnother')}
          onPress={pickFile}
          style={layoutStyles.fill}
        />
      }
    >
      <StepIndicator step="file" />
      <ScrollContent>
        <FileCard source={source} />
        <Introduction illustration="warning" {...formatRefusal(t, refusal)} />
        {otherEncodings.map((encoding, index) => (
          <AppButton
            key={encoding}
            variant={index === 0 ? 'primary' : 'tonal'}
            label={t(`import.file.encodings.${encoding}`)}
            onPress={() => changeFormat(source.file, { encoding })}
          />
        ))}
        {layout !== null && <FormatFields source={source} layout={layout} />}
      </ScrollContent>
    </Screen>
  );
}
