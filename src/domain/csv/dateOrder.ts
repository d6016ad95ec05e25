import { type DateOrder, getDayAndMonthCandidates } from './parseDate';

export type DateOrderQuestion =
  | { kind: 'ambiguousDates'; sample: string }
  | { kind: 'conflictingDates'; dayFirstSample: string; monthFirstSample: string };

const MONTH_COUNT = 12;
const MAX_DAY = 31;

/** Returns the order that the cells of one column prove, or the question that the user must answer. */
export function detectDateOrder(cells: Iterable<string>): DateOrder | DateOrderQuestion {
  let dayFirstSample: string | undefined;
  let monthFirstSample: string | undefined;
  let ambiguousSample: string | undefined;
  for (const cell of cells) {
    const [first, second] = getDayAndMonthCandidates(cell) ?? [0, 0];
    const [smaller, larger] = [Math.min(first, second), Math.max(first, second)];
    if (smaller === 0 || smaller > MONTH_COUNT || larger > MAX_DAY || first === second) {
      continue;
    }
    if (first > MONTH_COUNT) {
      dayFirstSample ??= cell;
    } else if (second > MONTH_COUNT) {
      monthFirstSample ??= cell;
    } else {
      ambiguousSample ??= cell;
    }
  }

  if (dayFirstSample !== undefined && monthFirstSample !== undefined) {
    return { kind: 'conflictingDates', dayFirstSample, monthFirstSample };
  }
  if (monthFirstSample !== undefined) {
    return 'mdy';
  }
  if (dayFirstSample === undefined && ambiguousSample !== undefined) {
    return { kind: 'ambiguousDates', sample: ambiguousSample };
  }
  return 'dmy';
}
