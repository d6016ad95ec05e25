import { createTestBuilding } from '../../../test/support/createTestContext';
import { getAdjacentAssetIds, getAssetPage, listDistinctValues } from './assetListQueries';

const ASSETS = [
  { code: 'P-10', name: 'Booster pump', type: 'Plumbing', serialNumber: 'SN-778', status: 'found' },
  { code: 'P-2', name: 'Pump 100%', type: 'plumbing', brand: 'Aquaro' },
  { code: 'K-1', name: 'Café koeling', type: 'Cooling', model: 'XR_5' },
];

async function getPage(criteria, range = { offset: 0, limit: 10 }) {
  const { context, buildingId } = await createTestBuilding({ assets: ASSETS });
  return context.database.read((reader) =>
    getAssetPage(reader, { buildingId, ...criteria }, range),
  );
}

it.each([
  [{}, ['K-1', 'P-2', 'P-10']],
  [{ searchText: 'CAFE' }, ['K-1']],
  [{ searchText: 'aquaro' }, ['P-2']],
  [{ searchText: 'sn-778' }, ['P-10']],
  [{ searchText: 'pump boost' }, ['P-10']],
  [{ searchText: '%' }, ['P-2']],
  [{ searchText: '_' }, ['K-1']],
  [{ searchText: "' OR 1=1 --" }, []],
  [{ status: 'found' }, ['P-10']],
  [{ type: 'PLUMBING' }, ['P-2', 'P-10']],
  [{ type: 'Plumbing', status: 'open' }, ['P-2']],
  [{ roomId: null }, ['K-1', 'P-2', 'P-10']],
])('lists %j as %j', async (criteria, expectedCodes) => {
  expect((await getPage(criteria)).items.map((asset) => asset.code)).toEqual(expectedCodes);
});

it('returns one page with the total count', async () => {
  expect(await getPage({}, { offset: 1, limit: 1 })).toMatchObject({
    items: [{ code: 'P-2' }],
    totalCount: 3,
  });
});

it('finds the adjacent ids of an asset that no longer matches the filter', async () => {
  const { context, buildingId, assets } = await createTestBuilding({
    assets: [{}, { status: 'found' }, { status: 'found' }, {}],
  });

  const adjacentIds = await context.database.read((reader) =>
    getAdjacentAssetIds(reader, { buildingId, status: 'open' }, assets[1].id),
  );

  expect(adjacentIds).toEqual({ previousId: assets[0].id, nextId: assets[3].id });
});

it('lists each type in one spelling', async () => {
  const { context, buildingId } = await createTestBuilding({ assets: ASSETS });

  const types = await context.database.read((reader) =>
    listDistinctValues(reader, buildingId, 'type'),
  );

  expect(types).toEqual(['Cooling', 'Plumbing']);
});
