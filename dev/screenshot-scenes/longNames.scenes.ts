import { defineScene } from './scene';

defineScene('longest allowed names @main', 'demo=long', async (app) => {
  const { t } = app;
  await app.saveScreenshot('long-projects');
  await app.tapText(/^Harbour campus handover/);
  await app.saveScreenshot('long-project');
  await app.tapText(/^Main building/);
  await app.saveScreenshot('long-dashboard');

  await app.tapText(t('buildings.maintenance'));
  await app.saveScreenshot('long-maintenance');
  await app.tapButton(t('common.back'));

  await app.tapText(t('assets.title'));
  await app.saveScreenshot('long-assets');
  await app.tapText(/^AHU-1-/);
  await app.saveScreenshot('long-asset');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('common.back'));

  await app.tapText(t('rooms.title'));
  await app.saveScreenshot('long-rooms');
  await app.tapText(/^Plant room 1/);
  await app.saveScreenshot('long-room');
});
