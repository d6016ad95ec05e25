import { getBuildingSnapshot } from '../../database/import-runs/buildingSnapshotQueries';
import { createImportPlan } from '../../domain/csv/createImportPlan';
import type { ImportPlan } from '../../domain/csv/importPlan';
import type { ImportOptions } from '../../domain/csv/importQuestions';
import type { CsvTable } from '../../domain/csv/readTable';
import { CONDITIONS } from '../../domain/entities';
import { formatPlainDate } from '../../domain/plainDate';
import en from '../../i18n/en/common';
import nl from '../../i18n/nl/common';
import type { ProgressListener } from '../../domain/steps';
import { runSteps } from '../runSteps';
import type { DatabaseContext } from '../serviceContext';

interface PlanImportInput {
  buildingId: string;
  table: CsvTable;
  options: ImportOptions;
  onProgress?: ProgressListener;
}

const CONDITION_LABELS = [en, nl].flatMap((texts) =>
  CONDITIONS.map((condition) => [condition, texts.condition[`score${condition}`]] as const),
);

/** Compares table with the building as it is now. Writes nothing. */
export async function planImport(
  { database, getNow }: DatabaseContext,
  { buildingId, table, options, onProgress }: PlanImportInput,
): Promise<ImportPlan> {
  const snapshot = await database.read((reader) => getBuildingSnapshot(reader, buildingId));
  const rules = { today: formatPlainDate(getNow()), conditionLabels: CONDITION_LABELS };
  return runSteps(createImportPlan(table, options, snapshot, rules), onProgress);
}
