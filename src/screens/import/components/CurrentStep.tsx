import { useImportWizardStore } from '../../../store/useImportWizardStore';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ProgressStep } from './ProgressStep';
import { RefusalStep } from './RefusalStep';
import { ReviewStep } from './ReviewStep';
import { StartStep } from './StartStep';
import type { StepProps } from './stepProps';
import { SummaryStep } from './SummaryStep';

interface CurrentStepProps extends StepProps {
  onDone: () => void;
  onViewAssets: () => void;
}

export function CurrentStep({ onDone, onViewAssets, ...stepProps }: CurrentStepProps) {
  const step = useImportWizardStore((state) => state.step);
  const visibleTask = useImportWizardStore(({ task }) => (task?.fraction === null ? null : task));
  const source = useImportWizardStore((state) => state.source);
  const plan = useImportWizardStore((state) => state.plan);

  if (visibleTask !== null) {
    return <ProgressStep header={stepProps.header} task={visibleTask} />;
  }
  if (source === null) {
    return <StartStep {...stepProps} />;
  }
  const { reading } = source;
  if (reading.refusal !== null) {
    return <RefusalStep {...stepProps} source={source} refusal={reading.refusal} />;
  }
  if (step === 'file') {
    return <FileStep {...stepProps} source={source} table={reading.table} />;
  }
  if (step === 'columns' || plan === null) {
    return <ColumnsStep {...stepProps} source={source} table={reading.table} />;
  }
  return step === 'review' ? (
    <ReviewStep {...stepProps} plan={plan} fileName={source.file.name} />
  ) : (
    <SummaryStep {...stepProps} plan={plan} onDone={onDone} onViewAssets={onViewAssets} />
  );
}
