import type { TFunction } from 'i18next';

import { LIMITS } from '../constants/limits';
import type { ImportWarning, SkippedRow } from '../domain/csv/importPlan';
import type { ImportQuestion } from '../domain/csv/importQuestions';
import type { ImportSummary } from '../domain/csv/importSummary';
import { IMPORT_LIMITS, type ImportRefusal } from '../domain/csv/refusals';
import type { PlainDate } from '../domain/entities';
import { getYear } from '../domain/plainDate';

// The wizard and the csv:roundtrip command share these messages.

const MAX_QUOTED_LENGTH = 80;
const SUMMARY_COUNTS = ['added', 'updated', 'unchanged', 'skipped'] as const;

/** Fits a cell of any length on one line of a message. */
export function abbreviateCell(cell: string): string {
  const text = cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell;
  return text.replaceAll('\n', ' ↵ ');
}

export function formatRefusal(t: TFunction, refusal: ImportRefusal) {
  const values = {
    ...IMPORT_LIMITS,
    rowNumber: 'rowNumber' in refusal ? refusal.rowNumber : null,
    encoding: 'encoding' in refusal ? refusal.encoding.toUpperCase() : null,
  };
  return {
    title: t(`import.refusals.${refusal.reason}.title`, values),
    message: t(`import.refusals.${refusal.reason}.message`, values),
  };
}

export function formatQuestion(t: TFunction, question: ImportQuestion): string {
  switch (question.kind) {
    case 'missingColumns':
      return t('import.questions.missingColumns', {
        fields: question.fields.map((field) => t(`fields.${field}`)).join(', '),
      });
    case 'severalBuildings':
      return t('import.questions.severalBuildings', { buildingCount: question.buildings.length });
    case 'ambiguousDates':
      return t('import.questions.ambiguousDates', { ...question });
    case 'conflictingDates':
      return t('import.questions.conflictingDates', { ...question });
  }
}

export function formatSkippedRow(t: TFunction, row: SkippedRow): string {
  return t(`import.skipDetails.${row.reason}`, { ...LIMITS, ...row });
}

export function formatWarning(t: TFunction, warning: ImportWarning, today: PlainDate): string {
  return t('import.warning', {
    header: abbreviateCell(warning.header),
    value: abbreviateCell(warning.value),
    problem: t(`import.warnings.${warning.reason}`, { ...LIMITS, currentYear: getYear(today) }),
  });
}

/** `11 added, 1 skipped (missing code)`: omits the counts that are zero or absent. */
export function formatSummary(t: TFunction, summary: Partial<ImportSummary>): string {
  const counts = SUMMARY_COUNTS.filter((name) => summary[name])
    .map((name) => t(`import.summary.${name}`, { total: summary[name] }))
    .join(', ');
  const reasons = (summary.skipReasons ?? []).map((reason) => t(`import.skipReasons.${reason}`));
  return reasons.length === 0 ? counts : `${counts} (${reasons.join(', ')})`;
}
