import { createTestBuilding } from '../../../test/support/createTestContext';
import { seedAssets, seedEvidence, seedRoom } from '../../../test/support/seedData';
import { getRoom } from './roomRepository';
import {
  countEvidenceLinkedElsewhere,
  findNextRoom,
  findRoomToContinue,
  getRoomCompletion,
} from './roomSummaryQueries';

/** Creates `Room 1`, `Room 2`, … with one asset per listed status. */
async function createRooms(statusesPerRoom) {
  const { context, buildingId } = await createTestBuilding();
  const roomIds = [];
  const overridesList = [];
  for (const [index, statuses] of statusesPerRoom.entries()) {
    const roomId = await seedRoom(context, buildingId, `Room ${index + 1}`);
    roomIds.push(roomId);
    overridesList.push(...statuses.map((status) => ({ roomId, status })));
  }
  const assets = await seedAssets(context, buildingId, overridesList);
  return { context, read: context.database.read, buildingId, roomIds, assets };
}

it.each([
  ['the first room before any confirmation', [['open'], ['open']], 'Room 1'],
  ['the room of the latest confirmation', [['open'], ['found', 'open']], 'Room 2'],
  ['the room after a completed one', [['open'], ['found'], ['open']], 'Room 3'],
  ['the first room after the last one', [['open'], ['open'], ['found']], 'Room 1'],
  ['no room when all are complete', [['found']], undefined],
])('continues in %s', async (_name, statusesPerRoom, expectedName) => {
  const { read, buildingId } = await createRooms(statusesPerRoom);

  expect((await read((reader) => findRoomToContinue(reader, buildingId)))?.name).toBe(expectedName);
});

it('skips a complete room as the next room', async () => {
  const { read, roomIds } = await createRooms([['open'], ['found'], ['open']]);

  const nextRoom = await read(async (reader) =>
    findNextRoom(reader, await getRoom(reader, roomIds[0])),
  );

  expect(nextRoom.name).toBe('Room 3');
});

it('leaves rooms without assets out of the completion', async () => {
  const { read, buildingId } = await createRooms([['open'], ['found'], []]);

  expect(await read((reader) => getRoomCompletion(reader, buildingId))).toEqual({
    roomCount: 2,
    completeCount: 1,
  });
});

it('counts evidence that is linked to an asset in another room', async () => {
  const { context, read, roomIds, assets } = await createRooms([['open'], ['open']]);
  await seedEvidence(context, roomIds[0], { assetIds: [assets[0].id] });
  await seedEvidence(context, roomIds[0], { assetIds: [assets[0].id, assets[1].id] });

  expect(await read((reader) => countEvidenceLinkedElsewhere(reader, roomIds[0]))).toBe(1);
});
