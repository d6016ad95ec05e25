import { screen, waitFor } from '@testing-library/react-native';

import { createSurveyedProject } from '../support/createSurveyedProject';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { getStoredData } from '../support/getStoredData';
import { renderApp, renderSettingsItem } from '../support/renderApp';
import { seedProject } from '../support/seedData';
import { pressButton, pressInDialog, pressText } from '../support/userActions';
import { createBackupBytes } from '../support/zipArchives';

async function renderCreatedBackup() {
  const { context } = await createSurveyedProject();
  await renderSettingsItem(context, 'Create a backup');
  await pressButton('Create backup');
  await screen.findByText('Now store your backup');
  return context;
}

/** Picks content on the restore screen, opened from the empty home screen. */
async function pickBackupInEmptyApp(content: Uint8Array | string) {
  const context = await createTestContext();
  await renderApp(context);
  await pressText('Restore a backup');
  context.documents.queuePick('backup.zip', content);
  await pressButton('Choose backup file');
  return context;
}

async function createSampleBackup() {
  return createBackupBytes((await createSurveyedProject()).context);
}

async function expectNoPickedFile({ files }: TestContext) {
  await waitFor(() => expect(files.listUris(files.getCacheUri('DocumentPicker'))).toEqual([]));
}

describe('creating a backup', () => {
  it('keeps the screen on only while it runs', async () => {
    const { keepScreenOn } = await renderCreatedBackup();

    expect(keepScreenOn.mock.results[0].value).toHaveBeenCalled();
  });

  it('records the date once the file is saved to a directory', async () => {
    await renderCreatedBackup();

    await pressButton('Save to a folder');

    expect(await screen.findByText('Last backup created today')).toBeOnTheScreen();
  });

  it('records the date when the user confirms that sharing stored it', async () => {
    await renderCreatedBackup();

    await pressButton('Share');
    await pressInDialog('Yes, it is stored');

    expect(await screen.findByText('Last backup created today')).toBeOnTheScreen();
  });

  it('records no date when the user leaves after closing the share sheet', async () => {
    await renderCreatedBackup();

    await pressButton('Share');
    await pressInDialog('Not yet');
    await pressButton('Back');
    await pressInDialog('Leave');

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });

  it('backs up the chosen project', async () => {
    const { context } = await createSurveyedProject();
    await seedProject(context, 'Depot');
    await renderSettingsItem(context, 'Create a backup');

    await pressText('Depot');
    await pressButton('Create backup');

    expect(await screen.findByText('walkdown-backup_Depot_20250601-0930.zip')).toBeOnTheScreen();
  });

  it('says how much space to free', async () => {
    const { context } = await createSurveyedProject();
    context.files.getFreeByteCount = async () => 1000;
    await renderSettingsItem(context, 'Create a backup');

    await pressButton('Create backup');

    expect(await screen.findByText(/^Not enough free space. Free up 104.9 MB/)).toBeOnTheScreen();
  });
});

describe('restoring a backup', () => {
  it('shows what the backup holds before it writes', async () => {
    const context = await pickBackupInEmptyApp(await createSampleBackup());

    await screen.findByText('1 building · 2 assets · 3 photos and videos');

    expect((await getStoredData(context)).rows.projects).toEqual([]);
  });

  it('lists the restored project on the home screen', async () => {
    await pickBackupInEmptyApp(await createSampleBackup());

    await pressButton('Restore 1 project');
    await pressButton('View projects');

    expect(await screen.findByText('Harbour campus')).toBeOnTheScreen();
  });

  it('names the copy of a project that exists', async () => {
    const { context } = await createSurveyedProject();
    context.documents.queuePick('backup.zip', await createBackupBytes(context));
    await renderSettingsItem(context, 'Restore a backup');

    await pressButton('Choose backup file');

    expect(await screen.findByText(/added as “Harbour campus \(copy\)”/)).toBeOnTheScreen();
  });

  it('refuses a truncated backup with the remedy', async () => {
    await pickBackupInEmptyApp((await createSampleBackup()).slice(0, -100));

    expect(await screen.findByText(/Download or copy it again/)).toBeOnTheScreen();
  });

  it('can be tried again after a failed write', async () => {
    const context = await pickBackupInEmptyApp(await createSampleBackup());
    jest.spyOn(context.files, 'openForWriting').mockRejectedValueOnce(new Error('Disk full'));

    await pressButton('Restore 1 project');
    await screen.findByText(/^Could not restore, so nothing was changed/);
    await pressButton('Restore 1 project');

    expect(await screen.findByText('1 project restored')).toBeOnTheScreen();
  });

  it('deletes the picked copy after restoring', async () => {
    const context = await pickBackupInEmptyApp(await createSampleBackup());

    await pressButton('Restore 1 project');

    await expectNoPickedFile(context);
  });

  it('deletes the picked copy of a refused file', async () => {
    const context = await pickBackupInEmptyApp('code;name');

    await screen.findByText('This is not a Walkdown backup');

    await expectNoPickedFile(context);
  });

  it('deletes the picked copy when the user leaves', async () => {
    const context = await pickBackupInEmptyApp(await createSampleBackup());
    await screen.findByText('In this backup');

    await pressButton('Back');

    await expectNoPickedFile(context);
  });
});
