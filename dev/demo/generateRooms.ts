import type { AssetStatus, Condition } from '../../src/domain/entities';
import type { DemoAsset, DemoEvidence, DemoRoom } from './demoTypes';
import type { TemplateName } from './drawPhoto';

type Product = [
  codePrefix: string,
  name: string,
  type: string,
  brand: string,
  intervalMonths: number,
];

const PRODUCTS: Product[] = [
  ['DB', 'Distribution board', 'Electrical', 'Voltara', 36],
  ['FE', 'Fire extinguisher', 'Fire safety', 'Flamstop', 12],
  ['FCU', 'Fan coil unit', 'HVAC', 'Nordluft', 12],
  ['EL', 'Emergency light', 'Electrical', 'Lumeno', 12],
  ['SD', 'Smoke detector', 'Fire safety', 'Sentra', 12],
  ['VAV', 'VAV box', 'HVAC', 'Nordluft', 24],
  ['RAD', 'Radiator', 'Heating', 'Calora', 24],
  ['FD', 'Fire damper', 'Fire safety', 'Sentra', 12],
  ['TMV', 'Thermostatic mixing valve', 'Plumbing', 'Aquaro', 12],
  ['DC', 'Automatic door closer', 'Access', 'Portas', 12],
];

const NOTES = [
  'Cover is cracked',
  'Hard to reach above the ceiling',
  'Label is missing',
  'Corrosion on the bracket',
];

const CONDITION_WEIGHTS: Condition[] = [1, 1, 2, 2, 2, 2, 2, 3, 3, 3, 4, 5];

const TEMPLATE_BY_CODE_PREFIX: Record<string, TemplateName> = {
  DB: 'switchboard',
  FE: 'extinguisher',
};

/** checkedCount defaults to assetCount, and photoCount to 0. */
export type RoomPlan = [
  floor: string,
  name: string,
  assetCount: number,
  checkedCount?: number,
  photoCount?: number,
];

/** Returns a Park-Miller generator of integers from 0 to limit - 1. */
function createRandom(seed: number) {
  let state = seed;
  return (limit: number) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function getConfirmedStatus(percentile: number): AssetStatus {
  if (percentile < 5) {
    return 'not_found';
  }
  return percentile < 8 ? 'not_applicable' : 'found';
}

function createPhoto({ code, name }: DemoAsset, index: number): DemoEvidence {
  const template = TEMPLATE_BY_CODE_PREFIX[code.split('-')[0] ?? ''];
  if (template !== undefined) {
    return { template, category: 'overview', caption: `${name} by the door`, assetCodes: [code] };
  }
  return index === 3
    ? { template: 'door', category: 'location', assetCodes: [] }
    : { template: 'nameplate', category: 'nameplate', assetCodes: [code] };
}

/** The same seed and plans always give the same rooms. Codes are unique across the plans. */
export function generateRooms(seed: number, plans: RoomPlan[]): DemoRoom[] {
  const getRandomInteger = createRandom(seed);
  const countByCodePrefix = new Map<string, number>();

  function generateAsset(product: Product, isChecked: boolean): DemoAsset {
    const [codePrefix, name, type, brand, intervalMonths] = product;
    const sequenceNumber = (countByCodePrefix.get(codePrefix) ?? 0) + 1;
    countByCodePrefix.set(codePrefix, sequenceNumber);
    const status = isChecked ? getConfirmedStatus(getRandomInteger(100)) : 'open';
    const condition = getCyclicItem(CONDITION_WEIGHTS, getRandomInteger(100));
    const isFound = status === 'found';
    const isOverdue = getRandomInteger(100) < 6;
    const dueInDays = isOverdue
      ? -1 - getRandomInteger(240)
      : getRandomInteger(intervalMonths * 29);
    return {
      code: `${codePrefix}-${String(sequenceNumber).padStart(2, '0')}`,
      name,
      type,
      brand,
      model: `${codePrefix} ${100 + 50 * getRandomInteger(6)}`,
      serialNumber: String(100_000 + getRandomInteger(900_000)),
      installYear: 2012 + getRandomInteger(10),
      maintenanceIntervalMonths: getRandomInteger(100) < 6 ? null : intervalMonths,
      dueInDays: getRandomInteger(100) < 9 ? undefined : dueInDays,
      status,
      condition: isFound ? condition : null,
      notes: isFound && condition >= 4 ? getCyclicItem(NOTES, sequenceNumber) : null,
      extra: [['Cost centre', String(4410 + 10 * getRandomInteger(3))]],
    };
  }

  return plans.map(([floor, name, assetCount, checkedCount = assetCount, photoCount = 0]) => {
    const assets = Array.from({ length: assetCount }, (_value, index) =>
      generateAsset(getCyclicItem(PRODUCTS, index), index < checkedCount),
    );
    return { name, floor, assets, evidence: assets.slice(0, photoCount).map(createPhoto) };
  });
}
