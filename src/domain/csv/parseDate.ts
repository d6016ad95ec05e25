import type { PlainDate } from '../entities';
import { createPlainDate, formatPlainDate, isPlainDate } from '../plainDate';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

const MIN_SERIAL_NUMBER = 20_000;
const MAX_SERIAL_NUMBER = 80_000;

const MONTH_NAMES = [
  'jan january januari',
  'feb february februari febr',
  'mar march maart mrt',
  'apr april',
  'may mei',
  'jun june juni',
  'jul july juli',
  'aug august augustus',
  'sep september sept',
  'oct october oktober okt',
  'nov november',
  'dec december',
];
const MONTHS_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split(' ').map((name) => [name, index + 1] as const)),
);

const WEEKDAY_PATTERN =
  /^(?:[a-z]+(?:day|dag)|mon|tue|wed|thu|fri|sat|sun|ma|di|wo|do|vr|za|zo)[.,]? /;
const TIME_PATTERN =
  /(?:t|,? )\d{1,2}[:.]\d\d(?:[:.]\d\d(?:[.,]\d+)?)? ?(?:[ap]m)? ?(?:z|utc|gmt|cest|cet)?(?:[+-]\d\d(?::?\d\d)?)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL_NUMBER_PATTERN = /^(\d{5})(?:[.,]\d+)?$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/. ] ?(\d{1,2})[-/. ] ?(\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]+)[-/., ]*(\d{4}|\d\d)$/;
const MONTH_NAME_AND_DAY_PATTERN = /^([a-z]+)[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;

/** The time is dropped without converting it: the date is the one that the cell shows. */
function extractDateText(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '');
}

/** A two-digit year is the latest one that is not after currentYear. */
function expandYear(digits: string, currentYear: number): number {
  const year = Number(digits);
  return digits.length === 4 ? year : currentYear - ((currentYear - year) % 100);
}

function splitDate(text: string, order: DateOrder): (string | undefined)[] {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) {
    return yearFirst.slice(1);
  }
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  const dayFirst = (order === 'dmy' ? yearLast : null) ?? DAY_AND_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) {
    return [dayFirst[3], dayFirst[2], dayFirst[1]];
  }
  const monthFirst = yearLast ?? MONTH_NAME_AND_DAY_PATTERN.exec(text);
  return monthFirst ? [monthFirst[3], monthFirst[1], monthFirst[2]] : [];
}

/** Returns null when cell is not a whole, existing date. order applies to `03/04/2024` only. */
export function parseDate(cell: string, order: DateOrder, currentYear: number): PlainDate | null {
  const text = extractDateText(cell);
  const serialNumber = Number(SERIAL_NUMBER_PATTERN.exec(text)?.[1]);
  if (serialNumber >= MIN_SERIAL_NUMBER && serialNumber <= MAX_SERIAL_NUMBER) {
    // Spreadsheets count days from 1899-12-30.
    return formatPlainDate(new Date(1899, 11, 30 + serialNumber, 12));
  }

  const [year, month, day] = splitDate(text, order);
  if (year === undefined || month === undefined) {
    return null;
  }
  const monthNumber = MONTHS_BY_NAME.get(month) ?? Number(month);
  const date = createPlainDate(expandYear(year, currentYear), monthNumber, Number(day));
  return isPlainDate(date) ? date : null;
}

/** Returns the first two numbers of a date such as `03/04/2024`, whose order is not fixed. */
export function getDayAndMonthCandidates(cell: string): [number, number] | null {
  const match = /^\d{4}/.test(cell) ? null : YEAR_LAST_PATTERN.exec(extractDateText(cell));
  return match && [Number(match[1]), Number(match[2])];
}
