import { detectDateOrder } from './dateOrder';

it('takes day first for the whole column when one value proves it', () => {
  expect(detectDateOrder(['03/04/2024', '15/04/2024'])).toBe('dmy');
});

it('takes month first for the whole column when one value proves it', () => {
  expect(detectDateOrder(['03/04/2024', '04/15/2024'])).toBe('mdy');
});

it('asks when both orders give different dates', () => {
  expect(detectDateOrder(['2024-01-15', '03/04/2024'])).toEqual({
    kind: 'ambiguousDates',
    sample: '03/04/2024',
  });
});

it('asks when the values conflict', () => {
  expect(detectDateOrder(['15/04/2024', '04/15/2024'])).toMatchObject({
    kind: 'conflictingDates',
  });
});

it('does not ask when the order makes no difference', () => {
  expect(detectDateOrder(['04/04/2024', '2024-03-04', '3 Apr 2024', '00-00-0000'])).toBe('dmy');
});
