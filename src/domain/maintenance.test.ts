import { calculateMonthsOverdue, calculateNextDueDate, getMaintenanceGroup } from './maintenance';

const TODAY = '2025-06-01';

it.each([
  ['2024-01-15', 12, '2025-01-15'],
  ['2024-01-31', 1, '2024-02-29'],
  ['2025-01-31', 1, '2025-02-28'],
  ['2024-01-31', 2, '2024-03-31'],
  ['2024-02-29', 12, '2025-02-28'],
  [null, 12, null],
  ['2024-01-15', null, null],
])('calculates %s plus %s months as %s', (lastMaintenanceDate, intervalMonths, expected) => {
  expect(calculateNextDueDate(lastMaintenanceDate, intervalMonths)).toBe(expected);
});

it.each([
  ['yesterday', 'overdue', '2025-05-31'],
  ['today', 'dueSoon', TODAY],
  ['day 90', 'dueSoon', '2025-08-30'],
  ['day 91', 'later', '2025-08-31'],
  ['no date', 'unknown', null],
])('groups %s as %s', (_name, expected, nextDueDate) => {
  expect(getMaintenanceGroup(nextDueDate, TODAY)).toBe(expected);
});

it.each([
  ['2025-05-02', TODAY, 0],
  ['2025-05-01', TODAY, 1],
  ['2025-01-15', TODAY, 4],
  ['2025-01-31', '2025-02-28', 1],
])('counts the whole months from %s to %s as %i', (nextDueDate, today, expected) => {
  expect(calculateMonthsOverdue(nextDueDate, today)).toBe(expected);
});
