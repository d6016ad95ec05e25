export const IMPORT_LIMITS = { megabyteCount: 5, rowCount: 5000, columnCount: 200 } as const;

const MAX_IMPORT_BYTE_COUNT = IMPORT_LIMITS.megabyteCount * 1024 * 1024;

export interface QuoteRefusal {
  reason: 'unclosedQuote' | 'textAfterQuote';
  rowNumber: number;
}

/** Why a whole file cannot be imported. */
export type ImportRefusal =
  | {
      reason:
        'spreadsheet' | 'tooLarge' | 'empty' | 'headerOnly' | 'tooManyRows' | 'tooManyColumns';
    }
  | { reason: 'wrongEncoding'; encoding: string }
  | QuoteRefusal;

const SPREADSHEET_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;

/** The checks that need none of the file's content. */
export function checkFileInfo(fileName: string, byteCount: number): ImportRefusal | null {
  if (SPREADSHEET_NAME_PATTERN.test(fileName)) {
    return { reason: 'spreadsheet' };
  }
  return byteCount > MAX_IMPORT_BYTE_COUNT ? { reason: 'tooLarge' } : null;
}
