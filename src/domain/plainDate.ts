import { isExists } from 'date-fns/isExists';

import type { PlainDate } from './entities';

const PLAIN_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function getDateParts(date: PlainDate): [year: number, monthIndex: number, day: number] {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))];
}

/** Joins the parts without validating them; month is 1 to 12. */
export function createPlainDate(year: number, month: number, day: number): PlainDate {
  const padNumber = (value: number, length: number) => String(value).padStart(length, '0');
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

export function isPlainDate(text: string): boolean {
  return PLAIN_DATE_PATTERN.test(text) && isExists(...getDateParts(text));
}

/** Returns local noon, which no daylight saving transition moves to another day. */
export function parsePlainDate(date: PlainDate): Date {
  return new Date(...getDateParts(date), 12);
}

/** Reads the local date fields; `toISOString` would shift the day outside UTC. */
export function formatPlainDate(date: Date): PlainDate {
  return createPlainDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function getYear(date: PlainDate): number {
  return getDateParts(date)[0];
}
