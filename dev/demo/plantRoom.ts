import type { DemoAsset, DemoRoom } from './demoTypes';

const HVAC = { type: 'HVAC', brand: 'Nordluft', installYear: 2014, maintenanceIntervalMonths: 12 };
const BOILER = { ...HVAC, name: 'Gas boiler', type: 'Heating', brand: 'Calora', model: 'HR 160' };
const PUMP = { ...HVAC, type: 'Plumbing', brand: 'Aquaro', model: 'CP 40-120', installYear: 2009 };

const ASSETS: DemoAsset[] = [
  {
    ...HVAC,
    code: 'AHU-01',
    name: 'Air handler 1',
    model: 'NL 4500',
    serialNumber: '14-088213',
    status: 'found',
    condition: 2,
    notes: 'Belt shows wear, replace at next visit',
    dueInDays: 52,
    extra: [
      ['Cost centre', '4410'],
      ['Air flow (m³/h)', '4500'],
    ],
  },
  {
    ...BOILER,
    code: 'BLR-01',
    serialNumber: 'C-20417',
    status: 'found',
    condition: 3,
    dueInDays: 140,
  },
  { ...BOILER, code: 'BLR-02', serialNumber: 'C-20418', dueInDays: -290 },
  { ...BOILER, code: 'EXP-01', name: 'Expansion vessel', model: 'EV 200', dueInDays: -6 },
  {
    ...PUMP,
    code: 'P-001',
    name: 'Circulation pump',
    status: 'found',
    condition: 2,
    dueInDays: 200,
  },
  {
    ...PUMP,
    code: 'P-002',
    name: 'Circulation pump',
    status: 'found',
    condition: 4,
    notes: 'Shaft seal leaks; corrosion on the flange',
    dueInDays: 21,
  },
  {
    ...PUMP,
    code: 'P-004',
    name: 'Circulation pump',
    status: 'not_found',
    notes: 'Pipework capped, pump removed',
    dueInDays: 75,
  },
  { ...PUMP, code: 'P-010', name: 'Booster pump', model: 'BP 25', dueInDays: -13 },
  { ...PUMP, code: 'SP-01', name: 'Sump pump', model: 'SP 8', status: 'found', source: 'manual' },
  {
    ...BOILER,
    code: 'HX-01',
    name: 'Heat exchanger',
    model: 'PX 90',
    status: 'found',
    condition: 1,
    dueInDays: 310,
  },
  {
    code: 'CP-01',
    name: 'Control panel',
    type: 'Electrical',
    brand: 'Voltara',
    status: 'found',
    condition: 2,
  },
  { code: 'OT-01', name: 'Oil tank gauge', type: 'Heating', status: 'not_applicable' },
  { ...PUMP, code: 'WS-01', name: 'Water softener', model: 'Duo 60', dueInDays: 88 },
  { ...BOILER, code: 'WH-01', name: 'Water heater', model: 'WH 300' },
];

/** The room in which the survey is under way: 9 of its 14 assets are checked. */
export const PLANT_ROOM: DemoRoom = {
  name: 'Plant room B1',
  floor: '-1',
  assets: ASSETS,
  evidence: [
    { template: 'nameplate', category: 'nameplate', assetCodes: ['AHU-01'] },
    {
      template: 'airHandler',
      category: 'overview',
      caption: 'Supply side, behind the door',
      assetCodes: ['AHU-01'],
    },
    {
      template: 'pump',
      kind: 'video',
      category: 'other',
      caption: 'Vibration at full speed',
      assetCodes: ['P-001', 'AHU-01'],
    },
    {
      template: 'leak',
      category: 'defect',
      caption: 'Leak at the shaft seal',
      assetCodes: ['P-002'],
    },
    { template: 'boiler', category: 'overview', assetCodes: ['BLR-01', 'BLR-02'] },
    { template: 'switchboard', category: 'location', assetCodes: ['CP-01'] },
    {
      template: 'door',
      category: 'location',
      caption: 'Key at the reception desk',
      assetCodes: [],
    },
  ],
};
