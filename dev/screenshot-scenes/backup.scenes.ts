import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { deleteMediaDirectory } from './deleteMediaDirectory';
import { defineScene, type SceneDriver } from './scene';

const FIXTURE_PATH = path.join(__dirname, '../../test/fixtures/backup-v1.zip');

async function openSettingsItem(app: SceneDriver, title: string) {
  await app.tapButton(app.t('settings.title'));
  await app.tapText(title);
}

function pickFile(app: SceneDriver, buttonLabel: string, buffer: Buffer) {
  return app.pickFile(buttonLabel, 'walkdown-backup_20270106-1612.zip', buffer);
}

defineScene('backup and restore @main', 'demo', async (app) => {
  const { t } = app;
  await openSettingsItem(app, t('settings.createBackup'));
  await app.saveScreenshot('backup');
  await app.tapButton(t('backup.create'));
  await app.waitForText(t('backup.readyTitle'));
  await app.saveScreenshot('backup-ready');
  await app.tapButton(t('common.back'));
  await app.saveScreenshot('backup-leave');
  await app.tapButton(t('common.cancel'));
  const backup = await app.downloadFile(t('backup.share'));
  await app.saveScreenshot('backup-shared');
  await app.tapButton(t('backup.sharedConfirm'));
  await app.waitForText(t('backup.stored'));
  await app.getByText(t('backup.stored')).waitFor({ state: 'hidden' });

  await app.tapText(t('projects.restoreBackup'));
  await app.saveScreenshot('restore');
  await pickFile(app, t('backup.pickFile'), backup.bytes);
  await app.waitForText(t('backup.contents'));
  await app.saveScreenshot('restore-review');
  await app.setFault('slowWrite');
  await app.tapButton(new RegExp(t('backup.restore', { count: 2 }).replace('2', '\\d+')));
  await app.saveScreenshot('restore-progress');
  await app.setFault(null);
  await app.waitForText(t('backup.restoredMessage'));
  await app.saveScreenshot('restore-done');
});

defineScene('backup with missing media', 'demo=long', async (app) => {
  const { t } = app;
  await openSettingsItem(app, t('settings.createBackup'));
  await app.saveScreenshot('backup-long-names');
  await deleteMediaDirectory(app.page);
  await app.tapButton(t('backup.create'));
  await app.waitForText(t('backup.readyTitle'));
  await app.saveScreenshot('backup-incomplete');
});

defineScene('empty backup and refused files', 'freeMegabytes=20', async (app) => {
  const { t } = app;
  await openSettingsItem(app, t('settings.createBackup'));
  await app.saveScreenshot('backup-empty');
  await app.tapButton(t('common.back'));
  await app.tapText(t('projects.restoreBackup'));

  const backupBytes = await readFile(FIXTURE_PATH);
  await pickFile(app, t('backup.pickFile'), Buffer.from('code;name'));
  await app.waitForText(t('backup.refusals.notBackup.title'));
  await app.saveScreenshot('restore-not-backup');
  await pickFile(app, t('backup.pickAnotherFile'), backupBytes.subarray(0, -100));
  await app.waitForText(t('backup.refusals.truncated.title'));
  await app.saveScreenshot('restore-truncated');
  await pickFile(app, t('backup.pickAnotherFile'), Buffer.from(backupBytes).fill(0, 60, 70));
  await app.waitForText(t('backup.refusals.corrupt.title'));
  await app.saveScreenshot('restore-corrupt');
  await pickFile(app, t('backup.pickAnotherFile'), backupBytes);
  await app.waitForText(t('backup.insufficientSpaceTitle'));
  await app.saveScreenshot('restore-no-space');
});
