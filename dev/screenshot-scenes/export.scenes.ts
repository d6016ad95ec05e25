import { deleteMediaDirectory } from './deleteMediaDirectory';
import { defineScene, type SceneDriver } from './scene';

async function openExport(app: SceneDriver) {
  await app.openDashboard();
  await app.tapText(app.t('buildings.exportCsv'));
  await app.waitForText(app.t('export.format'));
}

defineScene('export options @main', 'demo', async (app) => {
  const { t } = app;
  await openExport(app);
  await app.saveScreenshot('export');
  await app.tapButton(t('export.saveToDirectory'));
  await app.saveScreenshot('export-saved');

  await app.tapText(t('export.formats.report.title'));
  await app.tapText(t('export.projectScope'));
  await app.scrollToText(t('export.scope'));
  await app.setFault('fileWrite');
  await app.tapButton(t('export.generate'));
  await app.waitForText(t('export.failed'));
  await app.saveScreenshot('export-project-failure');
});

defineScene('export progress and missing media', 'demo', async (app) => {
  const { t } = app;
  await openExport(app);
  await app.tapText(t('export.formats.package.title'));
  await deleteMediaDirectory(app.page);
  await app.setFault('slowRead');
  await app.tapButton(t('export.generate'));
  await app.saveScreenshot('export-progress');
  await app.tapButton(t('common.back'));
  await app.saveScreenshot('export-stop');
  await app.tapButton(t('export.task.continue'));
  await app.setFault(null);
  await app.waitForText(t('export.incompleteTitle'));
  await app.saveScreenshot('export-incomplete');
});
