import type { DemoAsset, DemoBuilding, DemoProject } from './demoTypes';
import { generateRooms, type RoomPlan } from './generateRooms';
import { PLANT_ROOM } from './plantRoom';

/** Plans rooms of 11 assets, named like `Classroom 2.14`; the first completeCount are checked. */
function planFloor(floor: string, noun: string, roomCount: number, completeCount: number) {
  return Array.from({ length: roomCount }, (_value, index): RoomPlan => {
    const roomNumber = String(index + 1).padStart(2, '0');
    return [floor, `${noun} ${floor}.${roomNumber}`, 11, index < completeCount ? 11 : 0];
  });
}

function createBuilding(
  name: string,
  address: string,
  yearBuilt: number,
  floors: number,
  plans: RoomPlan[],
): DemoBuilding {
  const rooms = generateRooms(yearBuilt, plans);
  return { name, address, yearBuilt, floors, notes: null, rooms, assetsWithoutRoom: [] };
}

const ROOF_ASSETS: DemoAsset[] = [
  { code: 'AHU-02', name: 'Air handler 2', dueInDays: -131 },
  { code: 'CH-01', name: 'Chiller', dueInDays: 34 },
  { code: 'EF-01', name: 'Kitchen extract fan', dueInDays: 170 },
].map((asset) => ({ ...asset, type: 'HVAC', brand: 'Nordluft', maintenanceIntervalMonths: 12 }));

function createMainBuilding(): DemoBuilding {
  const building = createBuilding('Main building', 'Quay 12', 1998, 6, [
    ['-1', 'Switch room', 8, 8, 5],
    ['0', 'Entrance hall', 11, 4, 2],
    ['0', 'Kitchen', 19, 0],
    ['0', 'Library', 21, 21, 4],
    ['0', 'Restaurant', 13, 13, 3],
    ['1', 'Server room', 9, 9, 4],
    ...planFloor('1', 'Classroom', 9, 9),
    ...planFloor('2', 'Classroom', 14, 12),
    ...planFloor('3', 'Office', 5, 0),
  ]);
  return {
    ...building,
    notes: 'Report at the reception desk. The roof needs a permit.',
    rooms: [
      PLANT_ROOM,
      ...building.rooms,
      { name: 'Roof', floor: '4', assets: ROOF_ASSETS, evidence: [] },
    ],
    assetsWithoutRoom: [
      {
        code: 'LFT-01',
        name: 'Passenger lift',
        type: 'Lifts',
        maintenanceIntervalMonths: 6,
        dueInDays: 12,
      },
      {
        code: 'LFT-02',
        name: 'Goods lift',
        type: 'Lifts',
        maintenanceIntervalMonths: 6,
        dueInDays: -40,
      },
      { code: 'GEN-01', name: 'Standby generator', type: 'Electrical' },
      { code: 'LP-01', name: 'Lightning protection', type: 'Electrical' },
      { code: 'EV-01', name: 'Charging point', type: 'Electrical', source: 'manual' },
      { code: 'GT-01', name: 'Sliding gate', type: 'Access', source: 'manual' },
    ],
  };
}

export function createRealisticProjects(): DemoProject[] {
  const harbourBuildings = [
    createMainBuilding(),
    createBuilding('Sports hall', 'Quay 14', 2011, 2, [
      ['0', 'Main hall', 38, 38, 3],
      ['0', 'Equipment store', 5],
      ...planFloor('0', 'Changing room', 4, 4),
      ...planFloor('1', 'Studio', 3, 3),
    ]),
    createBuilding('Workshops', 'Dock Road 3', 1976, 3, [
      ['0', 'Compressor room', 13, 2, 2],
      ...planFloor('0', 'Workshop', 10, 4),
      ...planFloor('1', 'Workshop', 10, 0),
      ...planFloor('2', 'Store', 7, 0),
    ]),
  ];
  const housingBuildings = ['A', 'B', 'C', 'D', 'E', 'F'].map((letter, index) =>
    createBuilding(`Block ${letter}`, `North Lane ${2 + index * 20}`, 1984 + index, 4, [
      ['0', 'Stairwell', 9, index < 2 ? 9 : 0],
      ['0', 'Bicycle store', 4, 0],
    ]),
  );
  const clinicBuilding = createBuilding('Outpatient clinic', 'Park Avenue 40', 2004, 2, [
    ['0', 'Waiting area', 14],
    ...planFloor('1', 'Treatment room', 4, 4),
  ]);

  return [
    {
      name: 'Harbour campus handover',
      client: 'Harbour College',
      reference: '2027-014',
      notes: null,
      daysSinceChange: 0,
      buildings: harbourBuildings,
    },
    {
      name: 'Annual asset check',
      client: 'Northside Housing',
      reference: null,
      notes: null,
      daysSinceChange: 2,
      buildings: housingBuildings,
    },
    {
      name: 'Clinic renovation',
      client: 'Parkview Care',
      reference: 'PC-0932',
      notes: 'Handover of the renovated first floor.',
      daysSinceChange: 29,
      buildings: [clinicBuilding],
    },
  ];
}
