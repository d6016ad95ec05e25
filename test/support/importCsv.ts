import type { ImportOptions } from '../../src/domain/csv/importQuestions';
import type { FormatChoice } from '../../src/domain/csv/readCsv';
import { resolveConflicts } from '../../src/domain/csv/resolveConflicts';
import type { Steps } from '../../src/domain/steps';
import { applyImportPlan } from '../../src/services/import/applyImportPlan';
import { planImport } from '../../src/services/import/planImport';
import { readImportFile } from '../../src/services/import/readImportFile';
import type { DatabaseContext } from '../../src/services/serviceContext';

const FILE_NAME = 'assets.csv';

export function completeSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

export function readCsvText(
  context: DatabaseContext,
  text: string,
  format: FormatChoice = { encoding: 'utf-8' },
) {
  return readImportFile(context, { file: { name: FILE_NAME, bytes: Buffer.from(text) }, format });
}

/** Plans in add-only mode unless options says otherwise. options.mapping extends the auto-match. */
export async function planCsvText(
  context: DatabaseContext,
  buildingId: string,
  text: string,
  options: Partial<ImportOptions> = {},
) {
  const { reading, mapping } = await readCsvText(context, text);
  if (reading.refusal !== null) {
    throw new Error(`The file was refused: ${reading.refusal.reason}`);
  }
  const plan = await planImport(context, {
    buildingId,
    table: reading.table,
    options: {
      mode: 'add_only',
      dateOrder: null,
      building: null,
      ...options,
      mapping: { ...mapping, ...options.mapping },
    },
  });
  return resolveConflicts(plan, new Set());
}

/** Imports text without accepting any conflict, and returns the executed plan. */
export async function importCsvText(...parameters: Parameters<typeof planCsvText>) {
  const plan = await planCsvText(...parameters);
  await applyImportPlan(parameters[0], { plan, fileName: FILE_NAME });
  return plan;
}
