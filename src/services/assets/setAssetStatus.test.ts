import { createTestBuilding } from '../../../test/support/createTestContext';
import { getAssetByCode } from '../../../test/support/seedData';
import { getProject } from '../../database/projects/projectRepository';
import { setAssetStatus, undoStatusChange } from './setAssetStatus';

const LATER = new Date('2025-06-02T10:00:00.000Z');

async function changeStatus(initialStatus, status) {
  const building = await createTestBuilding({ assets: [{ code: 'P-1', status: initialStatus }] });
  const { context, buildingId, assets } = building;
  context.setNow(LATER);
  const change = await setAssetStatus(context, { buildingId, assetIds: [assets[0].id], status });
  return { ...building, change };
}

it('stores the status with the current time', async () => {
  const { context, buildingId } = await changeStatus('open', 'found');

  expect(await getAssetByCode(context, buildingId, 'P-1')).toMatchObject({
    status: 'found',
    statusConfirmedAt: LATER.toISOString(),
  });
});

it('clears statusConfirmedAt when the status is reset to open', async () => {
  const { context, buildingId } = await changeStatus('found', 'open');

  expect(await getAssetByCode(context, buildingId, 'P-1')).toMatchObject({
    statusConfirmedAt: null,
  });
});

it("updates the project's last changed date", async () => {
  const { context, projectId } = await changeStatus('open', 'found');

  const project = await context.database.read((reader) => getProject(reader, projectId));

  expect(project.updatedAt).toBe(LATER.toISOString());
});

it('restores the previous status and time stamp on undo', async () => {
  const { context, buildingId, assets, change } = await changeStatus('found', 'not_found');

  await undoStatusChange(context, change);

  expect(await getAssetByCode(context, buildingId, 'P-1')).toMatchObject({
    status: 'found',
    statusConfirmedAt: assets[0].statusConfirmedAt,
  });
});
