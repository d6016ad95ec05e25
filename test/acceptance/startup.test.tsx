import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { listProjectSummaries } from '../../src/database/projects/projectRepository';
import { createTestBuilding, createTestContext } from '../support/createTestContext';
import { renderApp, renderAsset } from '../support/renderApp';
import { PROJECT_NAME } from '../support/seedData';
import { pressButton } from '../support/userActions';

it('opens the untouched data when a retry succeeds after a failed start', async () => {
  const { context } = await createTestBuilding();
  jest.spyOn(context.sqlite, 'openConnection').mockRejectedValueOnce(new Error('Injected failure'));
  render(<App adapters={context} />);
  await screen.findByText('Could not open your data');

  await pressButton('Try again');

  expect(await screen.findByText(PROJECT_NAME)).toBeOnTheScreen();
});

it('asks for an update and keeps the data of a newer database', async () => {
  const { context } = await createTestBuilding();
  await context.database.write((transaction) => transaction.execute('PRAGMA user_version = 999'));

  render(<App adapters={context} />);

  expect(await screen.findByText('Update Walkdown')).toBeOnTheScreen();
  expect(await context.database.read(listProjectSummaries)).toHaveLength(1);
});

it("follows the phone's first supported language", async () => {
  const context = await createTestContext();
  context.getLanguageCodes.mockReturnValue(['fy', 'nl', 'en']);

  await renderApp(context);

  expect(await screen.findByText('Nog geen projecten')).toBeOnTheScreen();
});

it('shows an error screen when a component throws', async () => {
  const { context } = await createTestBuilding({ assets: [{ code: 'P-1' }] });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function ThrowingDatePicker() {
    throw new Error('Injected failure');
  }
  await renderAsset({ ...context, DatePicker: ThrowingDatePicker }, 'P-1');

  await pressButton('Last maintenance');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
