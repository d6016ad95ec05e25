import { createSurveyedRoom } from '../../../test/support/createSurveyedRoom';
import { seedRoom } from '../../../test/support/seedData';
import { listRoomSummaries } from '../../database/rooms/roomSummaryQueries';
import { mergeRooms } from './mergeRooms';

it('leaves one room with all assets and evidence', async () => {
  const { context, buildingId, roomId } = await createSurveyedRoom();
  const targetRoomId = await seedRoom(context, buildingId, 'Boiler room');

  await mergeRooms(context, { buildingId, sourceRoomId: roomId, targetRoomId });

  expect(
    await context.database.read((reader) => listRoomSummaries(reader, buildingId)),
  ).toMatchObject([{ name: 'Boiler room', open: 2, evidenceCount: 1 }]);
});
