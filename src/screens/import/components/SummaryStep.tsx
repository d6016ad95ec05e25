import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/common/AppButton';
import { Screen } from '../../../components/common/Screen';
import type { ImportPlan } from '../../../domain/csv/importPlan';
import { summarizeImport } from '../../../domain/csv/importSummary';
import { useResolvedPlan } from '../../../hooks/import/useResolvedPlan';
import { formatSummary } from '../../../i18n/importLabels';
import { useImportWizardStore } from '../../../store/useImportWizardStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { ImportHistory } from './ImportHistory';
import { Introduction } from './Introduction';
import { PlanList } from './PlanList';
import type { StepProps } from './stepProps';

const SECTIONS = ['skipped', 'warnings'] as const;

interface SummaryStepProps extends StepProps {
  plan: ImportPlan;
  onDone: () => void;
  onViewAssets: () => void;
}

export function SummaryStep({ buildingId, header, plan, onDone, onViewAssets }: SummaryStepProps) {
  const { t } = useTranslation();
  const resolvedPlan = useResolvedPlan(plan);
  const isOverview = useImportWizardStore(({ focusedSection }) => focusedSection === null);
  const message = formatSummary(t, summarizeImport(resolvedPlan));

  return (
    <Screen
      {...header}
      footer={
        <>
          <AppButton
            variant="tonal"
            label={t('common.done')}
            onPress={onDone}
            style={layoutStyles.fill}
          />
          <AppButton
            label={t('import.summary.viewAssets')}
            onPress={onViewAssets}
            style={layoutStyles.fill}
          />
        </>
      }
    >
      <PlanList
        plan={resolvedPlan}
        sections={SECTIONS}
        header={
          isOverview && (
            <Introduction
              illustration="success"
              title={t('import.summary.title')}
              message={message}
            />
          )
        }
        footer={isOverview && <ImportHistory buildingId={buildingId} />}
      />
    </Screen>
  );
}
