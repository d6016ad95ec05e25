import { createTestBuilding } from '../../../test/support/createTestContext';
import { importCsvText, planCsvText } from '../../../test/support/importCsv';
import { getAssetByCode, seedAssets, seedRoom } from '../../../test/support/seedData';
import { getAssetDetails } from '../../domain/assetEdits';
import type { ImportOptions } from '../../domain/csv/importQuestions';
import { resolveConflicts } from '../../domain/csv/resolveConflicts';
import type { Asset } from '../../domain/entities';
import { saveAsset } from '../assets/saveAsset';
import { saveRoom } from '../rooms/saveRoom';
import { applyImportPlan } from './applyImportPlan';

const UPSERT = { mode: 'upsert' } as const;

/** The building's one asset is `A-1`, named `Pump`. */
async function createBuildingWithAsset(
  overrides: Partial<Asset> = {},
  room?: [name: string, floor: string],
) {
  const { context, buildingId } = await createTestBuilding();
  const roomId = room ? await seedRoom(context, buildingId, ...room) : null;
  await seedAssets(context, buildingId, [{ name: 'Pump', roomId, ...overrides }]);
  return {
    context,
    buildingId,
    roomId,
    getAsset: (code = 'A-1') => getAssetByCode(context, buildingId, code),
    upsertText: (text: string, options?: Partial<ImportOptions>) =>
      importCsvText(context, buildingId, text, { ...UPSERT, ...options }),
  };
}

describe('values', () => {
  it('keeps the stored value for a blank cell or an unmapped field', async () => {
    const { getAsset, upsertText } = await createBuildingWithAsset({
      brand: 'Nordluft',
      model: 'X1',
    });

    await upsertText('code;name;brand\na-1;Pump 2;\n');

    expect(await getAsset()).toMatchObject({
      name: 'Pump 2',
      brand: 'Nordluft',
      model: 'X1',
    });
  });

  it('keeps the stored spelling of the code', async () => {
    const { getAsset, upsertText } = await createBuildingWithAsset();

    await upsertText('code;name\na-1;Pump 2\n');

    expect(await getAsset()).toMatchObject({ code: 'A-1', name: 'Pump 2' });
  });

  it('lists the old and the new value', async () => {
    const { upsertText } = await createBuildingWithAsset();

    const plan = await upsertText('code;name\nA-1;Fan\n');

    expect(plan.updates[0]?.changes).toEqual([
      { field: 'name', oldValue: 'Pump', newValue: 'Fan' },
    ]);
  });

  it('merges extras', async () => {
    const { getAsset, upsertText } = await createBuildingWithAsset({
      extra: [
        ['a', '1'],
        ['b', '2'],
      ],
    });

    await upsertText('code;name;c;b;a\nA-1;Pump;3;20;\n');

    expect((await getAsset())?.extra).toEqual([
      ['a', '1'],
      ['b', '20'],
      ['c', '3'],
    ]);
  });

  it('removes a rejected value when a later file has a valid one under another header', async () => {
    const { getAsset, upsertText } = await createBuildingWithAsset();
    await upsertText('code;name;Bouwjaar\nA-1;Pump;2999\n');

    await upsertText('code;name;install_year\nA-1;Pump;1999\n');

    expect(await getAsset()).toMatchObject({ installYear: 1999, extra: [] });
  });

  it('removes a rejected value that an edited export still has beside the valid one', async () => {
    const { getAsset, upsertText } = await createBuildingWithAsset();
    await upsertText('code;name;condition\nA-1;Pump;6\n');

    await upsertText('code;name;condition;condition (imported)\nA-1;Pump;2;6\n');

    expect(await getAsset()).toMatchObject({ condition: 2, extra: [] });
  });
});

describe('rooms', () => {
  it('creates one room for each floor and name', async () => {
    const { upsertText } = await createBuildingWithAsset();

    const plan = await upsertText(
      'code;name;room;floor\nB-1;Fan;Riser;1\nB-2;Fan;riser;1\nB-3;Fan;Riser;2\n',
    );

    expect(plan.newRooms).toMatchObject([
      { name: 'Riser', floor: '1' },
      { name: 'Riser', floor: '2' },
    ]);
  });

  it('keeps an asset in its room when the name matches and the file has no floor', async () => {
    const { context, buildingId, upsertText } = await createBuildingWithAsset({}, ['Riser', '2']);
    await seedRoom(context, buildingId, 'Riser', '1');

    expect((await upsertText('code;name;room\nA-1;Pump;RISER\n')).updates).toEqual([]);
  });

  it('takes a name that matches exactly one room to mean that room', async () => {
    const { roomId, getAsset, upsertText } = await createBuildingWithAsset({}, ['Riser', '2']);

    await upsertText('code;name;room\nB-1;Fan;Riser\n');

    expect((await getAsset('B-1'))?.roomId).toBe(roomId);
  });

  it('creates a room without a floor when the name matches several rooms', async () => {
    const { context, buildingId, upsertText } = await createBuildingWithAsset({}, ['Riser', '2']);
    await seedRoom(context, buildingId, 'Riser', '1');

    expect((await upsertText('code;name;room\nB-1;Fan;Riser\n')).newRooms).toMatchObject([
      { floor: null },
    ]);
  });
});

