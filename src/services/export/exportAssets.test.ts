import { createTestBuilding } from '../../../test/support/createTestContext';
import { seedAssets, seedBuilding, seedEvidence, seedRoom } from '../../../test/support/seedData';
import type { ExportScope } from '../../domain/exportScope';
import type { DatabaseContext } from '../serviceContext';
import { createAssetsCsv, exportAssets } from './exportAssets';

const HEADER_LINE =
  '\ufeffproject;building;code;name;type;brand;model;serial_number;room;install_year;' +
  'maintenance_interval_months;last_maintenance_date;next_due_date;condition;status;' +
  'status_confirmed_at;evidence_count;notes';

const createScope = (buildingId: string): ExportScope => ({ kind: 'building', buildingId });

async function exportLines(context: DatabaseContext, scope: ExportScope) {
  const { text } = await createAssetsCsv(context, { scope, delimiter: ';' });
  return text.split('\r\n').slice(0, -1);
}

it('exports only the header for a building without assets', async () => {
  const { context, buildingId } = await createTestBuilding();

  expect(await exportLines(context, createScope(buildingId))).toEqual([HEADER_LINE]);
});

it('exports every field in header order', async () => {
  const { context, buildingId } = await createTestBuilding();
  const roomId = await seedRoom(context, buildingId, 'Roof');
  const assets = await seedAssets(context, buildingId, [
    {
      type: 'Fan',
      brand: 'Nordluft',
      model: 'X1',
      serialNumber: '007',
      roomId,
      installYear: 2015,
      maintenanceIntervalMonths: 1,
      lastMaintenanceDate: '2024-01-31',
      condition: 2,
      status: 'found',
      notes: 'Noisy',
    },
  ]);
  await seedEvidence(context, roomId, { assetIds: assets.map(({ id }) => id) });

  expect((await exportLines(context, createScope(buildingId)))[1]).toBe(
    'Harbour campus;Main building;A-1;Asset 1;Fan;Nordluft;X1;007;Roof;2015;1;2024-01-31;' +
      `2024-02-29;2;found;${context.getNow().toISOString()};1;Noisy`,
  );
});

it('puts floor ahead of the extra columns', async () => {
  const { context, buildingId } = await createTestBuilding();
  const roomId = await seedRoom(context, buildingId, 'Riser', '2');
  await seedAssets(context, buildingId, [{ roomId, extra: [['=Colour', 'Red']] }]);

  const [header, row] = await exportLines(context, createScope(buildingId));

  expect(header).toBe(`${HEADER_LINE};floor;'=Colour`);
  expect(row).toMatch(/;2;Red$/);
});

it('sorts a project by building, then naturally by code', async () => {
  const { context, projectId } = await createTestBuilding({
    assets: [{ code: 'P-10' }, { code: 'P-2' }],
  });
  await seedAssets(context, await seedBuilding(context, projectId, 'Annex'), [{ code: 'Z-1' }]);

  const lines = await exportLines(context, { kind: 'project', projectId });

  expect(lines.slice(1).map((line) => line.split(';')[2])).toEqual(['Z-1', 'P-2', 'P-10']);
});

it('exports each asset once when they span several pages', async () => {
  const { context, buildingId } = await createTestBuilding({ assets: Array(2001).fill({}) });

  const lines = await exportLines(context, createScope(buildingId));

  expect([lines.length, new Set(lines).size]).toEqual([2002, 2002]);
});

it('names the file after the building, made safe', async () => {
  const { context, projectId } = await createTestBuilding();
  const scope = createScope(await seedBuilding(context, projectId, 'Hall 1/2'));

  const file = await exportAssets(context, { scope, delimiter: ';' });

  expect(file.name).toBe('assets_Hall 1-2_20250601-0930.csv');
});

it('names the file after the project in project scope', async () => {
  const { context, projectId } = await createTestBuilding();

  const file = await exportAssets(context, {
    scope: { kind: 'project', projectId },
    delimiter: ',',
  });

  expect(file.name).toBe('assets_Harbour campus_20250601-0930.csv');
});

it('leaves no partial file when the write fails', async () => {
  const { context, buildingId } = await createTestBuilding();
  const { writeFile } = context.files;
  jest.spyOn(context.files, 'writeFile').mockImplementation(async (uri) => {
    await writeFile(uri, 'partial');
    throw new Error('Disk full');
  });

  await expect(
    exportAssets(context, { scope: createScope(buildingId), delimiter: ';' }),
  ).rejects.toThrow('Disk full');
  expect(context.files.listUris()).toEqual([]);
});
