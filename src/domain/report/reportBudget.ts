import { DomainError } from '../errors';

// All lengths are in characters of ASCII HTML.

/** Android's web view loads the HTML as base64 with line breaks, and refuses more than 20 MiB. */
export const MAX_REPORT_LENGTH = 15_500_000;

/** The HTML is one string, which is copied on its way to the web view. */
export const MAX_IMAGE_BUDGET = 8_000_000;

/** For the cover, the summary and the captions. */
const RESERVED_LENGTH = 500_000;

export function assertPrintable(htmlLength: number): void {
  if (htmlLength > MAX_REPORT_LENGTH) {
    throw new DomainError(
      'reportTooLarge',
      `htmlLength ${htmlLength} exceeds ${MAX_REPORT_LENGTH}`,
    );
  }
}

/** Returns the length that remains for images beside the asset tables; negative when none does. */
export function calculateImageBudget(tablesLength: number): number {
  return Math.min(MAX_IMAGE_BUDGET, MAX_REPORT_LENGTH - RESERVED_LENGTH - tablesLength);
}
