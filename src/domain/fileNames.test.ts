import { createSafeFileName, formatFileTimestamp } from './fileNames';

describe('createSafeFileName', () => {
  it.each([
    ['keeps accents and spaces', 'Café Noord', 'Café Noord'],
    ['replaces reserved characters', 'A/B\\C:D*E?"<>|', 'A-B-C-D-E-----'],
    ['replaces control characters', 'A\u0000B\nC', 'A-B C'],
    ['removes leading and trailing dots', '..Hall. .', 'Hall'],
    ['prefixes a Windows device name', 'con.txt', '_con.txt'],
    ['falls back when nothing is left', ' .. ', 'untitled'],
  ])('%s', (_title, text, expected) => {
    expect(createSafeFileName(text)).toBe(expected);
  });

  it('replaces square brackets, which Android rejects in a file URI', () => {
    expect(createSafeFileName('Block [east]')).toBe('Block -east-');
  });

  it('truncates to 100 bytes between characters', () => {
    expect(createSafeFileName(`a${'🏭'.repeat(60)}`)).toBe(`a${'🏭'.repeat(24)}`);
  });
});

it('formats the local time as yyyyMMdd-HHmm', () => {
  expect(formatFileTimestamp(new Date(2025, 0, 5, 7, 3))).toBe('20250105-0703');
});
