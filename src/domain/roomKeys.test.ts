import { createRoomMatchKey, createRoomSortKey } from './roomKeys';

function sortRooms(rooms) {
  return [...rooms].sort((left, right) =>
    createRoomSortKey(left) < createRoomSortKey(right) ? -1 : 1,
  );
}

it('orders floors from the lowest up, with no floor last', () => {
  const expectedFloors = ['-2', 'B1', 'BG', '1e', 'Level 2', '10', 'Mezzanine', 'Roof', null];
  const rooms = [...expectedFloors].reverse().map((floor) => ({ name: 'Riser', floor }));

  expect(sortRooms(rooms).map((room) => room.floor)).toEqual(expectedFloors);
});

it('orders the rooms of a floor naturally', () => {
  const rooms = ['Room 10', 'Room 2'].map((name) => ({ name, floor: '1' }));

  expect(sortRooms(rooms).map((room) => room.name)).toEqual(['Room 2', 'Room 10']);
});

it('distinguishes equal names on different floors', () => {
  expect(createRoomMatchKey({ name: 'Riser', floor: '1' })).not.toBe(
    createRoomMatchKey({ name: 'Riser', floor: '2' }),
  );
});
