import { createCopyName } from './copyProjectBackup';

const formatSuffix = (copyNumber: number) => `(copy ${copyNumber})`;

it('takes the first copy number that is unused, ignoring case', () => {
  expect(createCopyName('Campus', ['CAMPUS (copy 1)'], formatSuffix)).toBe('Campus (copy 2)');
});

it('shortens the name so that the copy fits the length limit', () => {
  expect(createCopyName('a'.repeat(100), [], formatSuffix)).toBe(`${'a'.repeat(91)} (copy 1)`);
});

it('does not split a surrogate pair when it shortens the name', () => {
  expect(createCopyName('💧'.repeat(50), [], formatSuffix)).toBe(`${'💧'.repeat(45)} (copy 1)`);
});
