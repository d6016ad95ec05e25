import fc from 'fast-check';

import { createTestBuilding, type TestContext } from '../../../test/support/createTestContext';
import { importCsvText } from '../../../test/support/importCsv';
import { seedAssets, seedBuilding, seedRoom } from '../../../test/support/seedData';
import { listAssets } from '../../database/assets/assetRepository';
import { listRooms } from '../../database/rooms/roomRepository';
import { ENCODINGS } from '../../domain/csv/decodeText';
import { ASSET_STATUSES, CONDITIONS } from '../../domain/entities';
import { formatPlainDate } from '../../domain/plainDate';
import { createRoomMatchKey } from '../../domain/roomKeys';
import { EXPORT_DELIMITERS } from '../../domain/settings';
import { createMatchKey } from '../../domain/textKeys';
import { createAssetsCsv } from '../export/exportAssets';
import { planImport } from './planImport';
import { readImportFile } from './readImportFile';

const SEED = 20250601;
const FRAGMENTS = [...';,"\'=+-@\n\t 01aÉ🏭', '="1"', 'n/a', 'sep=;', 'code', '2.00E+11'];

const fragmentText = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 6 })
  .map((parts) => parts.join(''));
const text = fragmentText.map((value) => value.trim()).filter((value) => value !== '');
const optionalText = fc.option(text);

const rooms = fc.uniqueArray(
  fc.record({ name: fc.oneof(text, fc.constant('Riser')), floor: fc.option(text, { freq: 2 }) }),
  {
    selector: createRoomMatchKey,
    maxLength: 4,
  },
);

const assets = fc.uniqueArray(
  fc.record({
    code: text,
    name: text,
    type: optionalText,
    brand: optionalText,
    model: optionalText,
    serialNumber: optionalText,
    notes: optionalText,
    installYear: fc.option(fc.integer({ min: 1900, max: 2025 })),
    maintenanceIntervalMonths: fc.option(fc.integer({ min: 1, max: 240 })),
    lastMaintenanceDate: fc.option(
      fc
        .date({ min: new Date(1900, 0, 2), max: new Date(2025, 5, 1), noInvalidDate: true })
        .map(formatPlainDate),
    ),
    condition: fc.option(fc.constantFrom(...CONDITIONS)),
    status: fc.constantFrom(...ASSET_STATUSES),
    roomIndex: fc.nat(4),
    extra: fc.uniqueArray(
      fc.tuple(
        fc.constantFrom('Merk', 'Serial number', 'Etage', '=x', 'a;"b', 'status (imported)'),
        text,
      ),
      {
        selector: ([header]) => header,
      },
    ),
  }),
  { selector: ({ code }) => createMatchKey(code), minLength: 1, maxLength: 6 },
);

const IMPORTED_HEADERS = [
  'room',
  'floor',
  'Bouwjaar',
  'Conditie',
  'last service',
  'status',
  'notes',
  'x',
];
const importedCell = fc.oneof(
  fragmentText,
  fc.constantFrom('', '2', '2015', '15-01-2024', 'found', 'Riser'),
);
const importedFile = fc
  .array(
    fc.tuple(
      fc.constantFrom('A-1', 'a-1', 'A-2', 'A-3', ''),
      text,
      ...IMPORTED_HEADERS.map(() => importedCell),
    ),
    { minLength: 1 },
  )
  .map((rows) =>
    [['code', 'name', ...IMPORTED_HEADERS], ...rows]
      .map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(';'))
      .join('\n'),
  );

function listPortableFields({ database }: TestContext, buildingId: string) {
  return database.read(async (reader) => {
    const storedRooms = await listRooms(reader, buildingId);
    return (await listAssets(reader, buildingId)).map(
      ({ id, buildingId, roomId, status, statusConfirmedAt, extra, ...fields }) => {
        const room = storedRooms.find((candidate) => candidate.id === roomId);
        return { ...fields, room: room?.name, floor: room?.floor, extra: new Map(extra) };
      },
    );
  });
}

it.each(EXPORT_DELIMITERS)(
  'reproduces every field but the status after an export with %s',
  async (delimiter) => {
    const { context, projectId } = await createTestBuilding();

    const property = fc.asyncProperty(rooms, assets, async (roomList, assetList) => {
      const sourceId = await seedBuilding(context, projectId);
      const targetId = await seedBuilding(context, projectId);
      const roomIds = await Promise.all(
        roomList.map(({ name, floor }) => seedRoom(context, sourceId, name, floor)),
      );
      await seedAssets(
        context,
        sourceId,
        assetList.map(({ roomIndex, ...fields }) => ({
          ...fields,
          roomId: roomIds[roomIndex] ?? null,
        })),
      );
      const csv = await createAssetsCsv(context, {
        scope: { kind: 'building', buildingId: sourceId },
        delimiter,
      });

      await importCsvText(context, targetId, csv.text);

      expect(await listPortableFields(context, targetId)).toEqual(
        await listPortableFields(context, sourceId),
      );
    });

    await fc.assert(property, { seed: SEED });
  },
);

it('changes nothing when an upsert is repeated', async () => {
  const { context, projectId } = await createTestBuilding();
  const options = { mode: 'upsert', dateOrder: 'dmy', mapping: { status: 7 } } as const;

  const property = fc.asyncProperty(importedFile, importedFile, async (earlierFile, file) => {
    const buildingId = await seedBuilding(context, projectId);
    await importCsvText(context, buildingId, earlierFile, options);
    await importCsvText(context, buildingId, file, options);

    const plan = await importCsvText(context, buildingId, file, options);

    expect(plan).toMatchObject({ additions: [], updates: [], newRooms: [] });
  });

  await fc.assert(property, { seed: SEED });
});

it('gives a typed refusal or a plan that accounts for every row, for arbitrary bytes', async () => {
  const { context, buildingId } = await createTestBuilding();
  const csvLikeBytes = fc
    .array(fc.constantFrom(...FRAGMENTS, ...';;\n\n\r', 'name', 'room', 'bouwjaar'), {
      size: 'medium',
    })
    .map((parts) => Buffer.from(parts.join('')));
  const anyBytes = fc.oneof(fc.uint8Array({ size: 'medium' }), csvLikeBytes);

  const property = fc.asyncProperty(
    anyBytes,
    fc.constantFrom(...ENCODINGS),
    async (bytes, encoding) => {
      const { reading, mapping } = await readImportFile(context, {
        file: { name: 'a.csv', bytes },
        format: { encoding },
      });
      if (reading.table === null) {
        expect(reading.refusal.reason).toEqual(expect.any(String));
        return;
      }

      const plan = await planImport(context, {
        buildingId,
        table: reading.table,
        options: {
          mode: 'upsert',
          mapping: { code: 0, name: 1, ...mapping },
          dateOrder: 'dmy',
          building: { kind: 'all' },
        },
      });

      expect(plan.additions.length + plan.skippedRows.length).toBe(reading.table.rows.length);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 1000 });
});
