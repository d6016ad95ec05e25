import { createSurveyedRoom } from '../../../test/support/createSurveyedRoom';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { removeUnusedFiles } from './removeUnusedFiles';

const NEXT_LAUNCH = new Date(2025, 5, 2);

async function createSession(overrides = {}) {
  const { context, evidence } = await createSurveyedRoom();
  const { files } = context;
  const orphanUri = files.getDocumentUri('media/orphan.jpg');
  await files.writeFile(orphanUri, 'orphan');
  const session = {
    context,
    initialSettings: DEFAULT_SETTINGS,
    startedAt: NEXT_LAUNCH,
    isNewDatabase: false,
    ...overrides,
  };
  return { session, files, evidence, orphanUri };
}

it('removes only the media that no row refers to', async () => {
  const { session, files, evidence } = await createSession();

  await removeUnusedFiles(session);

  expect(files.listUris()).toEqual(
    [evidence.filePath, evidence.thumbPath].map(files.getDocumentUri),
  );
});

it('keeps a file that was written since launch', async () => {
  const { session, files, orphanUri } = await createSession({ startedAt: new Date(2025, 4, 1) });

  await removeUnusedFiles(session);

  expect(files.listUris()).toContain(orphanUri);
});

it('keeps all media beside a database that was just created', async () => {
  const { session, files, orphanUri } = await createSession({ isNewDatabase: true });

  await removeUnusedFiles(session);

  expect(files.listUris()).toContain(orphanUri);
});

it('removes the exports of an earlier launch', async () => {
  const { session, files } = await createSession();
  await files.writeFile(files.getCacheUri('exports/assets.csv'), 'code');

  await removeUnusedFiles(session);

  expect(files.listUris(files.getCacheUri('exports'))).toEqual([]);
});
