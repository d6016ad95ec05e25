import { defineScene, type SceneDriver } from './scene';

async function openAssets(app: SceneDriver) {
  await app.openDashboard();
  await app.tapText(app.t('assets.title'));
  await app.waitForText('AHU-01');
}

defineScene('assets list @main', 'demo', async (app) => {
  const { t } = app;
  await openAssets(app);
  await app.saveScreenshot('assets');
  await app.tapButton(t('fields.room'));
  await app.saveScreenshot('assets-room-picker');
  await app.tapButton(t('common.cancel'));
  await app.tapButton(t('fields.status'));
  await app.saveScreenshot('assets-status-picker');
  await app.tapButton(t('common.cancel'));
  await app.tapButton(t('fields.type'));
  await app.tapText('HVAC');
  await app.saveScreenshot('assets-filtered');

  await app.tapButton(t('assets.select'));
  await app.tapText('AHU-01');
  await app.tapText('AHU-02');
  await app.saveScreenshot('assets-selection');
  await app.tapButton(t('common.close'));

  await app.typeText(t('assets.searchPlaceholder'), 'escalator');
  await app.saveScreenshot('assets-no-results');
});

defineScene('asset detail @main', 'demo', async (app) => {
  const { t } = app;
  await openAssets(app);
  await app.tapText('AHU-01');
  await app.saveScreenshot('asset');
  await app.scrollToText(t('assets.identification'));
  await app.saveScreenshot('asset-middle');
  await app.scrollToText(t('assets.extraColumns'));
  await app.saveScreenshot('asset-end');

  await app.tapButton(t('common.moreActions'));
  await app.saveScreenshot('asset-menu');
  await app.tapText(t('assets.delete'));
  await app.saveScreenshot('asset-delete');
  await app.tapButton(t('common.cancel'));

  await app.typeText(t('fields.code'), 'ahu-02');
  await app.typeText(t('fields.type'), 'e');
  await app.tapButton(t('common.save'));
  await app.saveScreenshot('asset-duplicate-code');
});

defineScene('new asset', 'demo', async (app) => {
  const { t } = app;
  await openAssets(app);
  await app.tapButton(t('assets.add'));
  await app.saveScreenshot('asset-new');
  await app.typeText(t('fields.installYear'), '2999');
  await app.tapButton(t('common.save'));
  await app.saveScreenshot('asset-new-invalid');
  await app.tapButton(t('fields.lastMaintenanceDate'));
  await app.saveScreenshot('asset-date-picker');
});

defineScene('photo of an asset without a room', 'demo', async (app) => {
  await openAssets(app);
  await app.typeText(app.t('assets.searchPlaceholder'), 'LFT-01');
  await app.tapText('LFT-01');
  await app.saveScreenshot('asset-open');
  await app.tapButton(app.t('common.photo'));
  await app.saveScreenshot('asset-room-question');
});
