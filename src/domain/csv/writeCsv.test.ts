import { escapeFormula, unescapeFormula } from './formulaEscape';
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

it.each(['=1+1', '+A', '-1A', '@SUM(A1)', '\tA', '\rA', "'=typed", "''-5"])(
  'escapes %j',
  (text) => {
    expect(escapeFormula(text)).toBe(`'${text}`);
    expect(unescapeFormula(`'${text}`)).toBe(text);
  },
);

it.each(['-5', '+1,5', '-0.25', "'s-Hertogenbosch", 'A=B'])('leaves %j unescaped', (text) => {
  expect(escapeFormula(text)).toBe(text);
  expect(unescapeFormula(text)).toBe(text);
});
