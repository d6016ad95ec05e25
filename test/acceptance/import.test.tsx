import { act, screen, waitFor } from '@testing-library/react-native';

import { listAssets } from '../../src/database/assets/assetRepository';
import { setAssetStatus } from '../../src/services/assets/setAssetStatus';
import { createTestBuilding, type TestContext } from '../support/createTestContext';
import { importCsvText } from '../support/importCsv';
import { renderDashboard } from '../support/renderApp';
import { getAssetByCode } from '../support/seedData';
import { pressAndroidBack } from '../support/systemEvents';
import {
  chooseOption,
  pressButton,
  pressInDialog,
  pressRole,
  pressText,
} from '../support/userActions';

const ONE_ROW = 'code;name\nB-1;Pump\n';

async function renderImport(context: TestContext) {
  await renderDashboard(context);
  await pressText('Import CSV');
  await screen.findByText('Bring in an asset list');
}

async function renderFileStep(
  context: TestContext,
  content: string | Uint8Array,
  name = 'assets.csv',
) {
  await renderImport(context);
  context.documents.queuePick(name, content);
  await pressButton('Choose file');
  await screen.findByText(name);
}

async function renderColumnsStep(context: TestContext, text: string) {
  await renderFileStep(context, text);
  await pressButton('Continue');
  await screen.findByText(/matched$/);
}

async function renderReviewStep(context: TestContext, text: string) {
  await renderColumnsStep(context, text);
  await pressButton('Continue');
  await screen.findByText('Add new only');
}

function listStoredAssets({ database }: TestContext, buildingId: string) {
  return database.read((reader) => listAssets(reader, buildingId));
}

it('check 2: matches the headers, skips the row without a code and adds 11 open assets', async () => {
  const { context, buildingId } = await createTestBuilding();
  const rows = Array.from({ length: 11 }, (_, index) => `P-${index};Pump ${index};Plant room\n`);
  await renderColumnsStep(context, `Code;Name;Room\n${rows.join('')};No code;Roof\n`);
  expect(screen.getByText('3 of 3 columns matched')).toBeOnTheScreen();

  await pressButton('Continue');
  await pressButton('Import 11 assets');

  expect(await screen.findByText('11 added, 1 skipped (missing code)')).toBeOnTheScreen();
  const assets = await listStoredAssets(context, buildingId);
  expect(assets.map(({ status }) => status)).toEqual(Array(11).fill('open'));
});

it('check 3: updates the name of an existing code without adding an asset', async () => {
  const { context, buildingId } = await createTestBuilding({
    assets: [{ code: 'AHU-01', name: 'Old' }],
  });
  await renderReviewStep(context, 'code;name\nAHU-01;Air handler 1\n');

  await pressText('Add and update');
  expect(await screen.findByText('Name: Old → Air handler 1')).toBeOnTheScreen();
  await pressButton('Import 1 asset');

  expect(await screen.findByText('1 updated')).toBeOnTheScreen();
  expect(await listStoredAssets(context, buildingId)).toMatchObject([{ name: 'Air handler 1' }]);
});

describe('file step', () => {
  it('previews the first 10 rows', async () => {
    const { context } = await createTestBuilding();
    const rows = Array.from({ length: 11 }, (_, index) => `P-${index + 1};Pump\n`);

    await renderFileStep(context, `code;name\n${rows.join('')}`);

    expect(screen.getAllByText(/^P-\d+$/)).toHaveLength(10);
  });

  it('shows the preview once the user chooses the right encoding', async () => {
    const { context } = await createTestBuilding();
    await renderFileStep(context, Buffer.from('code;name\nA-1;Café\n', 'latin1'));
    expect(screen.getByText('This file is not UTF-8 text')).toBeOnTheScreen();

    await pressButton('Windows-1252 (Excel CSV)');

    expect(await screen.findByText('Café')).toBeOnTheScreen();
  });

  it('refuses a workbook with the remedy', async () => {
    const { context } = await createTestBuilding();

    await renderFileStep(context, 'PK', 'assets.xlsx');

    expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
  });

  it('lets the user say that there is no header', async () => {
    const { context } = await createTestBuilding();
    await renderFileStep(context, 'A-1;Pump\nA-2;Fan\n');

    await chooseOption('Header row', 'No header');

    expect(await screen.findByText('2 rows')).toBeOnTheScreen();
  });

  it('tells the user when the file cannot be read', async () => {
    const { context } = await createTestBuilding();
    await renderImport(context);
    context.documents.pickFile.mockRejectedValueOnce(new Error('Provider failed'));

    await pressButton('Choose file');

    expect(await screen.findByText(/^Could not read this file/)).toBeOnTheScreen();
  });

  it('shares a template', async () => {
    const { context } = await createTestBuilding();
    await renderImport(context);

    await pressButton('Share a template');

    await waitFor(() => expect(context.documents.sharedFiles).toHaveLength(1));
    expect(Buffer.from(context.documents.sharedFiles[0].bytes).toString()).toMatch(
      /^\ufeffcode;name;.*;floor\r\n$/,
    );
  });

  it('lists the earlier imports of the building', async () => {
    const { context, buildingId } = await createTestBuilding();
    await importCsvText(context, buildingId, ONE_ROW);

    await renderImport(context);

    expect(await screen.findByText('1 Jun 2025, 09:30 · Add new only · 1 added')).toBeOnTheScreen();
  });
});

