import { calculateProgress } from './status';

it('counts every status but open as checked', () => {
  expect(calculateProgress({ open: 4, found: 3, not_found: 2, not_applicable: 1 })).toEqual({
    assetCount: 10,
    checkedCount: 6,
    percentage: 60,
  });
});

it('rounds the percentage down', () => {
  expect(
    calculateProgress({ open: 1, found: 999, not_found: 0, not_applicable: 0 }).percentage,
  ).toBe(99);
});

it('reports 0 percent without assets', () => {
  expect(calculateProgress({ open: 0, found: 0, not_found: 0, not_applicable: 0 }).percentage).toBe(
    0,
  );
});
