import { LIMITS } from '../../src/constants/limits';
import { ASSET_STATUSES } from '../../src/domain/entities';
import type { DemoAsset, DemoProject, DemoRoom } from './demoTypes';

const FILLER = ' luchtbehandelingsinstallatie noordvleugel met warmteterugwinning en regeltechniek';
const FREE_TEXT_LENGTH = 120;
const NOTES_LENGTH = 600;

/** Returns exactly length characters that start with prefix and do not end in a space. */
function padText(prefix: string, length: number): string {
  return prefix.padEnd(length, FILLER).replace(/ $/, 's');
}

function createAsset(assetNumber: number): DemoAsset {
  const status = ASSET_STATUSES[assetNumber % ASSET_STATUSES.length];
  return {
    code: `AHU-${assetNumber}-`.padEnd(LIMITS.assetCodeLength, 'NORTHWING0123456789'),
    name: padText(`Air handler ${assetNumber}`, LIMITS.assetNameLength),
    type: padText('Type', FREE_TEXT_LENGTH),
    brand: padText('Brand', FREE_TEXT_LENGTH),
    model: padText('Model', FREE_TEXT_LENGTH),
    serialNumber: '0123456789'.repeat(6),
    notes: padText('Notes', NOTES_LENGTH),
    condition: 5,
    maintenanceIntervalMonths: LIMITS.maxIntervalMonths,
    dueInDays: (assetNumber - 4) * 80,
    status,
    extra: [[padText('Header', FREE_TEXT_LENGTH), padText('Value', FREE_TEXT_LENGTH)]],
  };
}

function createRoom(roomNumber: number, assetNumbers: number[]): DemoRoom {
  const assets = assetNumbers.map(createAsset);
  return {
    name: padText(`Plant room ${roomNumber}`, LIMITS.roomNameLength),
    floor: padText('Mezzanine', LIMITS.roomNameLength),
    assets,
    evidence: [
      {
        template: 'airHandler',
        category: 'overview',
        caption: padText('Caption', NOTES_LENGTH),
        assetCodes: assets.map((asset) => asset.code),
      },
    ],
  };
}

/** One project in which every name has the maximum valid length. */
export function createLongNameProjects(): DemoProject[] {
  const building = {
    name: padText('Main building', LIMITS.buildingNameLength),
    address: padText('Address', FREE_TEXT_LENGTH),
    yearBuilt: 1998,
    floors: LIMITS.maxFloorCount,
    notes: padText('Notes', NOTES_LENGTH),
    rooms: [createRoom(1, [1, 2, 3, 4]), createRoom(2, [5, 6, 7])],
    assetsWithoutRoom: [createAsset(8)],
  };
  return [
    {
      name: padText('Harbour campus handover', LIMITS.projectNameLength),
      client: padText('Client', FREE_TEXT_LENGTH),
      reference: padText('Reference', FREE_TEXT_LENGTH),
      notes: padText('Notes', NOTES_LENGTH),
      daysSinceChange: 0,
      buildings: [building],
    },
  ];
}
