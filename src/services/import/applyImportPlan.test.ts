import {
  createTestBuilding,
  createTestContext,
  type TestContext,
} from '../../../test/support/createTestContext';
import { importCsvText, planCsvText, readCsvText } from '../../../test/support/importCsv';
import { interceptOperations } from '../../../test/support/interceptOperations';
import { seedBuilding, seedRoom } from '../../../test/support/seedData';
import { listImportRuns } from '../../database/import-runs/importRunRepository';
import { setAssetStatus } from '../assets/setAssetStatus';
import { applyImportPlan } from './applyImportPlan';

const TEXT = 'code;name;status;room\nA-1;Pump;found;Roof\nB-1;Fan;;Roof\n;No code;;\n';
const OPTIONS = { mode: 'upsert', mapping: { status: 2 } } as const;

function dumpTables({ database }: TestContext) {
  const tableNames = ['projects', 'rooms', 'assets', 'importRuns'];
  return database.read((reader) =>
    Promise.all(tableNames.map((name) => reader.getAll(`SELECT * FROM ${name}`))),
  );
}

it('writes nothing while planning', async () => {
  const { context, buildingId } = await createTestBuilding({ assets: [{}] });
  const tablesBefore = await dumpTables(context);

  await planCsvText(context, buildingId, TEXT, OPTIONS);

  expect(await dumpTables(context)).toEqual(tablesBefore);
});

it('records the run', async () => {
  const { context, buildingId } = await createTestBuilding({ assets: [{}] });

  await importCsvText(context, buildingId, TEXT, OPTIONS);

  expect(await context.database.read((reader) => listImportRuns(reader, buildingId))).toMatchObject(
    [{ fileName: 'assets.csv', mode: 'upsert', added: 1, updated: 1, skipped: 1 }],
  );
});

it('offers the mapping of an import into another building for the same headers', async () => {
  const { context, projectId } = await createTestBuilding();
  const text = 'Nr;Anlage;Zustand\n1;Lift;found\n';
  const options = { mode: 'upsert', mapping: { code: 0, name: 1, status: 2 } } as const;
  await importCsvText(context, await seedBuilding(context, projectId, 'Annex'), text, options);

  expect((await readCsvText(context, text)).mapping).toEqual({ code: 0, name: 1 });
});

it('refuses a plan after a status was confirmed in the meantime', async () => {
  const { context, buildingId, assets } = await createTestBuilding({ assets: [{}] });
  const plan = await planCsvText(context, buildingId, TEXT, OPTIONS);
  await setAssetStatus(context, {
    buildingId,
    assetIds: assets.map(({ id }) => id),
    status: 'not_found',
  });

  await expect(applyImportPlan(context, { plan, fileName: 'a.csv' })).rejects.toMatchObject({
    code: 'staleImportPlan',
  });
});

it('refuses a plan after a room was added in the meantime', async () => {
  const { context, buildingId } = await createTestBuilding();
  const plan = await planCsvText(context, buildingId, TEXT, OPTIONS);
  await seedRoom(context, buildingId, 'Roof');

  await expect(applyImportPlan(context, { plan, fileName: 'a.csv' })).rejects.toMatchObject({
    code: 'staleImportPlan',
  });
});

it('updates 5,000 assets and their statuses in at most 40 statements', async () => {
  const building = await createTestBuilding({ assets: Array(5000).fill({}) });
  const { adapters, recordOperationNames } = interceptOperations(building.context);
  const context = await createTestContext(adapters);
  const statements = recordOperationNames();
  const rows = building.assets.map(({ code }, index) => `${code};Pump;found;Room ${index % 200}\n`);

  const plan = await importCsvText(
    context,
    building.buildingId,
    `code;name;status;room\n${rows.join('')}`,
    OPTIONS,
  );

  expect(plan.updates).toHaveLength(5000);
  expect(statements.length).toBeLessThanOrEqual(40);
});
