import { parseDate } from './parseDate';

describe('parseDate', () => {
  it.each([
    '2024-01-15',
    '2024-01-15T23:30:00.000Z',
    '2024-01-15T00:30:00+02:00',
    '15-01-2024',
    '15.1.2024',
    '15-1-2024 9:05',
    '15/01/24 11:30 PM',
    '2024/01/15',
    '20240115',
    '15 Jan 2024',
    '15-jan-24',
    '15 januari 2024',
    'January 15th, 2024',
    'maandag 15 januari 2024',
    '45306',
    '45306,75',
  ])('reads %s', (cell) => {
    expect(parseDate(cell, 'dmy', 2025)).toBe('2024-01-15');
  });

  it('reads a Dutch month abbreviation', () => {
    expect(parseDate('15-mrt-24', 'mdy', 2025)).toBe('2024-03-15');
  });

  it('reads the month first when told to', () => {
    expect(parseDate('1/15/24', 'mdy', 2025)).toBe('2024-01-15');
  });

  it('takes the latest two-digit year that is not in the future', () => {
    expect(['1-2-25', '1-2-26'].map((cell) => parseDate(cell, 'dmy', 2025))).toEqual([
      '2025-02-01',
      '1926-02-01',
    ]);
  });

  it.each([
    '2024',
    '2024-01',
    'Jan 2024',
    'jan-24',
    '30-02-2024',
    '19999',
    '80001',
    '15 foo 2024',
    'soon',
  ])('does not read %s', (cell) => {
    expect(parseDate(cell, 'dmy', 2025)).toBeNull();
  });
});
