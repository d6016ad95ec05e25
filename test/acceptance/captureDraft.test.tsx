import { screen, waitFor } from '@testing-library/react-native';

import { takeAndKeepPhoto } from '../support/cameraActions';
import { createRoomsWithAssets } from '../support/createRoomsWithAssets';
import { renderApp, renderAsset } from '../support/renderApp';
import { seedDraft } from '../support/seedData';
import { pressButton, pressInDialog } from '../support/userActions';

it('saves a capture that was kept before a crash, linked to its asset', async () => {
  const { context, listEvidence } = await createRoomsWithAssets();
  await renderAsset(context, 'P-1');
  await pressButton('Photo');
  await takeAndKeepPhoto();
  screen.unmount();
  context.setNow(new Date(2025, 5, 2));
  await renderApp(context);

  await pressButton('Resume');
  await pressButton('Save');

  await screen.findByText('Photo saved');
  expect(await listEvidence()).toMatchObject([{ assets: [{ code: 'P-1' }] }]);
  expect(context.files.listUris()).toHaveLength(2);
});

it('leaves no file when the user discards the draft', async () => {
  const { context, roomId } = await createRoomsWithAssets();
  await seedDraft(context, roomId, { kind: 'video' });
  await renderApp(context);

  await pressButton('Discard');
  await pressInDialog('Discard');

  await waitFor(() => expect(screen.queryByText('Unsaved video')).not.toBeOnTheScreen());
  expect(context.files.listUris()).toEqual([]);
});
