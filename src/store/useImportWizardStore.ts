import type { ImportPlan } from '../domain/csv/importPlan';
import type { ImportOptions } from '../domain/csv/importQuestions';
import type { CsvReading, FormatChoice } from '../domain/csv/readCsv';
import type { ImportFile } from '../services/import/pickImportFile';
import { createResettableStore } from './createResettableStore';

type ImportStep = 'file' | 'columns' | 'review' | 'summary';

export type PlanSection =
  'conflicts' | 'skipped' | 'warnings' | 'updates' | 'newRooms' | 'additions' | 'unchanged';

export interface ImportSource {
  file: ImportFile;
  format: FormatChoice;
  reading: CsvReading;
  isMappingRestored: boolean;
}

export interface ImportTask {
  kind: 'reading' | 'planning' | 'writing';
  /** Null while the task is too short to replace the step with a progress panel. */
  fraction: number | null;
}

interface ImportWizardState {
  step: ImportStep;
  task: ImportTask | null;
  source: ImportSource | null;
  options: ImportOptions;
  plan: ImportPlan | null;
  acceptedConflictIds: ReadonlySet<string>;
  /** The section that is shown in full; null shows the first entries of every section. */
  focusedSection: PlanSection | null;
}

export const useImportWizardStore = createResettableStore<ImportWizardState>(() => ({
  step: 'file',
  task: null,
  source: null,
  options: { mode: 'add_only', mapping: {}, dateOrder: null, building: null },
  plan: null,
  acceptedConflictIds: new Set(),
  focusedSection: null,
}));

export function resetImportWizard(): void {
  useImportWizardStore.setState(useImportWizardStore.getInitialState(), true);
}

export function showImportStep(step: ImportStep): void {
  useImportWizardStore.setState({ step, focusedSection: null });
}

export function focusPlanSection(focusedSection: PlanSection | null): void {
  useImportWizardStore.setState({ focusedSection });
}

export function updateImportOptions(changes: Partial<ImportOptions>): void {
  useImportWizardStore.setState(({ options }) => ({ options: { ...options, ...changes } }));
}

export function setConflictsAccepted(conflictIds: string[], isAccepted: boolean): void {
  const acceptedConflictIds = new Set(useImportWizardStore.getState().acceptedConflictIds);
  conflictIds.forEach((id) =>
    isAccepted ? acceptedConflictIds.add(id) : acceptedConflictIds.delete(id),
  );
  useImportWizardStore.setState({ acceptedConflictIds });
}
