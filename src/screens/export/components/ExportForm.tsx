import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/common/AppButton';
import { DelimiterControl } from '../../../components/common/DelimiterControl';
import { Screen } from '../../../components/common/Screen';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { StackedActions } from '../../../components/common/StackedActions';
import { TaskProgressScreen } from '../../../components/common/TaskProgressScreen';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import type { ExportOverview } from '../../../database/handover/exportOverviewQueries';
import type { ExportScope } from '../../../domain/exportScope';
import { type ExportFormat, useExport } from '../../../hooks/export/useExport';
import { useSettings } from '../../../hooks/useSettings';
import { FormatPicker } from './FormatPicker';
import { ReadinessNotices } from './ReadinessNotices';

export function ExportForm({ overview }: { overview: ExportOverview }) {
  const { t } = useTranslation();
  const { building, projectBuildings } = overview;
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [scopeKind, setScopeKind] = useState<ExportScope['kind']>('building');
  const [delimiter, setDelimiter] = useState(useSettings().delimiter);

  const isProjectScope = scopeKind === 'project';
  const scope: ExportScope = isProjectScope
    ? { kind: 'project', projectId: building.projectId }
    : { kind: 'building', buildingId: building.id };
  const { exportTo, runningTask, isSaving, incompleteExport } = useExport({
    format,
    scope,
    delimiter,
  });
  const header = { title: t('export.title'), subtitle: building.name };

  // A CSV file is ready before a progress screen could be read, so its button shows the progress.
  if (runningTask !== null && format !== 'csv') {
    const taskTitle = t(`export.formats.${format}.progress`);
    return (
      <TaskProgressScreen
        {...header}
        illustration="export"
        taskTitle={taskTitle}
        task={runningTask}
      />
    );
  }

  return (
    <Screen
      {...header}
      footer={
        <StackedActions>
          <AppButton
            icon="export-variant"
            label={t('export.generate')}
            disabled={isSaving}
            onPress={() => exportTo('shareSheet')}
          />
          <AppButton
            variant="text"
            icon="folder-download-outline"
            label={isSaving ? t('export.saving') : t('export.saveToDirectory')}
            onPress={() => exportTo('directory')}
          />
        </StackedActions>
      }
    >
      <ScrollContent>
        <SectionHeader title={t('export.format')} />
        <FormatPicker value={format} onChange={setFormat} />
        <SectionHeader title={t('export.scope')} />
        <SegmentedControl<ExportScope['kind']>
          label={t('export.scope')}
          value={scopeKind}
          onChange={setScopeKind}
          options={[
            { value: 'building', label: t('export.buildingScope') },
            { value: 'project', label: t('export.projectScope') },
          ]}
        />
        {format !== 'report' && (
          <>
            <SectionHeader title={t('export.delimiter')} />
            <DelimiterControl
              label={t('export.delimiter')}
              value={delimiter}
              onChange={setDelimiter}
            />
          </>
        )}
        <ReadinessNotices
          buildings={projectBuildings.filter(({ id }) => isProjectScope || id === building.id)}
        />
      </ScrollContent>
      {incompleteExport !== null && (
        <ConfirmDialog
          title={t('export.incompleteTitle')}
          message={t('export.incompleteMessage', { count: incompleteExport.missingFileCount })}
          confirmLabel={t('export.incompleteConfirm')}
          onConfirm={incompleteExport.confirm}
          onCancel={incompleteExport.dismiss}
        />
      )}
    </Screen>
  );
}
