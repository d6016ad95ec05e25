import { createSurveyedRoom } from '../../../test/support/createSurveyedRoom';
import { getAssetByCode, seedRoom } from '../../../test/support/seedData';
import { listRoomSummaries } from '../../database/rooms/roomSummaryQueries';
import { deleteRoom } from './deleteRoom';
import { mergeRooms } from './mergeRooms';

describe('saveRoom', () => {
  it('rejects a name that the floor already has', async () => {
    const { context, buildingId } = await createSurveyedRoom();

    await expect(seedRoom(context, buildingId, 'PLANT ROOM', '-1')).rejects.toMatchObject({
      code: 'duplicateRoom',
    });
  });

  it('accepts the same name on another floor', async () => {
    const { context, buildingId } = await createSurveyedRoom();

    await expect(seedRoom(context, buildingId, 'Plant room', '4')).resolves.toEqual(
      expect.any(String),
    );
  });
});

describe('deleteRoom', () => {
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
});

describe('mergeRooms', () => {
  it('leaves one room with all assets and evidence', async () => {
    const { context, buildingId, roomId } = await createSurveyedRoom();
    const targetRoomId = await seedRoom(context, buildingId, 'Boiler room');

    await mergeRooms(context, { buildingId, sourceRoomId: roomId, targetRoomId });

    expect(
      await context.database.read((reader) => listRoomSummaries(reader, buildingId)),
    ).toMatchObject([{ name: 'Boiler room', open: 2, evidenceCount: 1 }]);
  });
});
