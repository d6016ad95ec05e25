import { createMemoryFileStore } from '../../../test/fakes/memoryFileStore';
import { createSurveyedProject } from '../../../test/support/createSurveyedProject';
import { createBackupBytes, unzipBytes, zipContents } from '../../../test/support/zipArchives';
import { InsufficientSpaceError } from '../../domain/archive/archiveErrors';
import { inspectBackup } from './inspectBackup';

const MANIFEST_PATH = 'walkdown-backup.json';

let backupBytes: Uint8Array;
let buildingPath: string;
let photoPath: string;

beforeAll(async () => {
  const { context, buildingId, photo } = await createSurveyedProject();
  backupBytes = await createBackupBytes(context);
  buildingPath = `buildings/${buildingId}.json`;
  photoPath = photo.filePath;
});

async function inspectBytes(bytes: Uint8Array | string, files = createMemoryFileStore()) {
  const uri = files.getCacheUri('picked.zip');
  await files.writeFile(uri, bytes);
  return inspectBackup({ files }, uri);
}

/** Returns the backup with valid checksums after editValue has changed a JSON entry. */
async function editJsonEntry(path: string, editValue: (value) => unknown) {
  const contents = await unzipBytes(backupBytes);
  const value = JSON.parse(contents[path].toString());
  editValue(value);
  return zipContents({ ...contents, [path]: JSON.stringify(value) });
}

it.each([
  ['an empty file', async () => ''],
  ['a CSV file', async () => 'code;name\r\nP-1;Pump\r\n'.repeat(10)],
  ['another ZIP file', () => zipContents({ 'report.pdf': '%PDF' })],
])('refuses %s as not a backup', async (_description, createBytes) => {
  await expect(inspectBytes(await createBytes())).rejects.toMatchObject({ code: 'notBackup' });
});

it.each([60, 1000, -22, -1])('refuses a backup that is cut off at byte %d', async (endOffset) => {
  await expect(inspectBytes(backupBytes.slice(0, endOffset))).rejects.toMatchObject({
    code: 'truncated',
  });
});

it('refuses a newer format version, whatever its other fields are', async () => {
  const bytes = await zipContents({ [MANIFEST_PATH]: '{"formatVersion":2}', 'new/entry': '' });

  await expect(inspectBytes(bytes)).rejects.toMatchObject({ code: 'newerVersion' });
});

it('refuses a changed byte in the rows', async () => {
  const bytes = Buffer.from(backupBytes);
  bytes.write('X', bytes.indexOf('Aquaro'));

  await expect(inspectBytes(bytes)).rejects.toMatchObject({ code: 'corrupt' });
});

it('refuses a manifest that is not JSON', async () => {
  const bytes = await zipContents({ [MANIFEST_PATH]: '{' });

  await expect(inspectBytes(bytes)).rejects.toMatchObject({ code: 'corrupt' });
});

it.each(['../SQLite/walkdown.db', '/media/a.jpg', 'media/../erase-pending', 'media/unknown.jpg'])(
  'refuses the entry path %s',
  async (path) => {
    const bytes = await zipContents({ ...(await unzipBytes(backupBytes)), [path]: 'data' });

    await expect(inspectBytes(bytes)).rejects.toMatchObject({ code: 'corrupt' });
  },
);

it('refuses a backup that lacks a media file without declaring it', async () => {
  const contents = await unzipBytes(backupBytes);
  delete contents[photoPath];

  await expect(inspectBytes(await zipContents(contents))).rejects.toMatchObject({
    code: 'corrupt',
  });
});

it.each([
  ['a condition out of range', ({ assets }) => (assets[0].condition = 6)],
  ['a blank asset name', ({ assets }) => (assets[0].name = ' ')],
  ['a code that differs only in case', ({ assets }) => (assets[0].code = 'p-1')],
  ['a repeated id', ({ importRuns }) => importRuns.push(importRuns[0])],
  ['a repeated room', ({ rooms }) => rooms.push({ ...rooms[0], id: 'other' })],
  ['a repeated link', ({ links }) => links.push(links[0])],
  ['a found asset without a time stamp', ({ assets }) => (assets[0].status = 'found')],
  ['an unknown project', ({ building }) => (building.projectId = 'other')],
  ['an asset of another building', ({ assets }) => (assets[0].buildingId = 'other')],
  ['an unknown room', ({ evidence }) => (evidence[0].roomId = 'other')],
  ['a link to an unknown asset', ({ links }) => (links[0].assetId = 'other')],
  ['an id that is a path', ({ importRuns }) => (importRuns[0].id = '../other')],
  ['a foreign media path', ({ drafts }) => (drafts[0].filePath = 'SQLite/walkdown.db')],
])('refuses rows with %s', async (_description, editRows) => {
  const bytes = await editJsonEntry(buildingPath, editRows);

  await expect(inspectBytes(bytes)).rejects.toMatchObject({ code: 'corrupt' });
});

it("accepts dates that are in the future of this phone's clock", async () => {
  const bytes = await editJsonEntry(buildingPath, ({ assets }) =>
    Object.assign(assets[0], { installYear: 2999, lastMaintenanceDate: '2999-01-01' }),
  );

  expect((await inspectBytes(bytes)).projects).toHaveLength(1);
});

it('refuses when the free space is too small', async () => {
  const files = { ...createMemoryFileStore(), getFreeByteCount: async () => 1000 };

  await expect(inspectBytes(backupBytes, files)).rejects.toThrow(InsufficientSpaceError);
});
