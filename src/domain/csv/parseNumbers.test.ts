import { isNoValueMarker, parseCondition, parseIntervalMonths, parseYear } from './parseNumbers';

it.each([
  ['12', 12],
  ['12.0', 12],
  ['12,0', 12],
  ['6 months', 6],
  ['6 mnd', 6],
  ['6 Maanden', 6],
  ['1 year', 12],
  ['2 jaar', 24],
  ['1,5 jaar', 18],
  ['annual', 12],
  ['Jaarlijks', 12],
  ['6 weeks', null],
  ['12,5', null],
])('reads the interval %s as %s', (cell, expected) => {
  expect(parseIntervalMonths(cell)).toBe(expected);
});

it.each([
  ['2015', 2015],
  ['2015,0', 2015],
  ['2.000', 2000],
  ['15-01-2015', 2015],
  ['1/15/15', 2015],
  ['45306', 2024],
  ['ca. 2015', null],
])('reads the install year %s as %s', (cell, expected) => {
  expect(parseYear(cell, 2025)).toBe(expected);
});

it.each([
  ['2,0', 2],
  ['good', 2],
  ['2 Good', 2],
  ['2 - Good', 2],
  ['3 Good', null],
  ['fine', null],
])('reads the condition %s as %s', (cell, expected) => {
  expect(parseCondition(cell, [[2, 'Good']])).toBe(expected);
});

it.each(['n/a', 'NA', 'n.v.t.', '-'])('treats %s as no value', (cell) => {
  expect(isNoValueMarker(cell)).toBe(true);
});
