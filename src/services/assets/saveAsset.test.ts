import { createTestBuilding } from '../../../test/support/createTestContext';
import { getAssetByCode, seedBuilding } from '../../../test/support/seedData';
import { EMPTY_ASSET_DETAILS, getAssetDetails } from '../../domain/assetEdits';
import { saveAsset } from './saveAsset';

function addAsset(context, buildingId, code) {
  return saveAsset(context, {
    buildingId,
    details: { ...EMPTY_ASSET_DETAILS, code, name: 'Pump' },
  });
}

async function editAsset(storedOverrides, edit) {
  const { context, buildingId, assets } = await createTestBuilding({ assets: [storedOverrides] });
  const details = { ...getAssetDetails(assets[0]), ...edit };
  await saveAsset(context, { buildingId, assetId: assets[0].id, details });
  return getAssetByCode(context, buildingId, details.code);
}

it('creates an open, manual asset', async () => {
  const { context, buildingId } = await createTestBuilding();

  await addAsset(context, buildingId, 'P-1');

  expect(await getAssetByCode(context, buildingId, 'P-1')).toMatchObject({
    status: 'open',
    source: 'manual',
  });
});

it('rejects a code that differs only in the case of an accented letter', async () => {
  const { context, buildingId } = await createTestBuilding({ assets: [{ code: 'É1' }] });

  await expect(addAsset(context, buildingId, 'é1')).rejects.toMatchObject({
    code: 'duplicateCode',
  });
});

it('accepts a code that another building uses', async () => {
  const { context, projectId } = await createTestBuilding({ assets: [{ code: 'P-1' }] });
  const otherBuildingId = await seedBuilding(context, projectId, 'Annex');

  await addAsset(context, otherBuildingId, 'P-1');

  expect(await getAssetByCode(context, otherBuildingId, 'P-1')).not.toBeNull();
});

it('keeps the status when details change', async () => {
  expect(await editAsset({ status: 'found' }, { name: 'Renamed' })).toMatchObject({
    name: 'Renamed',
    status: 'found',
  });
});

it('records only the fields that the user changed as manual', async () => {
  expect(await editAsset({ condition: 2 }, { notes: 'Leaks' })).toMatchObject({
    manualFields: ['notes'],
  });
});

it.each(['00123', '5.0', 'null', '{"a":1}', "'); DROP TABLE assets; --", '温度 🌡 "\\"'])(
  'stores %s as text',
  async (serialNumber) => {
    expect((await editAsset({}, { serialNumber })).serialNumber).toBe(serialNumber);
  },
);
