import { createSurveyedRoom } from '../../../test/support/createSurveyedRoom';
import { listProjectSummaries } from '../../database/projects/projectRepository';
import { beginErase } from './eraseAllData';
import { startApp } from './startApp';

const LIBRARY_CACHE_FILES = [
  'Camera/a.jpg',
  'DocumentPicker/a.csv',
  'ImageManipulator/a.jpg',
  'VideoThumbnails/a.jpg',
  'Print/a.pdf',
  'exports/a.zip',
];

async function eraseAndRestart(context) {
  await beginErase(context);
  return startApp(context);
}

it('starts with an empty database', async () => {
  const { context } = await createSurveyedRoom();

  const { session } = await eraseAndRestart(context);

  expect(await session.context.database.read(listProjectSummaries)).toEqual([]);
});

it('leaves no media, cache or marker file', async () => {
  const { context } = await createSurveyedRoom();
  for (const path of LIBRARY_CACHE_FILES) {
    await context.files.writeFile(context.files.getCacheUri(path), 'cached');
  }

  await eraseAndRestart(context);

  expect(context.files.listUris()).toEqual([]);
});

it('clears the image caches', async () => {
  const { context } = await createSurveyedRoom();

  await eraseAndRestart(context);

  expect(context.images.clearImageCaches).toHaveBeenCalled();
});

it('does not open the app while the erase cannot finish', async () => {
  const { context } = await createSurveyedRoom();
  jest.spyOn(context.files, 'deleteDirectory').mockRejectedValue(new Error('Injected failure'));

  expect(await eraseAndRestart(context)).toMatchObject({ state: 'failed', failure: 'eraseFailed' });
});
