import { useTranslation } from 'react-i18next';

import { CountTiles } from '../../../components/common/CountTiles';
import { IconLabel } from '../../../components/common/IconLabel';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import type { ImportPlan } from '../../../domain/csv/importPlan';
import { summarizeImport } from '../../../domain/csv/importSummary';
import { IMPORT_MODES } from '../../../domain/entities';
import { useImportPlan } from '../../../hooks/import/useImportPlan';
import { useResolvedPlan } from '../../../hooks/import/useResolvedPlan';
import { focusPlanSection, useImportWizardStore } from '../../../store/useImportWizardStore';
import { PlanList } from './PlanList';
import { StepFooter } from './StepFooter';
import { StepIndicator } from './StepIndicator';
import type { StepProps } from './stepProps';

// What needs a decision or a correction comes first. Unchanged assets are behind their tile.
const SECTIONS = ['conflicts', 'skipped', 'warnings', 'updates', 'newRooms', 'additions'] as const;

const TILES = [
  { section: 'additions', countName: 'added', tone: 'found' },
  { section: 'updates', countName: 'updated', tone: 'primary' },
  { section: 'unchanged', countName: 'unchanged', tone: 'open' },
  { section: 'skipped', countName: 'skipped', tone: 'warning' },
] as const;

interface ReviewStepProps extends StepProps {
  plan: ImportPlan;
  fileName: string;
}

export function ReviewStep({ buildingId, header, plan, fileName }: ReviewStepProps) {
  const { t } = useTranslation();
  const { reviewImport, confirmImport } = useImportPlan(buildingId);
  const resolvedPlan = useResolvedPlan(plan);
  const focusedSection = useImportWizardStore((state) => state.focusedSection);
  const isPlanning = useImportWizardStore(({ task }) => task !== null);
  const summary = summarizeImport(resolvedPlan);
  const assetCount = summary.added + summary.updated;

  const listHeader = (
    <>
      <SegmentedControl
        label={t('import.modes.label')}
        options={IMPORT_MODES.map((value) => ({ value, label: t(`import.modes.${value}`) }))}
        value={plan.mode}
        onChange={(mode) => mode !== plan.mode && void reviewImport(mode)}
      />
      <CountTiles
        tiles={TILES.map(({ section, countName, tone }) => ({
          label: t(`import.review.tiles.${section}`),
          count: summary[countName],
          tone,
          isSelected: section === focusedSection,
          onPress: () => focusPlanSection(section === focusedSection ? null : section),
        }))}
      />
      {plan.hasIgnoredStatuses && (
        <Notice tone="primary" text={t('import.review.ignoredStatuses')} />
      )}
      {plan.excludedRowCount > 0 && (
        <Notice
          tone="primary"
          text={t('import.review.excludedRows', { count: plan.excludedRowCount })}
        />
      )}
    </>
  );

  return (
    <Screen
      {...header}
      footer={
        <StepFooter
          label={
            assetCount === 0
              ? t('import.review.nothingToImport')
              : t('import.review.importAssets', { count: assetCount })
          }
          disabled={assetCount === 0 || isPlanning}
          onPress={() => confirmImport(resolvedPlan, fileName)}
        />
      }
    >
      <StepIndicator step="review" />
      <PlanList
        plan={resolvedPlan}
        sections={SECTIONS}
        header={listHeader}
        footer={
          <IconLabel
            icon="information-outline"
            text={t('import.review.nothingSaved')}
            numberOfLines={0}
          />
        }
      />
    </Screen>
  );
}
