import { defineScene } from './scene';

defineScene('maintenance overview @main', 'demo', async (app) => {
  const { t } = app;
  await app.openDashboard();
  await app.tapText(t('buildings.maintenance'));
  await app.waitForText(t('maintenance.forecast'));
  await app.saveScreenshot('maintenance');
  await app.tapText(t('maintenance.tile.unknown'));
  await app.saveScreenshot('maintenance-unknown');
});
