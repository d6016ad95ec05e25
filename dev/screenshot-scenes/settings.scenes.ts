import { defineScene } from './scene';

defineScene('settings @main', 'demo', async (app) => {
  const { t } = app;
  await app.tapButton(t('settings.title'));
  await app.saveScreenshot('settings');
  await app.tapText(t('settings.language'));
  await app.saveScreenshot('settings-language');
  await app.tapButton(t('common.cancel'));
  await app.tapText(t('settings.erase'));
  await app.typeText(t('settings.eraseLabel'), 'ERASE');
  await app.saveScreenshot('settings-erase');
  await app.tapButton(t('settings.eraseConfirm'));
  await app.waitForText(t('projects.emptyTitle'));
});
