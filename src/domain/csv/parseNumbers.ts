import type { Condition } from '../entities';
import { getYear } from '../plainDate';
import { createMatchKey } from '../textKeys';
import { parseDate } from './parseDate';

// Each parser returns null for text that it cannot read. The asset schema checks the range.

/** The app's condition labels in every language. */
export type ConditionLabels = readonly (readonly [Condition, string])[];

const NO_VALUE_PATTERN = /^(#?n\/a|n\.?a\.?|n\.?v\.?t\.?|[-–—])$/i;
const INTEGER_PATTERN = /^(\d+)(?:[.,]0+)?$/;
// A spreadsheet's number format gives a year a thousands separator.
const GROUPED_YEAR_PATTERN = /^([12])[.,\s](\d{3})$/;
const INTERVAL_PATTERN = /^(?:every |elke |iedere |om de )?(\d+(?:[.,]\d+)?)\s*([a-z]+)\.?$/;
const NUMBERED_LABEL_PATTERN = /^(\d)?[\s.:=(·–-]*(.*?)\)?$/;

function createMonthTable(entries: [monthCount: number, words: string][]): Map<string, number> {
  return new Map(
    entries.flatMap(([monthCount, words]) =>
      words.split(',').map((word) => [word, monthCount] as const),
    ),
  );
}

const MONTHS_BY_UNIT = createMonthTable([
  [1, 'm,mo,mos,mth,mths,month,months,mnd,maand,maanden'],
  [12, 'y,yr,yrs,year,years,j,jr,jaar,jaren'],
]);

const MONTHS_BY_FREQUENCY = createMonthTable([
  [1, 'monthly,maandelijks'],
  [3, 'quarterly,per kwartaal'],
  [6, 'half-yearly,semi-annual,halfjaarlijks'],
  [12, 'annual,annually,yearly,jaarlijks'],
]);

/** True for `n/a`, `n.v.t.` and the like, which are blank in a number or date column. */
export function isNoValueMarker(cell: string): boolean {
  return NO_VALUE_PATTERN.test(cell);
}

function parseInteger(cell: string): number | null {
  const match = INTEGER_PATTERN.exec(cell);
  return match && Number(match[1]);
}

/** The year of a date does not depend on the order of its day and month. */
export function parseYear(cell: string, currentYear: number): number | null {
  const year = parseInteger(cell.replace(GROUPED_YEAR_PATTERN, '$1$2'));
  if (year !== null && year <= 9999) {
    return year;
  }
  const date = parseDate(cell, 'dmy', currentYear) ?? parseDate(cell, 'mdy', currentYear);
  return date === null ? null : getYear(date);
}

export function parseIntervalMonths(cell: string): number | null {
  const text = createMatchKey(cell);
  const [, amount = '', unit = ''] = INTERVAL_PATTERN.exec(text) ?? [];
  const unitMonthCount = MONTHS_BY_UNIT.get(unit);
  return unitMonthCount === undefined
    ? (parseInteger(text) ?? MONTHS_BY_FREQUENCY.get(text) ?? null)
    : Number(amount.replace(',', '.')) * unitMonthCount;
}

/** Reads `2`, `Good` and `2 Good`. A number that contradicts its label is not read. */
export function parseCondition(cell: string, labels: ConditionLabels): number | null {
  const [, digit, labelKey] = NUMBERED_LABEL_PATTERN.exec(createMatchKey(cell)) ?? [];
  const [condition] = labels.find(([, label]) => createMatchKey(label) === labelKey) ?? [];
  if (condition === undefined) {
    return parseInteger(cell);
  }
  return digit === undefined || Number(digit) === condition ? condition : null;
}
