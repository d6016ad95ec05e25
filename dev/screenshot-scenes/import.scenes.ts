import { defineScene, type SceneDriver } from './scene';

const DUTCH_LIST = `Installatielijst Havenkwartier
Stand januari
Objectcode;Omschrijving;Ruimte;Fabrikant;Bouwjaar;Laatste onderhoud;Conditie;Opmerking;Status;NL-SfB
AHU-01;Luchtbehandelingskast 1;Plant room;Nordluft;2015;15-01-2024;4;Volgens bestek;found;57.71
BLR-02;Gas boiler;Ketelhuis;Calora;2012;28-11-2024;;;;51.10
;Pomp zonder code;Ketelhuis;;;;;;;
${Array.from({ length: 9 }, (_, index) => `NV-${index + 1};Naverwarmer;Dak;Nordluft;2019;04-03-2024;2;;;57.72`).join('\n')}
NV-2;Naverwarmer;Dak;;;;;;;
KM-01;Koelmachine;Dak;Frigo;2999;voorjaar 2023;;;;55.10
`;

const UNKNOWN_HEADERS_LIST = `Gebouw;Anlage;Bezeichnung;Laatste onderhoud
Noord;10347915;Aufzug EG;03/04/2024
Zuid;10347965;Aufzug Bahnsteig 1;05/06/2024
`;

const REFUSED_FILES: [name: string, fileName: string, content: string | Buffer][] = [
  ['spreadsheet', 'installaties.xlsx', 'PK'],
  ['too-large', 'register.csv', 'x'.repeat(6_000_000)],
  ['empty', 'empty.csv', ''],
  ['header-only', 'template.csv', 'code;name\n'],
  ['too-many-rows', 'register.csv', `code;name\n${'A;Pump\n'.repeat(5001)}`],
  ['too-many-columns', 'wide.csv', `code;name${';x'.repeat(200)}\nA;Pump\n`],
  ['unclosed-quote', 'assets.csv', 'code;name\nA-1;"Pump\nA-2;Fan\n'],
  ['text-after-quote', 'assets.csv', 'code;name\nA-1;"Pump" large\n'],
  ['wrong-encoding', 'excel.csv', Buffer.from('code;name\nA-1;Café koeling\n', 'latin1')],
];

async function openImport(app: SceneDriver) {
  await app.openDashboard();
  await app.tapText(app.t('buildings.importCsv'));
}

async function pickFile(
  app: SceneDriver,
  buttonName: string,
  name: string,
  content: string | Buffer,
) {
  await app.pickFile(buttonName, name, content);
  await app.waitForText(name);
}

defineScene('import a list @main', 'demo', async (app) => {
  const { t } = app;
  await openImport(app);
  await app.saveScreenshot('import-start');
  await pickFile(app, t('import.start.chooseFile'), 'installaties.csv', DUTCH_LIST);
  await app.saveScreenshot('import-file');
  await app.tapButton(t('import.file.headerRow'));
  await app.saveScreenshot('import-header-row');
  await app.tapText(t('import.rowNumber', { rowNumber: 3 }));

  await app.tapButton(t('import.continue'));
  await app.saveScreenshot('import-columns');
  await app.tapButton(t('import.columns.fieldFor', { header: 'Omschrijving' }));
  await app.saveScreenshot('import-field-list');
  await app.tapText(`${t('fields.name')} *`);
  await app.tapButton(t('common.close'));
  await app.saveScreenshot('import-stop');
  await app.tapButton(t('import.stop.cancel'));

  await app.tapButton(t('import.continue'));
  await app.waitForText(t('import.modes.upsert'));
  await app.saveScreenshot('import-review-add');
  await app.tapText(t('import.modes.upsert'));
  await app.tapRole('checkbox', new RegExp(`^AHU-01 · ${t('fields.condition')}`));
  await app.saveScreenshot('import-review-conflicts');
  await app.tapText(t('import.review.tiles.updates'));
  await app.saveScreenshot('import-review-updates');
  await app.tapText(t('import.review.tiles.unchanged'));
  await app.saveScreenshot('import-review-empty-section');

  const importLabel = t('import.review.importAssets', { count: 12 });
  await app.setFault('slowWrite');
  await app.tapButton(importLabel);
  await app.saveScreenshot('import-writing');
  await app.setFault('write');
  await app.waitForText(t('errors.saveFailed'));
  await app.saveScreenshot('import-failure');
  await app.setFault(null);
  await app.tapButton(importLabel);
  await app.waitForText(t('import.summary.title'));
  await app.saveScreenshot('import-summary');
});

defineScene('import questions', 'demo', async (app) => {
  const { t } = app;
  await openImport(app);
  await pickFile(app, t('import.start.chooseFile'), 'aufzuege.csv', UNKNOWN_HEADERS_LIST);
  await app.tapButton(t('import.continue'));
  await app.saveScreenshot('import-questions');
  await app.tapButton(t('import.continue'));
  await app.saveScreenshot('import-question-code');
  await app.tapRole('radio', /^Anlage/);
  await app.tapRole('radio', /^Bezeichnung/);
  await app.saveScreenshot('import-question-building');
  await app.tapRole('radio', /^Noord/);
  await app.saveScreenshot('import-question-date-order');
  await app.tapText(t('import.questions.dateOrders.dmy'));
  await app.saveScreenshot('import-questions-answered');
});

defineScene('import refusals', 'demo', async (app) => {
  await openImport(app);
  let buttonName: string = app.t('import.start.chooseFile');
  for (const [name, fileName, content] of REFUSED_FILES) {
    await pickFile(app, buttonName, fileName, content);
    await app.saveScreenshot(`import-refused-${name}`);
    buttonName = app.t('import.file.chooseAnother');
  }
});