describe('conflicts', () => {
  const SITE_VALUES = {
    notes: 'Leaks',
    condition: 4,
    manualFields: ['notes', 'condition', 'roomId'],
  } as const;
  const TEXT = 'code;name;notes;condition;room\nA-1;Pump;Fine;1;Roof\n';

  it('keeps the values that were set on site', async () => {
    const { roomId, getAsset, upsertText } = await createBuildingWithAsset(SITE_VALUES, [
      'Riser',
      '1',
    ]);

    await upsertText(TEXT);

    expect(await getAsset()).toMatchObject({ ...SITE_VALUES, roomId });
  });

  it('creates no room for a conflict that is not accepted', async () => {
    const { upsertText } = await createBuildingWithAsset(SITE_VALUES, ['Riser', '1']);

    const plan = await upsertText(TEXT);

    expect(plan.newRooms).toEqual([]);
  });

  it('overwrites only the value whose conflict is accepted', async () => {
    const { context, buildingId, getAsset } = await createBuildingWithAsset(SITE_VALUES);
    const plan = await planCsvText(context, buildingId, TEXT, UPSERT);
    const conflicts = plan.matches.flatMap((match) => match.conflicts);
    const ids = conflicts.filter(({ change }) => change.field === 'notes').map(({ id }) => id);

    await applyImportPlan(context, {
      plan: resolveConflicts(plan, new Set(ids)),
      fileName: 'a.csv',
    });

    expect(await getAsset()).toMatchObject({
      notes: 'Fine',
      manualFields: ['condition', 'roomId'],
      condition: 4,
      roomId: null,
    });
  });

  it('keeps a serial number that was corrected in the form', async () => {
    const { context, buildingId, getAsset, upsertText } = await createBuildingWithAsset({
      serialNumber: 'S-1',
    });
    const asset = await getAsset();
    const details = { ...getAssetDetails(asset), serialNumber: 'S-7' };
    await saveAsset(context, { buildingId, assetId: asset.id, details });

    await upsertText('code;name;serial_number\nA-1;Pump;S-1\n');

    expect((await getAsset())?.serialNumber).toBe('S-7');
  });

  it('keeps an asset in a room that was renamed on site', async () => {
    const { context, buildingId, roomId, getAsset, upsertText } = await createBuildingWithAsset(
      {},
      ['TR1', '1'],
    );
    await saveRoom(context, { buildingId, roomId, details: { name: 'Boiler room', floor: '1' } });

    await upsertText('code;name;room;floor\nA-1;Pump;TR1;1\n');

    expect((await getAsset())?.roomId).toBe(roomId);
  });

  it('overwrites values from an earlier import without a conflict', async () => {
    const { getAsset, upsertText } = await createBuildingWithAsset({ notes: 'Old', condition: 3 });

    await upsertText(TEXT);

    expect(await getAsset()).toMatchObject({ notes: 'Fine', condition: 1 });
  });
});

describe('status', () => {
  const MAPPED = { mapping: { status: 2 } };
  const CONFIRMED = { status: 'found', statusConfirmedAt: '2025-05-01T08:00:00.000Z' } as const;

  it('keeps the status when the column is not mapped', async () => {
    const { getAsset, upsertText } = await createBuildingWithAsset(CONFIRMED);

    await upsertText('code;name;status\nA-1;Fan;open\n');

    expect(await getAsset()).toMatchObject(CONFIRMED);
  });

  it('reports ignored statuses when the column is not mapped', async () => {
    const { upsertText } = await createBuildingWithAsset(CONFIRMED);

    const plan = await upsertText('code;name;status\nA-1;Fan;open\n');

    expect(plan.hasIgnoredStatuses).toBe(true);
  });

  it('ignores a mapped column in add-only mode', async () => {
    const { getAsset, upsertText } = await createBuildingWithAsset();

    await upsertText('code;name;status\nB-1;Fan;found\n', { ...MAPPED, mode: 'add_only' });

    expect(await getAsset('B-1')).toMatchObject({
      status: 'open',
      extra: [['status (imported)', 'found']],
    });
  });

  it('applies a mapped column to added and updated rows, with a time stamp', async () => {
    const { context, getAsset, upsertText } = await createBuildingWithAsset(CONFIRMED);

    await upsertText('code;name;status\nA-1;Pump;not_found\nB-1;Fan;not_found\n', MAPPED);

    const expected = { status: 'not_found', statusConfirmedAt: context.getNow().toISOString() };
    expect([await getAsset(), await getAsset('B-1')]).toMatchObject([expected, expected]);
  });

  it('keeps the time stamp when the status is the same', async () => {
    const { getAsset, upsertText } = await createBuildingWithAsset(CONFIRMED);

    await upsertText('code;name;status\nA-1;Fan;found\n', MAPPED);

    expect(await getAsset()).toMatchObject(CONFIRMED);
  });

  it('clears the time stamp for open', async () => {
    const { getAsset, upsertText } = await createBuildingWithAsset(CONFIRMED);

    await upsertText('code;name;status\nA-1;Pump;open\n', MAPPED);

    expect(await getAsset()).toMatchObject({ status: 'open', statusConfirmedAt: null });
  });

  it('warns of any other value', async () => {
    const { getAsset, upsertText } = await createBuildingWithAsset(CONFIRMED);

    const plan = await upsertText('code;name;status\nA-1;Pump;lost\n', MAPPED);

    expect(plan.warnings).toMatchObject([{ reason: 'statusInvalid', value: 'lost' }]);
    expect(await getAsset()).toMatchObject(CONFIRMED);
  });
});
