import { hasErrorCode } from '../../src/domain/errors';
import { setAssetStatus } from '../../src/services/assets/setAssetStatus';
import { importCsvText } from '../support/importCsv';
import { interceptOperations } from '../support/interceptOperations';
import { getAssetByCode } from '../support/seedData';
import { runWithoutFault, startSession } from './support/faultTrials';
import { seedSurvey } from './support/seedSurvey';

function renamePump(context, buildingId: string) {
  return importCsvText(context, buildingId, 'code;name\nP-1;Renamed\n', { mode: 'upsert' });
}

/** Requests a status change of P-1 when the import reaches its operation at statusIndex. */
async function runOverlappingWrites(statusIndex: number) {
  const { buildingId, boosterPump, ...survey } = await seedSurvey();
  const { adapters, setInterceptor } = interceptOperations(survey.context);
  const { context } = await startSession(adapters);
  let statusChange;
  let operationIndex = 0;
  setInterceptor((operation) => {
    if (operationIndex++ === statusIndex) {
      const assetIds = [boosterPump.id];
      statusChange = setAssetStatus(context, { buildingId, assetIds, status: 'found' });
    }
    return operation.execute();
  });

  const importError = await renamePump(context, buildingId).then(
    () => null,
    (error) => error,
  );
  await statusChange;
  return { importError, pump: await getAssetByCode(context, buildingId, 'P-1') };
}

describe('a status change at each operation of an import', () => {
  const trials = [];

  beforeAll(async () => {
    const { operationCount } = await runWithoutFault(({ context, buildingId }) => {
      return () => renamePump(context, buildingId);
    });
    for (let statusIndex = 0; statusIndex < operationCount; statusIndex++) {
      trials.push(await runOverlappingWrites(statusIndex));
    }
  });

  it('is never lost', () => {
    expect(new Set(trials.map(({ pump }) => pump.status))).toEqual(new Set(['found']));
  });

  it('lets the import complete, or reject unwritten because its plan is stale', () => {
    const outcomes = trials.map(({ importError, pump }) => {
      const isStale = hasErrorCode(importError, 'staleImportPlan');
      return `${isStale ? 'stale' : (importError ?? 'imported')}: ${pump.name}`;
    });

    expect(new Set(outcomes)).toEqual(new Set(['imported: Renamed', 'stale: Booster pump']));
  });
});
