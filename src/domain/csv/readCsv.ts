import type { Steps } from '../steps';
import { decodeText } from './decodeText';
import { type CsvLayout, detectLayout, type LayoutChoice } from './detectLayout';
import { IMPORT_DELIMITERS } from './parseRows';
import { type CsvTable, readTable } from './readTable';
import type { ImportRefusal } from './refusals';

export interface FormatChoice extends LayoutChoice {
  /** A WHATWG encoding label. */
  encoding: string;
}

/** A refusal has a layout when correcting the delimiter or the header row may lift it. */
export type CsvReading =
  | { refusal: null; layout: CsvLayout; table: CsvTable }
  | { refusal: ImportRefusal; layout: CsvLayout | null; table: null };

/** ZIP (.xlsx, .ods) and OLE (.xls), for a workbook that was renamed to .csv. */
const SPREADSHEET_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

// A spreadsheet hides this line, so it is removed before rows are numbered.
const SEP_LINE_PATTERN = /^"?sep=([^\r\n])"?[;,\t ]*(?:\r\n?|\n|$)/i;
const CONTENT_PATTERN = /[^\s;,"]/;

function isSpreadsheet(bytes: Uint8Array): boolean {
  return SPREADSHEET_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

function createRefusedReading(refusal: ImportRefusal, layout: CsvLayout | null = null): CsvReading {
  return { refusal, layout, table: null };
}

/** Turns the bytes of a file into a table or a refusal. */
export function* readCsv(
  bytes: Uint8Array,
  { encoding, ...choice }: FormatChoice,
): Steps<CsvReading> {
  if (isSpreadsheet(bytes)) {
    return createRefusedReading({ reason: 'spreadsheet' });
  }
  const fileText = decodeText(bytes, encoding);
  if (fileText === null) {
    return createRefusedReading({ reason: 'wrongEncoding', encoding });
  }
  const [sepLine = '', sepCharacter] = SEP_LINE_PATTERN.exec(fileText) ?? [];
  const text = fileText.slice(sepLine.length);
  if (!CONTENT_PATTERN.test(text)) {
    return createRefusedReading({ reason: 'empty' });
  }

  const delimiter = choice.delimiter ?? IMPORT_DELIMITERS.find((known) => known === sepCharacter);
  const layout = yield* detectLayout(text, { ...choice, delimiter });
  const result = yield* readTable(text, layout);
  return 'reason' in result
    ? createRefusedReading(result, layout)
    : { refusal: null, layout, table: result };
}
