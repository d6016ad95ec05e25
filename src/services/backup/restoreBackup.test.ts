import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createSurveyedProject } from '../../../test/support/createSurveyedProject';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { getStoredData } from '../../../test/support/getStoredData';
import { createBackupBytes, ZIP_SIGNATURES } from '../../../test/support/zipArchives';
import { CancelledError } from '../../domain/archive/archiveErrors';
import { beginErase, finishPendingErase } from '../app/eraseAllData';
import { deleteProject } from '../projects/deleteProject';
import { inspectBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures');

async function restoreBytes(context: TestContext, bytes: Uint8Array, options = {}) {
  const uri = context.files.getCacheUri('picked.zip');
  await context.files.writeFile(uri, bytes);
  const backup = await inspectBackup(context, uri);
  await restoreBackup(context, backup, (copyNumber) => `(copy ${copyNumber})`, options);
}

async function createBackedUpProject() {
  const project = await createSurveyedProject();
  const bytes = await createBackupBytes(project.context);
  return { ...project, bytes, originalData: await getStoredData(project.context) };
}

it('reproduces every row and media byte after an erase', async () => {
  const { context, bytes, originalData } = await createBackedUpProject();
  await beginErase(context);
  await context.database.close();
  await finishPendingErase(context);
  const erasedContext = await createTestContext(context);

  await restoreBytes(erasedContext, bytes);

  expect(await getStoredData(erasedContext)).toEqual(originalData);
});

it('restores the archive of format version 1', async () => {
  const context = await createTestContext();

  await restoreBytes(context, readFileSync(path.join(FIXTURE_DIRECTORY, 'backup-v1.zip')));

  const expectedJson = readFileSync(path.join(FIXTURE_DIRECTORY, 'backup-v1.json'), 'utf8');
  expect(await getStoredData(context)).toMatchObject(JSON.parse(expectedJson));
});

it('restores the row of a photo whose file was missing', async () => {
  const { context, photo } = await createSurveyedProject();
  await context.files.deleteFile(context.files.getDocumentUri(photo.filePath));
  const targetContext = await createTestContext();

  await restoreBytes(targetContext, await createBackupBytes(context));

  expect(await getStoredData(targetContext)).toEqual(await getStoredData(context));
});

describe('a project that already exists', () => {
  it('is restored under a numbered name each time', async () => {
    const { context, bytes } = await createBackedUpProject();

    await restoreBytes(context, bytes);
    await restoreBytes(context, bytes);

    const { projects } = (await getStoredData(context)).rows;
    expect(projects.map(({ name }) => name).sort()).toEqual([
      'Harbour campus',
      'Harbour campus (copy 1)',
      'Harbour campus (copy 2)',
    ]);
  });

  it('keeps its rows and files, also when the copy is deleted', async () => {
    const { context, bytes, projectId, originalData } = await createBackedUpProject();
    await restoreBytes(context, bytes);
    const copy = (await getStoredData(context)).rows.projects.find(({ id }) => id !== projectId);

    await deleteProject(context, copy.id);

    expect(await getStoredData(context)).toEqual(originalData);
  });

  it('gets a copy that is complete without the original', async () => {
    const { context, bytes, projectId, originalData } = await createBackedUpProject();
    const summarizeData = ({ rows, media }) => ({
      rowCounts: Object.values(rows).map((tableRows) => tableRows.length),
      mediaContents: Object.values(media).sort(),
    });
    await restoreBytes(context, bytes);

    await deleteProject(context, projectId);

    expect(summarizeData(await getStoredData(context))).toEqual(summarizeData(originalData));
  });
});

it('does not overwrite a media file that belongs to another project', async () => {
  const { context, bytes, photo } = await createBackedUpProject();
  const photoUri = context.files.getDocumentUri(photo.filePath);
  await context.files.writeFile(photoUri, 'newer');
  await context.database.write((transaction) =>
    transaction.execute(`PRAGMA defer_foreign_keys = ON;
      UPDATE projects SET id = 'other'; UPDATE buildings SET projectId = 'other'`),
  );

  await restoreBytes(context, bytes);

  expect(Buffer.from(await context.files.readBytes(photoUri)).toString()).toBe('newer');
});

it('changes nothing when a media byte is corrupt', async () => {
  const { context, bytes, originalData } = await createBackedUpProject();
  const corruptBytes = Buffer.from(bytes);
  corruptBytes[corruptBytes.indexOf(ZIP_SIGNATURES) + 5] ^= 1;

  await expect(restoreBytes(context, corruptBytes)).rejects.toMatchObject({ code: 'corrupt' });
  expect(await getStoredData(context)).toEqual(originalData);
});

it.each([
  ['writing media', 0],
  ['inserting rows', 0.85],
])('changes nothing when it is cancelled while %s', async (_description, minFraction) => {
  const { context, bytes, originalData } = await createBackedUpProject();
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction >= minFraction && controller.abort();

  await expect(
    restoreBytes(context, bytes, { signal: controller.signal, onProgress }),
  ).rejects.toThrow(CancelledError);
  expect(await getStoredData(context)).toEqual(originalData);
});
