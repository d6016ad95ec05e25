import { EXPORT_FIELDS, IMPORT_FIELDS } from './assetFields';
import { matchColumns, restoreMapping, setMappedField } from './columnMapping';
import { createColumns } from './columns';
import { createHeaderKey } from './headerKeys';

const EXPORT_HEADERS = EXPORT_FIELDS.map(({ header }) => header);

function createTestColumns(headers: string[], samples = headers.map(() => 'value')) {
  return createColumns([...headers.keys()], headers, samples);
}

const matchHeaders = (...parameters: Parameters<typeof createTestColumns>) =>
  matchColumns(createTestColumns(...parameters));

it('gives every synonym to one field only', () => {
  const keys = IMPORT_FIELDS.flatMap(({ header, synonyms }) =>
    [header, ...synonyms].map(createHeaderKey),
  );

  expect(new Set(keys).size).toBe(keys.length);
});

it('ignores case, accents, spacing and punctuation', () => {
  expect(matchHeaders(['OBJECT-CODE', 'Catégorie', 'Serie nr.'])).toEqual({
    code: 0,
    type: 1,
    serialNumber: 2,
  });
});

it('never matches a substring', () => {
  expect(matchHeaders(['Postcode', 'Name of supplier'])).toEqual({});
});

it('prefers a column with values', () => {
  expect(matchHeaders(['code', 'ID'], ['', 'A-1'])).toEqual({ code: 1 });
});

it('prefers the export header, then the earlier synonym', () => {
  expect(matchHeaders(['tag', 'code', 'make', 'manufacturer'])).toEqual({ code: 1, brand: 3 });
});

it('uses a description as the name without a name column', () => {
  expect(matchHeaders(['Omschrijving'])).toEqual({ name: 0 });
});

it('prefers a name column over a description', () => {
  expect(matchHeaders(['Description', 'Installatienaam'])).toEqual({ name: 1 });
});

it('never matches the status', () => {
  expect(matchHeaders(['status'])).toEqual({});
});

it('matches no synonym in its own export', () => {
  const headers = [...EXPORT_HEADERS, 'Merk', 'Verdieping'];
  const mapping = matchHeaders(
    headers,
    headers.map((header) => (header === 'brand' ? '' : 'value')),
  );

  expect(mapping.brand).toBe(headers.indexOf('brand'));
  expect(mapping.floor).toBeUndefined();
});

it('restores an earlier mapping without its status', () => {
  const columns = createTestColumns(['Nr', 'Anlage', 'Zustand']);

  expect(restoreMapping(columns, ['code', 'name', 'status'])).toEqual({ code: 0, name: 1 });
});

it('keeps one column per field and one field per column', () => {
  expect(setMappedField({ code: 0, name: 1 }, 1, 'code')).toEqual({ code: 1 });
});
