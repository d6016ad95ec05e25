import { screen } from '@testing-library/react-native';

import { createRoomsWithAssets } from '../support/createRoomsWithAssets';
import { renderAsset } from '../support/renderApp';
import { seedEvidence } from '../support/seedData';
import {
  pressButton,
  pressInDialog,
  pressMenuItem,
  pressRole,
  pressText,
} from '../support/userActions';

it("check 12: a deleted asset's photos remain in the room, unlinked", async () => {
  const { context, roomId, pump, listEvidence } = await createRoomsWithAssets();
  await seedEvidence(context, roomId, { assetIds: [pump.id] });
  await seedEvidence(context, roomId, { assetIds: [pump.id] });
  await renderAsset(context, 'P-1');

  await pressMenuItem('Delete asset');
  await pressInDialog('Delete');
  await screen.findByText('P-1 deleted');
  await pressButton('Back');
  await pressText('Rooms');
  await pressText('Plant room');

  expect(await screen.findByText('Evidence · 2')).toBeOnTheScreen();
  expect(await listEvidence()).toMatchObject([{ assets: [] }, { assets: [] }]);
  expect(context.files.listUris()).toHaveLength(4);
});

it.each([
  ['This room', 'Gauge'],
  ['Whole building', 'Duct'],
])('links evidence from "%s"', async (scope, caption) => {
  const { context, roomId, roofId } = await createRoomsWithAssets();
  await seedEvidence(context, roomId, { caption: 'Gauge' });
  await seedEvidence(context, roofId, { caption: 'Duct' });
  await renderAsset(context, 'P-1');

  await pressButton('Link');
  await pressRole('radio', scope);
  await pressRole('checkbox', `Photo · Overview · ${caption}`);
  await pressButton('Save');

  await screen.findByText('Evidence · 1');
  expect(screen.getByRole('button', { name: `Photo · Overview · ${caption}` })).toBeOnTheScreen();
});

it('unlinks evidence without deleting it', async () => {
  const { context, roomId, pump, sumpPump, listEvidence } = await createRoomsWithAssets();
  await seedEvidence(context, roomId, { assetIds: [pump.id, sumpPump.id] });
  await renderAsset(context, 'P-1');

  await pressText('Unlink');

  await screen.findByText('Evidence · 0');
  expect(await listEvidence()).toMatchObject([{ assets: [{ code: 'P-2' }] }]);
});

it('restores the link on Undo', async () => {
  const { context, roomId, pump } = await createRoomsWithAssets();
  await seedEvidence(context, roomId, { assetIds: [pump.id] });
  await renderAsset(context, 'P-1');
  await pressText('Unlink');
  await screen.findByText('Evidence · 0');

  await pressText('Undo');

  expect(await screen.findByText('Evidence · 1')).toBeOnTheScreen();
});
