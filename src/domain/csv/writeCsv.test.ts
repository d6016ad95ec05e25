import { formatCsvLine, writeCsv } from './writeCsv';

it('starts with a BOM and ends every line in CRLF', () => {
  expect(
    writeCsv(
      [
        ['a', 'b'],
        [1, null],
      ],
      ';',
    ),
  ).toBe('\ufeffa;b\r\n1;\r\n');
});

it('quotes the delimiter, quotes and line breaks', () => {
  expect(formatCsvLine(['a;b', 'a,b', '2"', 'a\nb'], ';')).toBe('"a;b";a,b;"2""";"a\nb"\r\n');
});
