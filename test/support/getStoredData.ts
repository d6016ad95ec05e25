import type { TestContext } from './createTestContext';

const TABLE_NAMES = [
  'projects',
  'buildings',
  'rooms',
  'assets',
  'evidence',
  'evidenceLinks',
  'evidenceDrafts',
  'importRuns',
];

/** Returns every row but the settings, and the bytes of every file in the documents directory. */
export async function getStoredData({ database, files }: TestContext) {
  const rows = {};
  for (const name of TABLE_NAMES) {
    rows[name] = await database.read((reader) =>
      reader.getAll(`SELECT * FROM ${name} ORDER BY 1, 2`),
    );
  }
  const media = {};
  for (const uri of files.listUris('file:///documents')) {
    media[uri] = await files.readBase64(uri);
  }
  return { rows, media };
}
