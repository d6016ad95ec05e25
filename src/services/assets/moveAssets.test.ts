import { createTestBuilding } from '../../../test/support/createTestContext';
import { getAssetByCode, seedRoom } from '../../../test/support/seedData';
import { moveAssets, undoAssetMove } from './moveAssets';

async function moveAssetToNewRoom() {
  const { context, buildingId, assets } = await createTestBuilding({ assets: [{ code: 'P-1' }] });
  const roomId = await seedRoom(context, buildingId, 'Roof');
  const move = await moveAssets(context, { buildingId, assetIds: [assets[0].id], roomId });
  return { context, roomId, move, getAsset: () => getAssetByCode(context, buildingId, 'P-1') };
}

it('sets the room as a manual change', async () => {
  const { roomId, getAsset } = await moveAssetToNewRoom();

  expect(await getAsset()).toMatchObject({ roomId, manualFields: ['roomId'] });
});

it('restores the room and its manual marker on undo', async () => {
  const { context, move, getAsset } = await moveAssetToNewRoom();

  await undoAssetMove(context, move);

  expect(await getAsset()).toMatchObject({ roomId: null, manualFields: [] });
});
