import { useTranslation } from 'react-i18next';

import { ProgressPanel } from '../../../components/common/ProgressPanel';
import { Screen } from '../../../components/common/Screen';
import type { ImportTask } from '../../../store/useImportWizardStore';
import type { StepProps } from './stepProps';

interface ProgressStepProps extends Pick<StepProps, 'header'> {
  task: ImportTask;
}

export function ProgressStep({ header, task }: ProgressStepProps) {
  const { t } = useTranslation();
  const isWriting = task.kind === 'writing';
  return (
    <Screen {...header} leadingButton={isWriting ? 'none' : header.leadingButton}>
      <ProgressPanel
        illustration="import"
        title={t(`import.progress.${task.kind}`)}
        message={isWriting ? t('import.progress.keepOpen') : undefined}
        fraction={task.fraction}
      />
    </Screen>
  );
}
