import { defineScene } from './scene';

defineScene('rooms list @main', 'demo', async (app) => {
  const { t } = app;
  await app.openDashboard();
  await app.tapText(t('rooms.title'));
  await app.saveScreenshot('rooms');
  await app.tapButton(t('rooms.add'));
  await app.typeText(t('fields.name'), 'kitchen');
  await app.typeText(t('fields.floor'), '0');
  await app.tapButton(t('common.save'));
  await app.saveScreenshot('room-form-duplicate');
  await app.typeText(t('fields.name'), 'Meter cupboard');
  await app.tapButton(t('common.save'));
  await app.waitForText(t('rooms.noAssetsTitle'));
  await app.saveScreenshot('room-empty');
  await app.tapButton(t('common.back'));

  await app.typeText(t('rooms.searchPlaceholder'), 'observatory');
  await app.saveScreenshot('rooms-no-results');
  await app.typeText(t('rooms.searchPlaceholder'), t('rooms.unassigned'));
  await app.tapText(t('rooms.unassigned'));
  await app.saveScreenshot('room-unassigned');
});

defineScene('room detail @main', 'demo', async (app) => {
  const { t } = app;
  await app.openRoom();
  await app.saveScreenshot('room');
  await app.tapButton(t('rooms.markAsset', { status: t('status.not_found'), code: 'BLR-02' }));
  await app.saveScreenshot('room-undo');

  await app.tapButton(t('assets.select'));
  await app.tapButton(t('assets.selectAll'));
  await app.saveScreenshot('room-selection');
  await app.tapButton(t('status.found'));
  await app.page.mouse.move(160, 400);
  await app.page.mouse.wheel(0, 3000);
  await app.saveScreenshot('room-complete');
});

defineScene('room actions', 'demo', async (app) => {
  const { t } = app;
  await app.openRoom();
  await app.tapButton(t('common.moreActions'));
  await app.saveScreenshot('room-menu');
  await app.tapText(t('rooms.merge'));
  await app.tapText('Switch room');
  await app.saveScreenshot('room-merge');
  await app.tapButton(t('common.cancel'));
  await app.tapButton(t('common.moreActions'));
  await app.tapText(t('rooms.delete'));
  await app.saveScreenshot('room-delete');
  await app.tapButton(t('common.cancel'));

  await app.tapButton(t('rooms.addAsset'));
  await app.saveScreenshot('room-add-asset');
  await app.typeText(t('rooms.findPlaceholder'), 'escalator');
  await app.saveScreenshot('room-add-asset-no-results');
});
