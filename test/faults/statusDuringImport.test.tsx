import { screen } from '@testing-library/react-native';

import * as openDatabaseModule from '../../src/database/openDatabase';
import { importCsvText } from '../support/importCsv';
import { failOperation } from '../support/interceptOperations';
import { renderRoom } from '../support/renderApp';
import { getAssetByCode } from '../support/seedData';
import { pressButton } from '../support/userActions';
import { COMMIT, createScreenSurvey } from './support/screenFaults';

const openDatabase = jest.spyOn(openDatabaseModule, 'openDatabase');

/** The wizard cannot be left while it writes, so the import starts on the app's own database. */
async function pressFoundDuringImport() {
  const { adapters, context, buildingId, suspendOperation } = await createScreenSurvey();
  await renderRoom(adapters, 'Plant room');
  const { database } = await openDatabase.mock.results.at(-1).value;
  const { waitUntilSuspended, resume } = suspendOperation(COMMIT);
  const csvText = 'code;name\nP-1;Renamed\n';
  void Promise.allSettled([
    importCsvText({ ...adapters, database }, buildingId, csvText, { mode: 'upsert' }),
  ]);
  await waitUntilSuspended();
  await pressButton('Found: P-1');
  return { resume, getPump: () => getAssetByCode(context, buildingId, 'P-1') };
}

it('saves both the import and the status', async () => {
  const { resume, getPump } = await pressFoundDuringImport();

  await resume();

  await screen.findByText('P-1 marked found');
  expect(await getPump()).toMatchObject({ name: 'Renamed', status: 'found' });
});

it('saves the status when the import rolls back', async () => {
  const { resume, getPump } = await pressFoundDuringImport();

  await resume(failOperation);

  await screen.findByText('P-1 marked found');
  expect(await getPump()).toMatchObject({ name: 'Booster pump', status: 'found' });
});
