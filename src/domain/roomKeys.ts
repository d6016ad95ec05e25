import type { RoomDetails } from './entities';
import { createMatchKey, createSortKey, KEY_SEPARATOR } from './textKeys';

const LEVEL_OFFSET = 5000;
const UNNUMBERED_LEVEL = 3000;
const ROOF_LEVEL = 3001;
const NO_FLOOR_LEVEL = 3002;

const LEVELS_BY_FLOOR_NAME = new Map([
  ['basement', -1],
  ['kelder', -1],
  ['souterrain', -1],
  ['ground', 0],
  ['ground floor', 0],
  ['g', 0],
  ['gf', 0],
  ['begane grond', 0],
  ['bg', 0],
  ['roof', ROOF_LEVEL],
  ['dak', ROOF_LEVEL],
]);

/** Reads `2`, `2e`, `Level 2`, `-1` and `B1` (basement) as a number. */
function getFloorLevel(floor: string | null): number {
  if (floor === null) {
    return NO_FLOOR_LEVEL;
  }
  const floorKey = createMatchKey(floor);
  const [, negativePrefix, digits] = /(^[bk]|(?:^|\s)[-−])?(\d{1,3})/.exec(floorKey) ?? [];
  if (digits === undefined) {
    return LEVELS_BY_FLOOR_NAME.get(floorKey) ?? UNNUMBERED_LEVEL;
  }
  return negativePrefix === undefined ? Number(digits) : -Number(digits);
}

/** Identifies a room within its building. */
export function createRoomMatchKey({ floor, name }: RoomDetails): string {
  return createMatchKey(floor ?? '') + KEY_SEPARATOR + createMatchKey(name);
}

/** Orders rooms from the lowest floor up, then naturally by name. Rooms without a floor are last. */
export function createRoomSortKey({ floor, name }: RoomDetails): string {
  const levelKey = String(LEVEL_OFFSET + getFloorLevel(floor));
  return [levelKey, createSortKey(floor ?? ''), createSortKey(name)].join(KEY_SEPARATOR);
}
