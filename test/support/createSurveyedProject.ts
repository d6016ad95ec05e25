import { insertImportRuns } from '../../src/database/import-runs/importRunRepository';
import { createTestContext } from './createTestContext';
import {
  seedAssets,
  seedBuilding,
  seedDraft,
  seedEvidence,
  seedProject,
  seedRoom,
} from './seedData';
import { ZIP_SIGNATURES } from './zipArchives';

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
  await seedDraft(context, roomId, { assetId: pump.id });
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
