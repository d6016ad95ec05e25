import { createFormatters } from './formatters';

it.each([
  ['en', '5 Mar 2025'],
  ['nl', '5 mrt. 2025'],
])('formats a date in %s as %s', (language, expected) => {
  expect(createFormatters(language).formatDate('2025-03-05')).toBe(expected);
});

it.each([
  ['en', 1_250_000, '1.3 MB'],
  ['nl', 2_500_000_000, '2,5 GB'],
  ['en', 48_000, '48 kB'],
])('formats in %s %i bytes as %s', (language, byteCount, expected) => {
  expect(createFormatters(language).formatByteCount(byteCount)).toBe(expected);
});
