import { getAssetDetails } from '../../src/domain/assetEdits';
import { saveAsset } from '../../src/services/assets/saveAsset';
import { updateEvidence } from '../../src/services/evidence/saveEvidence';
import type { TestContext } from '../support/createTestContext';
import { importCsvText } from '../support/importCsv';
import { seedAssets } from '../support/seedData';
import { getSnapshot, seedSurvey, type SeededSurvey } from './support/seedSurvey';
import { prepareRestore } from './support/writeUseCases';

/** Longer than a database page, so that storing it requires new pages. */
const LONG_TEXT = 'x'.repeat(20_000);

/** SQLite raises a maxPageCount below the current page count to that count. */
function setMaxPageCount({ database }: TestContext, maxPageCount: number) {
  return database.read((reader) => reader.getAll(`PRAGMA max_page_count = ${maxPageCount}`));
}

const GROWING_USE_CASES: Record<string, (survey: SeededSurvey) => unknown> = {
  'editing an asset': ({ context, buildingId, fan }) => {
    const details = { ...getAssetDetails(fan), notes: LONG_TEXT };
    return () => saveAsset(context, { buildingId, assetId: fan.id, details });
  },
  'editing evidence': ({ context, buildingId, photo }) => {
    const details = { category: 'defect' as const, caption: LONG_TEXT, assets: [] };
    return () => updateEvidence(context, { buildingId, id: photo.id, details });
  },
  importing: ({ context, buildingId }) => {
    const text = `code;name;room;notes\nB-1;Boiler;Basement;\nP-1;Pump;;${LONG_TEXT}\n`;
    return () => importCsvText(context, buildingId, text, { mode: 'upsert' });
  },
  restoring: async ({ context, buildingId }) => {
    await seedAssets(context, buildingId, [{ notes: LONG_TEXT }]);
    return prepareRestore(context);
  },
};

describe.each(Object.entries(GROWING_USE_CASES))('%s on SQLITE_FULL', (_name, prepareUseCase) => {
  async function prepareFullDatabase() {
    const survey = await seedSurvey();
    const executeUseCase = await prepareUseCase(survey);
    await setMaxPageCount(survey.context, 1);
    return { ...survey, executeUseCase, initialSnapshot: await getSnapshot(survey.context) };
  }

  it('rejects without a change', async () => {
    const { context, executeUseCase, initialSnapshot } = await prepareFullDatabase();

    await expect(executeUseCase()).rejects.toThrow('database or disk is full');

    expect(await getSnapshot(context)).toEqual(initialSnapshot);
  });

  it('succeeds on the same connection once there is space', async () => {
    const { context, executeUseCase, initialSnapshot } = await prepareFullDatabase();
    await expect(executeUseCase()).rejects.toThrow();
    await setMaxPageCount(context, 10_000);

    await executeUseCase();

    expect(await getSnapshot(context)).not.toEqual(initialSnapshot);
  });
});
