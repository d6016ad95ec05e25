import { deleteMediaDirectory } from './deleteMediaDirectory';
import { defineScene, type SceneDriver } from './scene';

/** Matches a tile, whose label is its kind, category and caption. */
const createTileName = (caption: string) => new RegExp(`^[^:]+ · ${caption}$`);

async function openCamera(app: SceneDriver, kind: 'photo' | 'video') {
  await app.openRoom();
  await app.tapButton(app.t(`common.${kind}`));
}

async function keepPhoto(app: SceneDriver) {
  await app.tapButton(app.t('evidence.shutter.photo'));
  await app.tapButton(app.t('evidence.keep'));
  await app.waitForText(app.t('evidence.saveTitle'));
}

defineScene('photo @main', 'demo', async (app) => {
  const { t } = app;
  await app.openRoom();
  await app.waitForText(t('evidence.seeAll'));
  await app.saveScreenshot('evidence-room');
  await app.tapButton(t('common.photo'));
  await app.saveScreenshot('capture-photo');
  await app.tapButton(t('evidence.shutter.photo'));
  await app.waitForText(t('evidence.keep'));
  await app.saveScreenshot('capture-preview');
  await app.tapButton(t('common.close'));
  await app.saveScreenshot('capture-discard');
  await app.tapButton(t('common.cancel'));

  await app.tapButton(t('evidence.keep'));
  await app.waitForText(t('evidence.saveTitle'));
  await app.saveScreenshot('evidence-sheet-blank');
  await app.tapRole('checkbox', /^AHU-01/);
  await app.typeText(t('evidence.caption'), 'Supply side, behind the door');
  await app.saveScreenshot('evidence-sheet');
  await app.tapButton(t('evidence.category'));
  await app.saveScreenshot('evidence-sheet-category');
  await app.tapText(t('category.defect'));
  await app.tapButton(t('evidence.searchAssets'));
  await app.typeText(t('evidence.searchAssets'), 'fan');
  await app.saveScreenshot('evidence-sheet-no-results');
  await app.tapRole('radio', t('evidence.scope.building'));
  await app.saveScreenshot('evidence-sheet-search');
  await app.tapButton(t('common.done'));
  await app.tapButton(t('evidence.saveAndTakeAnother'));
  await app.saveScreenshot('capture-saved');

  await app.tapButton(t('evidence.shutter.photo'));
  await app.waitForText(t('evidence.keep'));
  await app.setFault('fileWrite');
  await app.tapButton(t('evidence.keep'));
  await app.saveScreenshot('capture-failure');
});

defineScene('video @main', 'demo&freeMegabytes=150', async (app) => {
  const { t } = app;
  await openCamera(app, 'video');
  await app.tapRole('switch', t('evidence.torch'));
  await app.saveScreenshot('capture-low-storage');
  await app.tapButton(t('evidence.shutter.video'));
  await app.waitForText(t('evidence.secondsLeft', { seconds: 26 }));
  await app.saveScreenshot('capture-recording');
  await app.tapButton(t('evidence.stopRecording'));
  await app.waitForText(t('evidence.keep'));
  await app.saveScreenshot('capture-video-preview');
});

for (const state of ['requestable', 'denied', 'error']) {
  defineScene(`camera ${state}`, `demo&camera=${state}`, async (app) => {
    await openCamera(app, 'photo');
    await app.saveScreenshot(`capture-camera-${state}`);
  });
}

defineScene('interrupted draft @main', 'demo', async (app) => {
  const { t } = app;
  await openCamera(app, 'photo');
  await keepPhoto(app);
  await app.page.reload();
  await app.waitForText(t('evidence.draftTitle.photo'));
  await app.saveScreenshot('evidence-draft');
  await app.tapButton(t('evidence.resume'));
  await app.waitForText(t('evidence.saveTitle'));
  await app.saveScreenshot('evidence-draft-resumed');
});

defineScene('gallery and viewer @main', 'demo', async (app) => {
  const { t } = app;
  await app.openRoom();
  await app.tapButton(t('evidence.seeAll'));
  await app.saveScreenshot('gallery');
  await app.tapButton(createTileName('Leak at the shaft seal'));
  await app.saveScreenshot('viewer');
  await app.tapButton(t('evidence.zoomIn'));
  await app.saveScreenshot('viewer-zoomed');
  await app.tapButton(t('evidence.edit'));
  await app.saveScreenshot('viewer-edit');
  await app.typeText(t('evidence.caption'), 'Leak');
  await app.tapButton(t('common.close'));
  await app.waitForText(t('discardChanges.title'));
  await app.saveScreenshot('viewer-edit-discard');
  await app.tapButton(t('discardChanges.discard'));
  await app.tapButton(t('evidence.previous'));
  await app.saveScreenshot('viewer-video');
  await app.tapButton(t('common.close'));

  await app.tapRole('radio', t('evidence.notLinked'));
  await app.tapButton(createTileName('Key at the reception desk'));
  await app.tapButton(t('common.delete'));
  await app.saveScreenshot('viewer-delete');
  await app.tapButton(t('common.delete'));
  await app.waitForText(t('evidence.noUnlinkedTitle'));
  await app.saveScreenshot('gallery-none-unlinked');
});

defineScene('linking @main', 'demo', async (app) => {
  const { t } = app;
  await app.openRoom();
  await app.tapText('AHU-01');
  await app.scrollToText(t('evidence.link'));
  await app.saveScreenshot('evidence-asset');
  await app.tapButton(t('evidence.link'));
  await app.saveScreenshot('evidence-link');
  await app.tapRole('radio', t('evidence.scope.building'));
  await app.saveScreenshot('evidence-link-building');
});

defineScene('room without evidence', 'demo', async (app) => {
  const { t } = app;
  await app.openDashboard();
  await app.tapText(t('assets.title'));
  await app.tapText('AHU-02');
  await app.scrollToText(t('evidence.assetEmpty'));
  await app.saveScreenshot('evidence-asset-empty');
  await app.tapButton(t('evidence.link'));
  await app.saveScreenshot('evidence-link-empty');
});

defineScene('missing files', 'demo', async (app) => {
  await app.openDashboard();
  await deleteMediaDirectory(app.page);
  await app.tapText(app.t('rooms.title'));
  await app.tapText(/^Plant room/);
  await app.tapButton(app.t('evidence.seeAll'));
  await app.saveScreenshot('gallery-missing-files');
  await app.tapButton(createTileName('Leak at the shaft seal'));
  await app.saveScreenshot('viewer-missing-file');
});

defineScene('evidence with the longest names @main', 'demo=long', async (app) => {
  await openCamera(app, 'photo');
  await keepPhoto(app);
  await app.saveScreenshot('evidence-sheet-long');
});
