import { completeSteps } from '../../../test/support/importCsv';
import { type FormatChoice, readCsv } from './readCsv';

function readContent(content: string | Uint8Array, format: Partial<FormatChoice> = {}) {
  return completeSteps(readCsv(Buffer.from(content), { encoding: 'utf-8', ...format }));
}

function readCells(...parameters: Parameters<typeof readContent>) {
  const { table } = readContent(...parameters);
  return [
    table?.columns.map(({ header }) => header),
    ...(table?.rows.map(({ cells }) => cells) ?? []),
  ];
}

const CLEAN_CELLS = [
  ['code', 'name'],
  ['A-1', 'Pump'],
  ['A-2', 'Fan'],
];

describe('layout', () => {
  it.each([
    ['commas', 'code,name\nA-1,Pump\nA-2,Fan'],
    ['tabs', 'code\tname\nA-1\tPump\nA-2\tFan\n'],
    ['a BOM and quoted headers', '\ufeff"code";"name"\nA-1;Pump\nA-2;Fan\n'],
    ['a sep line', 'sep=,\r\ncode,name\r\nA-1,Pump\r\nA-2,Fan\r\n'],
    ['mixed line ends', 'code;name\rA-1;Pump\r\nA-2;Fan\n'],
    ['title rows', 'Assets, by room\nLocation;Harbour\n\ncode;name\nA-1;Pump\nA-2;Fan\n'],
    ['empty rows and columns', ';;\ncode;name;;\n;;;\nA-1;Pump;;\n \nA-2;Fan;;\n'],
    ['padded cells', ' code ; name\n A-1 ;  "Pump" \n\u00a0"A-2";Fan\t\n'],
    ['a repeated header row', 'code;name\nA-1;Pump\nCode;Name\nA-2;Fan\n'],
  ])('reads a file with %s like the clean file', (_title, text) => {
    expect(readCells(text)).toEqual(CLEAN_CELLS);
  });

  it('prefers the delimiter that matches fields over a more frequent one', () => {
    expect(readContent('code;name;w, h, d\nA;B;1,5, 2,5\n').layout?.delimiter).toBe(';');
  });

  it('takes the first well-filled row when no header is recognized', () => {
    const { layout } = readContent('Liste, 2024\nNr\tAnlage\tOrt\n1\tAufzug\tKiel\n2\tLift\tUlm\n');

    expect(layout).toMatchObject({ delimiter: '\t', headerRowNumber: 2 });
  });

  it('does not take a data row for the header because one cell equals a synonym', () => {
    const { layout } = readContent('Nr;Object;Discipline\n1;Pomp;Water\n2;Melder;Brand\n');

    expect(layout?.headerRowNumber).toBe(1);
  });

  it('uses the header row that the user chose', () => {
    expect(readCells('code;name\nNr;Anlage\n1;Lift\n', { headerRowNumber: 2 })).toEqual([
      ['Nr', 'Anlage'],
      ['1', 'Lift'],
    ]);
  });

  it('reads every row as data when the user says that there is no header', () => {
    expect(readCells('A-1;Pump\n', { headerRowNumber: null })).toEqual([
      ['Column 1', 'Column 2'],
      ['A-1', 'Pump'],
    ]);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { table } = readContent('sep=;\ncode;name\nA-1;"two\nlines"\n\nA-2;Fan\n');

    expect(table?.rows.map(({ rowNumber }) => rowNumber)).toEqual([2, 4]);
  });

  it('gives duplicate and blank headers distinct names', () => {
    expect(readCells('code;name;Size;Size;\nA;B;1;2;3\n')[0]).toEqual([
      'code',
      'name',
      'Size',
      'Size (2)',
      'Column 5',
    ]);
  });
});

describe('cells', () => {
  it.each([
    ['00123', '00123'],
    ['="00123"', '00123'],
    ['"=""00123"""', '00123'],
    ["'=1+1", '=1+1'],
    ['Valve 2" brass', 'Valve 2" brass'],
    [' "a; ""b""; c"', 'a; "b"; c'],
    ['"one\r\ntwo"', 'one\ntwo'],
  ])('reads %j as %j', (cell, expected) => {
    expect(readCells(`code;name\nA;${cell}\n`)[1]).toEqual(['A', expected]);
  });

  it('keeps multi-line cells whole across chunk boundaries', () => {
    const rows = Array.from({ length: 40 }, (_, index) => [
      `A-${index}`,
      `${'line; \n'.repeat(index * 100)}end`,
    ]);
    const text = rows.map(([code, name]) => `${code}; "${name}"\r\n`).join('');

    expect(readCells(`code;name\r\n${text}`).slice(1)).toEqual(rows);
  });
});

describe('encoding', () => {
  it('decodes Windows-1252 when chosen', () => {
    const bytes = Buffer.from('code;name\nA;Caf\xe9 \x80\n', 'latin1');

    expect(readCells(bytes, { encoding: 'windows-1252' })[1]).toEqual(['A', 'Café €']);
  });

  it('decodes UTF-16 when chosen', () => {
    const bytes = Buffer.from('\ufeffcode\tname\r\nA\tCafé\r\n', 'utf16le');

    expect(readCells(bytes, { encoding: 'utf-16le' })[1]).toEqual(['A', 'Café']);
  });
});

describe('refusals', () => {
  const createRows = (rowCount: number) => `code;name\n${'A;"B\nC"\n\n'.repeat(rowCount)}`;
  const createColumns = (columnCount: number) => `code;name${';x'.repeat(columnCount - 2)}\nA;B\n`;

  it.each([
    ['Windows-1252 bytes', Buffer.from('code;name\nA;Café', 'latin1'), 'wrongEncoding'],
    ['UTF-16 without a BOM', Buffer.from('code;name\nA;B', 'utf16le'), 'wrongEncoding'],
    ['a renamed workbook', 'PK\u0003\u0004data', 'spreadsheet'],
    ['no bytes', '', 'empty'],
    ['only delimiters', '\ufeff;;\r\n;;\r\n', 'empty'],
    ['only a header', 'code;name\n', 'headerOnly'],
    ['5,001 rows', createRows(5001), 'tooManyRows'],
    ['201 columns', createColumns(201), 'tooManyColumns'],
  ])('refuses %s', (_title, content, reason) => {
    expect(readContent(content).refusal?.reason).toBe(reason);
  });

  it('counts records, not lines or empty rows, towards the row limit', () => {
    expect(readContent(createRows(5000)).table?.rows).toHaveLength(5000);
  });

  it('accepts 200 columns', () => {
    expect(readContent(createColumns(200)).table?.columns).toHaveLength(200);
  });

  it('stops parsing at the row limit', () => {
    expect(readContent(`${createRows(5001)}A;"unclosed`).refusal?.reason).toBe('tooManyRows');
  });

  it('names the row of an unclosed quote', () => {
    expect(readContent('code;name\nA;B\nC;"D\nE;F\n').refusal).toEqual({
      reason: 'unclosedQuote',
      rowNumber: 3,
    });
  });

  it('names the row with text after a closing quote', () => {
    expect(readContent('code;name\nA;"B" x\nC;"D"\n').refusal).toEqual({
      reason: 'textAfterQuote',
      rowNumber: 2,
    });
  });
});
