import { createTestBuilding } from '../../../test/support/createTestContext';
import { importCsvText, planCsvText, readCsvText } from '../../../test/support/importCsv';
import { getAssetByCode } from '../../../test/support/seedData';
import { type ImportOptions, listQuestions } from '../../domain/csv/importQuestions';
import { createAssetsCsv } from '../export/exportAssets';

async function importIntoEmptyBuilding(text: string, options?: Partial<ImportOptions>) {
  const { context, buildingId } = await createTestBuilding();
  const plan = await importCsvText(context, buildingId, text, options);
  const exportText = async () =>
    (await createAssetsCsv(context, { scope: { kind: 'building', buildingId }, delimiter: ';' }))
      .text;
  return { plan, asset: await getAssetByCode(context, buildingId, 'A-1'), exportText };
}

describe('skipped rows', () => {
  it.each([
    ['missingCode', ';Pump'],
    ['missingName', 'A-1'],
    ['codeTooLong', `${'A'.repeat(51)};Pump`],
    ['nameTooLong', `A-1;${'P'.repeat(121)}`],
    ['shiftedCells', 'A-1;Pump; large'],
  ])('skips a row as %s', async (reason, row) => {
    const { plan } = await importIntoEmptyBuilding(`code;name\n${row}\n`);

    expect(plan.skippedRows).toEqual([{ rowNumber: 2, reason }]);
  });

  it('skips a shifted row in a file whose lines all end in a delimiter', async () => {
    const { plan } = await importIntoEmptyBuilding('code,name,notes,\nA-1,Pump, large,Leaks,\n');

    expect(plan.skippedRows).toEqual([{ rowNumber: 2, reason: 'shiftedCells' }]);
  });

  it('imports the first valid row of a repeated code and names it in the others', async () => {
    const { plan } = await importIntoEmptyBuilding('code;name\nÉ1;\nÉ1;Pump\ne\u03011;Fan\n');

    expect(plan.skippedRows[1]).toMatchObject({
      rowNumber: 4,
      reason: 'repeatedCode',
      firstRowNumber: 3,
    });
  });

  it('leaves an existing asset untouched in add-only mode', async () => {
    const { context, buildingId, assets } = await createTestBuilding({ assets: [{ code: 'A-1' }] });

    const plan = await importCsvText(context, buildingId, 'code;name\na-1;Other\n');

    expect(plan.skippedRows).toMatchObject([{ reason: 'existingCode' }]);
    expect(await getAssetByCode(context, buildingId, 'A-1')).toEqual(assets[0]);
  });
});

describe('values', () => {
  it('imports a Dutch row into its fields', async () => {
    const { asset } = await importIntoEmptyBuilding(
      'Objectcode;Omschrijving;Typenummer;Bouwjaar;Onderhoudsinterval;Laatste onderhoud;Conditie\nA-1;Ketel;51.10;2015;1 jaar;15-01-2024;Zeer slecht\n',
    );

    expect(asset).toMatchObject({
      name: 'Ketel',
      model: '51.10',
      installYear: 2015,
      maintenanceIntervalMonths: 12,
      lastMaintenanceDate: '2024-01-15',
      condition: 5,
      status: 'open',
      source: 'import',
      extra: [],
    });
  });

  it.each([
    ['Bouwjaar', '2999', 'installYearInvalid'],
    ['Interval', '241', 'intervalInvalid'],
    ['Conditie', '6', 'conditionInvalid'],
    ['Last service', '2023', 'dateInvalid'],
    ['Last service', '2025-06-02', 'dateInFuture'],
    ['Ruimte', 'R'.repeat(61), 'roomNameTooLong'],
  ])('keeps %s %s as an extra, with a warning', async (header, value, reason) => {
    const { plan, asset } = await importIntoEmptyBuilding(
      `code;name;${header}\nA-1;Pump;${value}\n`,
    );

    expect(plan.warnings).toEqual([{ rowNumber: 2, reason, header, value }]);
    expect(asset?.extra).toEqual([[`${header} (imported)`, value]]);
  });

  it.each([
    ['scientificNotation', 'Pump;2.00E+11', { serialNumber: '2.00E+11' }],
    ['lineBreak', '"Pump\nlarge";', { name: 'Pump\nlarge' }],
  ])('imports a value as typed and warns of %s', async (reason, cells, expected) => {
    const { plan, asset } = await importIntoEmptyBuilding(`code;name;serial\nA-1;${cells}\n`);

    expect(plan.warnings).toMatchObject([{ reason }]);
    expect(asset).toMatchObject(expected);
  });

  it('reads n/a as blank in a number column only', async () => {
    const { asset } = await importIntoEmptyBuilding(
      'code;name;condition;brand\nA-1;Pump;n/a;n/a\n',
    );

    expect(asset).toMatchObject({ condition: null, brand: 'n/a', extra: [] });
  });

  it('applies the chosen date order', async () => {
    const { asset } = await importIntoEmptyBuilding(
      'code;name;last service\nA-1;Pump;03/04/2024\n',
      { dateOrder: 'mdy' },
    );

    expect(asset?.lastMaintenanceDate).toBe('2024-03-04');
  });
});

describe('extra columns', () => {
  it('keeps unmapped columns in file order, with a suffix for an export header', async () => {
    const { asset } = await importIntoEmptyBuilding(
      'Zone;code;name;Project;__proto__\nZ;A-1;Pump;P;x\n',
    );

    expect(asset?.extra).toEqual([
      ['Zone', 'Z'],
      ['Project (imported)', 'P'],
      ['__proto__', 'x'],
    ]);
  });

  it('exports sparse columns in file order and drops one without values', async () => {
    const { exportText } = await importIntoEmptyBuilding(
      'code;name;a;empty;b\nA-1;Pump;;;2\nA-2;Fan;1;;\n',
    );

    expect(await exportText()).toContain(';notes;a;b\r\n');
  });

  it('keeps a floor without a room', async () => {
    const { asset } = await importIntoEmptyBuilding('code;name;room;Verdieping\nA-1;Pump;;2\n');

    expect(asset).toMatchObject({ roomId: null, extra: [['Verdieping', '2']] });
  });

  it('keeps none of the derived columns of its own export', async () => {
    const { exportText } = await importIntoEmptyBuilding(
      'code;name;interval;last service\nA-1;Pump;6;2024-01-15\n',
    );

    const { asset } = await importIntoEmptyBuilding(await exportText());

    expect(asset?.extra).toEqual([]);
  });
});

describe('several buildings', () => {
  const TEXT = 'Gebouw;code;name\nNoord;A-1;Pump\nZuid;A-2;Fan\nnoord;A-3;Valve\n';

  it('asks which rows to import', async () => {
    const { context } = await createTestBuilding();
    const { reading, mapping } = await readCsvText(context, TEXT);

    expect(reading.table && listQuestions(reading.table, mapping)).toEqual([
      {
        kind: 'severalBuildings',
        buildings: [
          { name: 'Noord', rowCount: 2 },
          { name: 'Zuid', rowCount: 1 },
        ],
      },
    ]);
  });

  it('imports only the rows of the chosen building', async () => {
    const { context, buildingId } = await createTestBuilding();

    const plan = await planCsvText(context, buildingId, TEXT, {
      building: { kind: 'one', name: 'Noord' },
    });

    expect(plan.additions.map(({ values }) => values.code)).toEqual(['A-1', 'A-3']);
    expect(plan.excludedRowCount).toBe(1);
  });
});
