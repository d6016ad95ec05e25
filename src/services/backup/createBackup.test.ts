import { createSurveyedProject } from '../../../test/support/createSurveyedProject';
import { seedProject } from '../../../test/support/seedData';
import { unzipBytes } from '../../../test/support/zipArchives';
import { CancelledError, InsufficientSpaceError } from '../../domain/archive/archiveErrors';
import { createBackup } from './createBackup';

const listCacheUris = ({ files }) => files.listUris('file:///cache');

async function getProjectNames({ files }, backup) {
  const contents = await unzipBytes(await files.readBytes(backup.uri));
  return JSON.parse(contents['walkdown-backup.json'].toString()).projects.map(({ name }) => name);
}

it('includes every project when projectId is null', async () => {
  const { context } = await createSurveyedProject();
  await seedProject(context, 'Depot');

  const backup = await createBackup(context, null);

  expect(await getProjectNames(context, backup)).toEqual(['Harbour campus', 'Depot']);
});

it('includes only the chosen project', async () => {
  const { context } = await createSurveyedProject();

  const backup = await createBackup(context, await seedProject(context, 'Depot'));

  expect(await getProjectNames(context, backup)).toEqual(['Depot']);
});

it('leaves only the archive in the cache, named after the project and the time', async () => {
  const { context } = await createSurveyedProject();

  await createBackup(context, await seedProject(context, 'A/B'));

  expect(listCacheUris(context)).toEqual([
    'file:///cache/exports/walkdown-backup_A-B_20250601-0930.zip',
  ]);
});

it('removes an earlier archive from the cache', async () => {
  const { context } = await createSurveyedProject();
  await context.files.writeFile(context.files.getCacheUri('exports/earlier.zip'), 'archive');

  const backup = await createBackup(context, null);

  expect(listCacheUris(context)).toEqual([backup.uri]);
});

it('counts a photo whose file is missing', async () => {
  const { context, photo } = await createSurveyedProject();
  await context.files.deleteFile(context.files.getDocumentUri(photo.filePath));

  expect(await createBackup(context, null)).toMatchObject({ missingFileCount: 1 });
});

it('refuses when the free space is too small', async () => {
  const { context } = await createSurveyedProject();
  context.files.getFreeByteCount = async () => 1000;

  await expect(createBackup(context, null)).rejects.toThrow(InsufficientSpaceError);
  expect(listCacheUris(context)).toEqual([]);
});

it('leaves no file when it is cancelled while writing the archive', async () => {
  const { context } = await createSurveyedProject();
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0 && controller.abort();

  await expect(
    createBackup(context, null, { signal: controller.signal, onProgress }),
  ).rejects.toThrow(CancelledError);
  expect(listCacheUris(context)).toEqual([]);
});

it('leaves no file when a write fails', async () => {
  const { context } = await createSurveyedProject();
  const { openForWriting } = context.files;
  context.files.openForWriting = async (uri) => ({
    ...(await openForWriting(uri)),
    write: () => Promise.reject(new Error('Disk full')),
  });

  await expect(createBackup(context, null)).rejects.toThrow('Disk full');
  expect(listCacheUris(context)).toEqual([]);
});