describe('columns step', () => {
  it('imports a column into the field that the user chooses', async () => {
    const { context, buildingId } = await createTestBuilding();
    await renderColumnsStep(context, 'code;name;Hersteller\nA-1;Lift;Otis\n');

    await chooseOption('Field for Hersteller', 'Brand');
    await pressButton('Continue');
    await pressButton('Import 1 asset');

    await screen.findByText('1 added');
    expect(await getAssetByCode(context, buildingId, 'A-1')).toMatchObject({ brand: 'Otis' });
  });

  it('asks every open question before the review', async () => {
    const { context, buildingId } = await createTestBuilding();
    await renderColumnsStep(
      context,
      'Nr;name;Gebouw;last service\n1;Lift;Noord;03/04/2024\n2;Lift;Zuid;\n',
    );

    await pressButton('Continue');
    await pressInDialog('Nr');
    await pressInDialog('Noord');
    await pressInDialog('Month first');
    await pressButton('Continue');
    await pressButton('Import 1 asset');

    await screen.findByText('1 added');
    expect(await listStoredAssets(context, buildingId)).toMatchObject([
      { code: '1', lastMaintenanceDate: '2024-03-04' },
    ]);
  });
});

describe('review step', () => {
  it('overwrites a note from the site once the user ticks the conflict', async () => {
    const { context, buildingId } = await createTestBuilding({
      assets: [{ name: 'Pump', notes: 'Leaks', manualFields: ['notes'] }],
    });
    await renderReviewStep(context, 'code;name;notes\nA-1;Pump;Fine\n');
    await pressText('Add and update');
    expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();

    await pressRole('checkbox', /^A-1 · Notes/);
    await pressButton('Import 1 asset');

    await screen.findByText('1 updated');
    expect(await getAssetByCode(context, buildingId, 'A-1')).toMatchObject({ notes: 'Fine' });
  });

  it('shows the rest of a long section on request', async () => {
    const { context } = await createTestBuilding();
    await renderReviewStep(context, `code;name\n${';Pump\n'.repeat(6)}`);
    expect(screen.queryByText('Row 7')).toBeNull();

    await pressButton('Show all 6');

    expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  });

  it('reviews again instead of writing when the building has changed', async () => {
    const { context, buildingId, assets } = await createTestBuilding({ assets: [{}] });
    await renderReviewStep(context, ONE_ROW);
    await setAssetStatus(context, { buildingId, assetIds: [assets[0].id], status: 'found' });

    await pressButton('Import 1 asset');

    expect(await screen.findByText(/^This building changed in the meantime/)).toBeOnTheScreen();
    expect(await listStoredAssets(context, buildingId)).toHaveLength(1);
    await pressButton('Import 1 asset');
    expect(await screen.findByText('1 added')).toBeOnTheScreen();
  });

  it('returns to the review with an error when the write fails', async () => {
    const { context } = await createTestBuilding();
    const createId = jest.spyOn(context, 'createId');
    await renderReviewStep(context, ONE_ROW);
    createId.mockImplementationOnce(() => {
      throw new Error('Injected failure');
    });

    await pressButton('Import 1 asset');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 asset' })).toBeEnabled();
  });
});

describe('navigation', () => {
  it('goes one step back on Android Back', async () => {
    const { context } = await createTestBuilding();
    await renderReviewStep(context, ONE_ROW);

    await pressAndroidBack();

    expect(await screen.findByText('2 of 2 columns matched')).toBeOnTheScreen();
  });

  it('ignores Android Back while writing', async () => {
    const { context } = await createTestBuilding();
    const { openConnection } = context.sqlite;
    let pendingWrite = Promise.resolve();
    jest.spyOn(context.sqlite, 'openConnection').mockImplementation(async () => {
      const connection = await openConnection();
      return { ...connection, execute: (sql) => pendingWrite.then(() => connection.execute(sql)) };
    });
    await renderReviewStep(context, ONE_ROW);
    let resumeWrite = () => {};
    pendingWrite = new Promise((resolve) => (resumeWrite = resolve));
    await pressButton('Import 1 asset');

    await pressAndroidBack();

    expect(screen.getByText('Saving the assets')).toBeOnTheScreen();
    await act(async () => resumeWrite());
    expect(await screen.findByText('1 added')).toBeOnTheScreen();
  });

  it('returns to the first step after the user stops an import', async () => {
    const { context } = await createTestBuilding();
    await renderReviewStep(context, ONE_ROW);

    await pressButton('Close');
    await pressInDialog('Stop');
    await pressText('Import CSV');

    expect(await screen.findByText('Bring in an asset list')).toBeOnTheScreen();
  });

  it('opens the imported assets from the summary', async () => {
    const { context } = await createTestBuilding();
    await renderReviewStep(context, ONE_ROW);
    await pressButton('Import 1 asset');

    await pressButton('View assets');

    expect(await screen.findByText('B-1')).toBeOnTheScreen();
  });
});
