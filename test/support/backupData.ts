import { insertDraft } from '../../src/database/evidence/draftRepository';
import { insertImportRuns } from '../../src/database/import-runs/importRunRepository';
import { createMediaPaths } from '../../src/domain/storagePaths';
import { readFromFile } from '../../src/services/archive/fileStreams';
import { readZipEntries, readZipEntry } from '../../src/services/archive/readZipArchive';
import { writeZipArchive } from '../../src/services/archive/writeZipArchive';
import { createBackup } from '../../src/services/backup/createBackup';
import { createMemoryFileStore } from '../fakes/memoryFileStore';
import { createTestContext, type TestContext } from './createTestContext';
import { seedAssets, seedBuilding, seedEvidence, seedProject, seedRoom } from './seedData';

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

/** The signatures of a local header, a data descriptor, a central header and the end records. */
export const ZIP_SIGNATURES = Buffer.from(
  'PK\x03\x04..PK\x07\x08..PK\x01\x02..PK\x06\x06..PK\x06\x07..PK\x05\x06\xff\x00',
  'latin1',
);

async function seedDraft({ database, files, createId }: TestContext, roomId, assetId) {
  const id = createId();
  const paths = createMediaPaths(id, 'photo');
  const capturedAt = '2025-05-30T08:00:00.000Z';
  const draft = { id, roomId, assetId, kind: 'photo', ...paths, durationSec: null, capturedAt };
  await files.writeFile(files.getDocumentUri(paths.filePath), 'draft');
  await files.writeFile(files.getDocumentUri(paths.thumbPath), 'draft thumbnail');
  await database.write((transaction) => insertDraft(transaction, draft));
}

/** Returns a test context with one project that has a row in every table. */
export async function createSurveyedProject() {
  const context = await createTestContext();
  const { files } = context;
  const projectId = await seedProject(context);
  const buildingId = await seedBuilding(context, projectId);
  const roomId = await seedRoom(context, buildingId, 'Café', '-1');
  const [pump, boiler] = await seedAssets(context, buildingId, [
    {
      code: 'P-1',
      name: 'Pump “north” 💧',
      type: 'Heating',
      brand: 'Aquaro',
      model: '51.10',
      serialNumber: '00123',
      roomId,
      installYear: 2025,
      maintenanceIntervalMonths: 12,
      lastMaintenanceDate: '2025-06-01',
      condition: 4,
      notes: 'Leak;\nsee photo "2"',
      status: 'found',
      extra: [['NL-SfB', '57.71']],
      manualFields: ['notes'],
    },
    { code: 'B-1', source: 'manual' },
  ]);
  const photo = await seedEvidence(context, roomId, {
    category: 'defect',
    caption: 'Seal',
    assetIds: [pump.id, boiler.id],
  });
  await files.writeFile(files.getDocumentUri(photo.filePath), ZIP_SIGNATURES);
  await seedEvidence(context, roomId, { kind: 'video', durationSec: 12.5 });
  await seedDraft(context, roomId, pump.id);
  const importRun = {
    id: context.createId(),
    buildingId,
    fileName: 'assets.csv',
    mode: 'upsert' as const,
    added: 1,
    updated: 0,
    skipped: 2,
    at: context.getNow().toISOString(),
    headers: ['Code', 'NL-SfB'],
    mappedFields: ['code', null],
  };
  await context.database.write((transaction) => insertImportRuns(transaction, [importRun]));
  return { context, projectId, buildingId, photo };
}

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

export async function createBackupBytes(context: TestContext, projectId: string | null = null) {
  return context.files.readBytes((await createBackup(context, projectId)).uri);
}

/** Returns the content of each entry by path, in the archive's order. */
export async function unzipBytes(bytes: Uint8Array) {
  const files = createMemoryFileStore();
  const uri = files.getCacheUri('archive.zip');
  await files.writeFile(uri, bytes);
  return readFromFile(files, uri, async (archive) => {
    const contents: Record<string, Buffer> = {};
    for (const [path, entry] of await readZipEntries(archive, bytes.length)) {
      contents[path] = Buffer.from(await readZipEntry(archive, entry));
    }
    return contents;
  });
}

export async function zipContents(contents: Record<string, Uint8Array | string>) {
  const files = createMemoryFileStore();
  const sources = [];
  for (const [path, content] of Object.entries(contents)) {
    const uri = files.getCacheUri(`source-${sources.length}`);
    await files.writeFile(uri, content);
    sources.push({ path, uri, byteCount: Buffer.from(content).length });
  }
  const uri = files.getCacheUri('archive.zip');
  await writeZipArchive({ files, getNow: () => new Date(2025, 5, 1) }, uri, sources);
  return files.readBytes(uri);
}
