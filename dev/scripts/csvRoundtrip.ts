// Imports CSV files into one empty building with the app's own services, and prints its export.

import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { openDatabase } from '../../src/database/openDatabase';
import { type ColumnMapping, setMappedField } from '../../src/domain/csv/columnMapping';
import type { CsvColumn } from '../../src/domain/csv/columns';
import { isQuestionOpen, listQuestions } from '../../src/domain/csv/importQuestions';
import { summarizeImport } from '../../src/domain/csv/importSummary';
import { resolveConflicts, type ResolvedPlan } from '../../src/domain/csv/resolveConflicts';
import { formatPlainDate } from '../../src/domain/plainDate';
import { createMatchKey } from '../../src/domain/textKeys';
import { createI18n } from '../../src/i18n/createI18n';
import {
  formatQuestion,
  formatRefusal,
  formatSkippedRow,
  formatSummary,
  formatWarning,
} from '../../src/i18n/importLabels';
import { saveBuilding } from '../../src/services/buildings/saveBuilding';
import { createAssetsCsv } from '../../src/services/export/exportAssets';
import { applyImportPlan } from '../../src/services/import/applyImportPlan';
import { loadImportFile } from '../../src/services/import/pickImportFile';
import { planImport } from '../../src/services/import/planImport';
import { readImportFile } from '../../src/services/import/readImportFile';
import { saveProject } from '../../src/services/projects/saveProject';
import type { DatabaseContext } from '../../src/services/serviceContext';
import { createInMemorySqlite } from '../stand-ins/inMemorySqlite';
import {
  type MappingOverride,
  OPTIONS_BY_QUESTION,
  parseRoundtripArguments,
  type RoundtripArguments,
} from './csvRoundtripArguments';

const { t } = createI18n('en');

async function createEmptyBuilding(context: DatabaseContext): Promise<string> {
  const projectId = await saveProject(context, {
    details: { name: 'Project', client: null, reference: null, notes: null },
  });
  return saveBuilding(context, {
    projectId,
    details: { name: 'Building', address: null, yearBuilt: null, floors: null, notes: null },
  });
}

function findColumn(columns: CsvColumn[], header: string): CsvColumn | undefined {
  return columns.find((column) => createMatchKey(column.header) === createMatchKey(header));
}

function applyOverrides(
  mapping: ColumnMapping,
  columns: CsvColumn[],
  overrides: MappingOverride[],
) {
  return overrides.reduce((result, { field, header }) => {
    const column = findColumn(columns, header);
    return column ? setMappedField(result, column.index, field) : result;
  }, mapping);
}

function printSummary(plan: ResolvedPlan, today: string): void {
  const formatLine = (rowNumber: number, text: string) =>
    `${t('import.rowNumber', { rowNumber })}: ${text}`;
  const lines = [
    formatSummary(t, summarizeImport(plan)),
    ...plan.skippedRows.map((row) => formatLine(row.rowNumber, formatSkippedRow(t, row))),
    ...plan.warnings.map((warning) =>
      formatLine(warning.rowNumber, formatWarning(t, warning, today)),
    ),
    plan.excludedRowCount > 0 && t('import.review.excludedRows', { count: plan.excludedRowCount }),
    plan.hasIgnoredStatuses && t('import.review.ignoredStatuses'),
  ];
  console.error(lines.filter(Boolean).join('\n'));
}

/** Returns the file's columns. Throws the user's message for a refusal or an open question. */
async function importFile(
  context: DatabaseContext,
  buildingId: string,
  path: string,
  { encoding, overrides, answers }: RoundtripArguments,
): Promise<CsvColumn[]> {
  const file = await loadImportFile(basename(path), (await stat(path)).size, () => readFile(path));
  const { reading, mapping } = await readImportFile(context, { file, format: { encoding } });
  if (reading.refusal !== null) {
    const { title, message } = formatRefusal(t, reading.refusal);
    throw new Error(`${title}. ${message}`);
  }

  const { table } = reading;
  const options = { ...answers, mapping: applyOverrides(mapping, table.columns, overrides) };
  const question = listQuestions(table, options.mapping).find((item) =>
    isQuestionOpen(item, options),
  );
  if (question !== undefined) {
    throw new Error(`${formatQuestion(t, question)}\nPass ${OPTIONS_BY_QUESTION[question.kind]}.`);
  }

  const plan = resolveConflicts(
    await planImport(context, { buildingId, table, options }),
    new Set(),
  );
  await applyImportPlan(context, { plan, fileName: file.name });
  printSummary(plan, formatPlainDate(context.getNow()));
  return table.columns;
}

async function runRoundtrip(): Promise<void> {
  const roundtripArguments = parseRoundtripArguments(process.argv.slice(2));
  const { database } = await openDatabase(createInMemorySqlite());
  const context = { database, getNow: () => new Date(), createId: () => randomUUID() };
  const buildingId = await createEmptyBuilding(context);

  const columns: CsvColumn[] = [];
  for (const path of roundtripArguments.paths) {
    columns.push(...(await importFile(context, buildingId, path, roundtripArguments)));
  }
  const unusedOverride = roundtripArguments.overrides.find(
    ({ header }) => !findColumn(columns, header),
  );
  if (unusedOverride !== undefined) {
    throw new Error(`--map: no file has a column with the header "${unusedOverride.header}"`);
  }

  const scope = { kind: 'building', buildingId } as const;
  process.stdout.write((await createAssetsCsv(context, { scope, delimiter: ',' })).text);
}

runRoundtrip().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
