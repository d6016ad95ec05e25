import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '../../src/database/settings/settingsRepository';
import { createTestBuilding, type TestContext } from '../support/createTestContext';
import { renderDashboard } from '../support/renderApp';
import { seedAssets, seedBuilding, seedEvidence, seedRoom } from '../support/seedData';
import { pressButton, pressInDialog, pressRole, pressText } from '../support/userActions';
import { unzipBytes } from '../support/zipArchives';

const ONE_ASSET = { assets: [{ code: 'P-1' }] };

async function renderExport(context: TestContext) {
  await renderDashboard(context);
  await pressText('Export CSV');
  await screen.findByText('Format');
}

async function getSharedFile({ documents }: TestContext) {
  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
  const [file] = documents.sharedFiles;
  return { ...file, text: Buffer.from(file.bytes).toString() };
}

/** Starts a report whose printing lasts until the returned function is called. */
async function startSlowReport(context: TestContext) {
  const { printToPdf } = context.documents;
  const printImmediately = printToPdf.getMockImplementation();
  let resumePrinting;
  printToPdf.mockImplementationOnce(async (html) => {
    await new Promise((resolve) => (resumePrinting = resolve));
    return printImmediately(html);
  });
  await renderExport(context);
  await pressText('Handover report (PDF)');
  await pressButton('Generate');
  await waitFor(() => expect(printToPdf).toHaveBeenCalled());
  return () => act(async () => resumePrinting());
}

it('check 8: shares a CSV file with a header, three rows and the quoted note', async () => {
  const { context } = await createTestBuilding({
    assets: [{ notes: 'Leak; see photo "2"' }, {}, {}],
  });
  await renderExport(context);

  await pressRole('radio', 'Semicolon ;');
  await pressButton('Generate');

  const { name, text } = await getSharedFile(context);
  expect(name).toBe('assets_Main building_20250601-0930.csv');
  expect(text.split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffproject;building;code;name;.*;notes$/),
    expect.stringMatching(/;A-1;.*;"Leak; see photo ""2"""$/),
    expect.stringContaining(';A-2;'),
    expect.stringContaining(';A-3;'),
    '',
  ]);
});

it('starts with the delimiter from the settings', async () => {
  const { context } = await createTestBuilding(ONE_ASSET);
  await context.database.write((transaction) => updateSettings(transaction, { delimiter: ',' }));
  await renderExport(context);

  await pressButton('Generate');

  expect((await getSharedFile(context)).text).toContain('project,building,code');
});

it('exports every building in project scope', async () => {
  const { context, projectId } = await createTestBuilding(ONE_ASSET);
  await seedAssets(context, await seedBuilding(context, projectId, 'Annex'), [{ code: 'X-1' }]);
  await renderExport(context);

  await pressRole('radio', 'Whole project');
  await pressButton('Generate');

  expect((await getSharedFile(context)).text).toMatch(/Annex;X-1;.*Main building;P-1;/s);
});

it('announces nothing after the share sheet', async () => {
  const { context } = await createTestBuilding(ONE_ASSET);
  await renderExport(context);

  await pressButton('Generate');
  await getSharedFile(context);

  expect(screen.queryByText(/saved|exported/i)).toBeNull();
});

it('confirms a save to a directory', async () => {
  const { context } = await createTestBuilding(ONE_ASSET);
  await renderExport(context);

  await pressButton('Save to a folder');

  expect(await screen.findByText(/^Saved as assets_Main building/)).toBeOnTheScreen();
});

it('shows an error when the write fails', async () => {
  const { context } = await createTestBuilding(ONE_ASSET);
  await renderExport(context);
  jest.spyOn(context.files, 'writeFile').mockRejectedValue(new Error('Disk full'));

  await pressButton('Generate');

  expect(await screen.findByText(/^Could not create the file/)).toBeOnTheScreen();
  expect(context.documents.shareFile).not.toHaveBeenCalled();
});

it('exports once when both buttons are pressed together', async () => {
  const { context } = await createTestBuilding(ONE_ASSET);
  await renderExport(context);

  await act(async () => {
    for (const name of ['Generate', 'Generate', 'Save to a folder']) {
      fireEvent.press(screen.getByRole('button', { name }));
    }
  });

  await getSharedFile(context);
  expect(context.documents.savedFiles).toEqual([]);
});

it('links to the open assets of another building in project scope', async () => {
  const { context, projectId } = await createTestBuilding(ONE_ASSET);
  await seedAssets(context, await seedBuilding(context, projectId, 'Annex'), [
    { code: 'X-1' },
    { code: 'X-2', status: 'found' },
  ]);
  await renderExport(context);

  await pressRole('radio', 'Whole project');
  await pressButton('View: Annex: 1 of 2 assets is still open.');

  expect(await screen.findByText('X-1')).toBeOnTheScreen();
  expect(screen.queryByText('X-2')).toBeNull();
});

it('counts the evidence that is not linked', async () => {
  const { context, buildingId, assets } = await createTestBuilding(ONE_ASSET);
  const roomId = await seedRoom(context, buildingId, 'Roof');
  await seedEvidence(context, roomId);
  await seedEvidence(context, roomId, { assetIds: [assets[0].id] });

  await renderExport(context);

  expect(screen.getByRole('button', { name: /1 photo or video is not linked/ })).toBeOnTheScreen();
});

it('shares the handover package', async () => {
  const { context } = await createTestBuilding(ONE_ASSET);
  await renderExport(context);

  await pressText('Handover package (ZIP)');
  await pressButton('Generate');

  const { mimeType, bytes } = await getSharedFile(context);
  expect(mimeType).toBe('application/zip');
  expect(Object.keys(await unzipBytes(bytes))).toContain('report.pdf');
});

it('saves a shared report without printing it again', async () => {
  const { context } = await createTestBuilding(ONE_ASSET);
  await renderExport(context);
  await pressText('Handover report (PDF)');
  await pressButton('Generate');
  await getSharedFile(context);

  await pressButton('Save to a folder');

  await screen.findByText(/^Saved as report_/);
  expect(context.documents.printToPdf).toHaveBeenCalledTimes(1);
});

it('asks before sharing a package that lacks a media file', async () => {
  const { context, buildingId } = await createTestBuilding(ONE_ASSET);
  const photo = await seedEvidence(context, await seedRoom(context, buildingId, 'Roof'));
  await context.files.deleteFile(context.files.getDocumentUri(photo.filePath));
  await renderExport(context);

  await pressText('Handover package (ZIP)');
  await pressButton('Generate');
  await screen.findByText(/^1 photo or video could not be read/);
  expect(context.documents.shareFile).not.toHaveBeenCalled();
  await pressInDialog('Continue');

  expect((await getSharedFile(context)).name).toMatch(/^handover_/);
});

it('returns to the options without a file after Cancel', async () => {
  const { context } = await createTestBuilding(ONE_ASSET);
  const finishPrinting = await startSlowReport(context);

  await pressButton('Cancel');
  await finishPrinting();

  await screen.findByText('Format');
  expect(context.files.listUris('file:///cache')).toEqual([]);
});

it('asks before going back during long work, and then shares nothing', async () => {
  const { context } = await createTestBuilding(ONE_ASSET);
  const finishPrinting = await startSlowReport(context);

  await pressButton('Back');
  await pressInDialog('Stop');
  await screen.findByText('assets checked');
  await finishPrinting();

  expect(context.documents.shareFile).not.toHaveBeenCalled();
  expect(context.files.listUris('file:///cache')).toEqual([]);
});
