import type { ImportDelimiter } from '../../../domain/csv/parseRows';

export const DELIMITER_NAMES = {
  ';': 'semicolon',
  ',': 'comma',
  '\t': 'tab',
} as const satisfies Record<ImportDelimiter, string>;
