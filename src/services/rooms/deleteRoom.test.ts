import { createRoomsWithAssets } from '../../../test/support/createRoomsWithAssets';
import { createSurveyedRoom } from '../../../test/support/createSurveyedRoom';
import { getAssetByCode, seedDraft } from '../../../test/support/seedData';
import { deleteRoom } from './deleteRoom';

it('keeps the assets, without a room', async () => {
  const { context, buildingId, roomId } = await createSurveyedRoom();

  await deleteRoom(context, { id: roomId, buildingId });

  expect(await getAssetByCode(context, buildingId, 'P-1')).toMatchObject({ roomId: null });
});

it('leaves no media file', async () => {
  const { context, buildingId, roomId } = await createSurveyedRoom();

  await deleteRoom(context, { id: roomId, buildingId });

  expect(context.files.listUris()).toEqual([]);
});

it('deletes the files of a draft with its room', async () => {
  const { context, buildingId, roomId } = await createRoomsWithAssets();
  await seedDraft(context, roomId);

  await deleteRoom(context, { buildingId, id: roomId });

  expect(context.files.listUris()).toEqual([]);
});
