import { defineScene } from './scene';

defineScene('first run @main', '', async (app) => {
  const { t } = app;
  await app.waitForText(t('projects.emptyTitle'));
  await app.saveScreenshot('projects-first-run');
  await app.tapText(t('projects.acceptDisclaimer'));
  await app.saveScreenshot('projects-empty');

  await app.tapButton(t('projects.create'));
  await app.tapButton(t('common.save'));
  await app.saveScreenshot('project-form-invalid');
  await app.typeText(t('fields.name'), 'Harbour campus handover');
  await app.tapButton(t('common.back'));
  await app.saveScreenshot('project-form-discard');
  await app.tapButton(t('discardChanges.keepEditing'));
  await app.setFault('write');
  await app.tapButton(t('common.save'));
  await app.saveScreenshot('project-form-failure');
  await app.setFault(null);
  await app.tapButton(t('common.save'));
  await app.waitForText(t('buildings.emptyTitle'));
  await app.saveScreenshot('project-empty');

  await app.tapButton(t('buildings.add'));
  await app.typeText(t('fields.name'), 'Main building');
  await app.typeText(t('buildings.yearBuilt'), '2999');
  await app.tapButton(t('common.save'));
  await app.saveScreenshot('building-form-invalid');
  await app.typeText(t('buildings.yearBuilt'), '1998');
  await app.tapButton(t('common.save'));
  await app.waitForText(t('buildings.startTitle'));
  await app.saveScreenshot('dashboard-empty');

  for (const [title, name] of [
    [t('assets.title'), 'assets-empty'],
    [t('rooms.title'), 'rooms-empty'],
    [t('buildings.maintenance'), 'maintenance-empty'],
  ] as const) {
    await app.tapText(title);
    await app.saveScreenshot(name);
    await app.tapButton(t('common.back'));
  }
});

defineScene('projects and buildings @main', 'demo', async (app) => {
  const { t } = app;
  await app.waitForText('Harbour campus handover');
  await app.saveScreenshot('projects');
  await app.tapText('Harbour campus handover');
  await app.saveScreenshot('project');
  await app.tapButton(t('projects.edit'));
  await app.saveScreenshot('project-form');
  await app.tapButton(t('projects.delete'));
  await app.saveScreenshot('project-delete');
  await app.tapButton(t('common.cancel'));
  await app.tapButton(t('common.back'));

  await app.tapText('Main building');
  await app.saveScreenshot('dashboard');
  await app.tapButton(t('buildings.edit'));
  await app.saveScreenshot('building-form');
  await app.tapButton(t('buildings.delete'));
  await app.saveScreenshot('building-delete');
});

defineScene('loading and failed reads', 'demo', async (app) => {
  await app.waitForText('Harbour campus handover');
  await app.setFault('slowRead');
  await app.tapText('Harbour campus handover');
  await app.saveScreenshot('screen-loading');
  await app.setFault('read');
  await app.waitForText(app.t('errors.loadFailed'));
  await app.saveScreenshot('screen-failure');
});

for (const cause of ['broken', 'newer']) {
  defineScene(`${cause} database`, `database=${cause}`, async (app) => {
    await app.waitForText(app.t('common.tryAgain'));
    await app.saveScreenshot(`startup-${cause}-database`);
  });
}
