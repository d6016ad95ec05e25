import { createTestBuilding } from '../../../test/support/createTestContext';
import {
  countDueAssetsByMonth,
  getMaintenanceCounts,
  getMaintenancePage,
} from './maintenanceQueries';

const FIRST_PAGE = { offset: 0, limit: 10 };

const ASSETS = [
  { code: 'unknown' },
  { code: 'day 91', lastMaintenanceDate: '2024-08-31' },
  { code: 'day 90', lastMaintenanceDate: '2024-08-30' },
  { code: 'today', lastMaintenanceDate: '2024-06-01' },
  { code: 'yesterday', lastMaintenanceDate: '2024-05-31', status: 'not_found' },
].map((asset) => ({ ...asset, maintenanceIntervalMonths: 12 }));

async function createSchedule(hidesAbsentAssets = false) {
  const { context, buildingId } = await createTestBuilding({ assets: ASSETS });
  return {
    read: context.database.read,
    filter: { buildingId, today: '2025-06-01', hidesAbsentAssets },
  };
}

it.each([
  [null, ['yesterday', 'today', 'day 90', 'day 91', 'unknown']],
  ['overdue', ['yesterday']],
  ['dueSoon', ['today', 'day 90']],
  ['later', ['day 91']],
  ['unknown', ['unknown']],
])('lists the group %s as %j', async (group, expectedCodes) => {
  const { read, filter } = await createSchedule();

  const page = await read((reader) => getMaintenancePage(reader, filter, group, FIRST_PAGE));

  expect(page.items.map((asset) => asset.code)).toEqual(expectedCodes);
});

it('counts each asset in exactly one group', async () => {
  const { read, filter } = await createSchedule();

  expect(await read((reader) => getMaintenanceCounts(reader, filter))).toEqual({
    overdue: 1,
    dueSoon: 2,
    later: 1,
    unknown: 1,
  });
});

it('leaves out a not-found asset when absent assets are hidden', async () => {
  const { read, filter } = await createSchedule(true);

  expect((await read((reader) => getMaintenanceCounts(reader, filter))).overdue).toBe(0);
});

it('counts the due dates from today on by month', async () => {
  const { read, filter } = await createSchedule();

  expect(await read((reader) => countDueAssetsByMonth(reader, filter, '2026-06-01'))).toEqual({
    '2025-06': 1,
    '2025-08': 2,
  });
});
