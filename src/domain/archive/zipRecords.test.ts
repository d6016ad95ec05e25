import { encodeCentralHeader, encodeEndRecords, encodeLocalHeader } from './encodeZipRecords';
import { parseCentralHeader, parseEndRecords } from './parseZipRecords';

const MODIFIED_AT = new Date(2025, 5, 1, 9, 30);
const ENTRY = { path: 'Café/é.jpg', byteCount: 7, checksum: 0xfedcba98, headerOffset: 0 };

it.each([0, 2 ** 32 - 2, 2 ** 32 - 1, 2 ** 32, 5e10])(
  'round-trips a central header with headerOffset %d',
  (headerOffset) => {
    const bytes = encodeCentralHeader({ ...ENTRY, headerOffset }, MODIFIED_AT);

    expect(parseCentralHeader(bytes)).toEqual({
      entry: { ...ENTRY, headerOffset },
      byteCount: bytes.length,
    });
  },
);

it.each([
  { offset: 100, byteCount: 50, entryCount: 1 },
  { offset: 100, byteCount: 50, entryCount: 65_535 },
  { offset: 100, byteCount: 50, entryCount: 70_000 },
  { offset: 2 ** 32 - 1, byteCount: 50, entryCount: 1 },
  { offset: 5e10, byteCount: 50, entryCount: 1 },
])('round-trips the end records of %j', (directory) => {
  expect(parseEndRecords(encodeEndRecords(directory))).toEqual(directory);
});

it('writes no ZIP64 records for a small archive', () => {
  expect(encodeEndRecords({ offset: 100, byteCount: 50, entryCount: 65_534 })).toHaveLength(22);
});

it('refuses an entry whose size overflows its header field', () => {
  expect(() => encodeLocalHeader({ ...ENTRY, byteCount: 2 ** 32 }, MODIFIED_AT)).toThrow(
    RangeError,
  );
});
