import { createTestBuilding } from '../../../test/support/createTestContext';
import { importCsvText } from '../../../test/support/importCsv';
import { restoreTimeZone, setTimeZone } from '../../../test/support/timeZone';
import { listAssets } from '../../database/assets/assetRepository';
import { formatPlainDate, parsePlainDate } from '../../domain/plainDate';
import { createAssetSchema } from '../../domain/validation';
import { saveAsset } from '../assets/saveAsset';
import { createAssetsCsv } from '../export/exportAssets';

const DATE_CELLS = [
  '2024-01-31',
  '2024-01-31T23:30:00Z',
  '31-01-2024 00:15',
  '31 Jan 2024',
  '45322',
];

afterEach(() => {
  restoreTimeZone();
});

it.each([
  ['Pacific/Kiritimati', -840],
  ['Europe/Amsterdam', -60],
  ['America/Los_Angeles', 480],
])(
  'keeps a date through import, the picker, two saves and export in %s',
  async (timeZone, offsetMinutes) => {
    setTimeZone(timeZone);
    const { context, buildingId } = await createTestBuilding();
    const rows = DATE_CELLS.map((cell, index) => `A-${index};Pump;1;${cell}\n`);
    async function pickAndSaveDates() {
      for (const asset of await context.database.read((reader) => listAssets(reader, buildingId))) {
        const lastMaintenanceDate = formatPlainDate(
          parsePlainDate(asset.lastMaintenanceDate ?? ''),
        );
        const details = createAssetSchema('2025-06-01').parse({ ...asset, lastMaintenanceDate });
        await saveAsset(context, { buildingId, assetId: asset.id, details });
      }
    }

    await importCsvText(context, buildingId, `code;name;interval;last service\n${rows.join('')}`);
    await pickAndSaveDates();
    await pickAndSaveDates();
    const { text } = await createAssetsCsv(context, {
      scope: { kind: 'building', buildingId },
      delimiter: ';',
    });

    expect(new Date(2024, 0, 31).getTimezoneOffset()).toBe(offsetMinutes);
    expect(text.match(/;2024-01-31;2024-02-29;/g)).toHaveLength(DATE_CELLS.length);
  },
);
