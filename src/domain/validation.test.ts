import { EMPTY_ASSET_DETAILS } from './assetEdits';
import { createAssetSchema } from './validation';

function parseAsset(overrides) {
  return createAssetSchema('2025-06-01').safeParse({
    ...EMPTY_ASSET_DETAILS,
    code: 'P-1',
    name: 'Pump',
    ...overrides,
  });
}

it.each([
  [{ code: '  ' }, 'codeRequired'],
  [{ code: 'x'.repeat(51) }, 'assetCodeTooLong'],
  [{ name: '' }, 'nameRequired'],
  [{ name: 'x'.repeat(121) }, 'assetNameTooLong'],
  [{ installYear: '1899' }, 'installYearInvalid'],
  [{ installYear: '2026' }, 'installYearInvalid'],
  [{ installYear: '2e3' }, 'installYearInvalid'],
  [{ maintenanceIntervalMonths: '0' }, 'intervalInvalid'],
  [{ maintenanceIntervalMonths: '241' }, 'intervalInvalid'],
  [{ maintenanceIntervalMonths: '1.5' }, 'intervalInvalid'],
  [{ condition: 6 }, 'conditionInvalid'],
  [{ lastMaintenanceDate: '2025-02-30' }, 'dateInvalid'],
  [{ lastMaintenanceDate: '2023-02-29' }, 'dateInvalid'],
  [{ lastMaintenanceDate: '1899-12-31' }, 'dateInvalid'],
  [{ lastMaintenanceDate: '2025-06-02' }, 'dateInFuture'],
])('rejects %j as %s', (overrides, expectedCode) => {
  expect(parseAsset(overrides).error?.issues[0].message).toBe(expectedCode);
});

it.each([
  [{ code: ' P-1 ' }, { code: 'P-1' }],
  [{ brand: '  ' }, { brand: null }],
  [{ installYear: ' 2025' }, { installYear: 2025 }],
  [{ installYear: '' }, { installYear: null }],
  [{ maintenanceIntervalMonths: '240' }, { maintenanceIntervalMonths: 240 }],
  [{ lastMaintenanceDate: '2000-02-29' }, { lastMaintenanceDate: '2000-02-29' }],
  [{ lastMaintenanceDate: '2025-06-01' }, { lastMaintenanceDate: '2025-06-01' }],
])('reads %j as %j', (overrides, expected) => {
  expect(parseAsset(overrides).data).toMatchObject(expected);
});
