import { escapeFormula, unescapeFormula } from './formulaEscape';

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
