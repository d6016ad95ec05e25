import { listAssets } from '../../../src/database/assets/assetRepository';
import { getAssetPage } from '../../../src/database/assets/assetListQueries';
import { getBuildingSummary } from '../../../src/database/buildings/buildingRepository';
import type { Reader } from '../../../src/database/database';
import { getEvidenceWithLinks } from '../../../src/database/evidence/evidenceQueries';
import { listRoomSummaries } from '../../../src/database/rooms/roomSummaryQueries';
import type { AssetStatus } from '../../../src/domain/entities';
import type { TestContext } from '../../support/createTestContext';
import { seedBuilding } from '../../support/seedData';

export const STATUSES = ['open', 'found', 'not_found', 'not_applicable'] as const;

interface RoomModel {
  id: string;
  name: string;
}

export interface AssetModel {
  id: string;
  code: string;
  room: RoomModel | null;
  status: AssetStatus;
  statusConfirmedAt: string | null;
}

interface EvidenceModel {
  id: string;
  room: RoomModel;
  assets: AssetModel[];
}

/** What a building should hold, kept without SQL and without the app's own rules. */
export interface BuildingModel {
  id: string;
  projectId: string;
  rooms: RoomModel[];
  assets: AssetModel[];
  evidence: EvidenceModel[];
}

/** Creates an empty building in the app, and returns its model. */
export async function createBuildingModel(
  context: TestContext,
  projectId: string,
): Promise<BuildingModel> {
  const id = await seedBuilding(context, projectId);
  return { id, projectId, rooms: [], assets: [], evidence: [] };
}

export function findAssetModel(building: BuildingModel, code: string) {
  return building.assets.find((asset) => asset.code.toLowerCase() === code.toLowerCase());
}

function mapById<Item extends { id: string }>(items: Item[], mapItem = (item: Item) => item) {
  return Object.fromEntries(items.map((item) => [item.id, mapItem(item)]));
}

function countStatuses(assets: AssetModel[]) {
  return Object.fromEntries(
    STATUSES.map((status) => [status, assets.filter((asset) => asset.status === status).length]),
  );
}

/** Compares the counts that the dashboard, the rooms list and the assets list show. */
export async function expectCounts(reader: Reader, { id, rooms, assets, evidence }: BuildingModel) {
  const assetPage = await getAssetPage(reader, { buildingId: id }, { offset: 0, limit: 100 });

  expect(await getBuildingSummary(reader, id)).toMatchObject({
    ...countStatuses(assets),
    roomCount: rooms.length,
    evidenceCount: evidence.length,
  });
  expect(mapById(await listRoomSummaries(reader, id))).toMatchObject(
    mapById(rooms, (room) => ({
      ...countStatuses(assets.filter((asset) => asset.room === room)),
      evidenceCount: evidence.filter((item) => item.room === room).length,
    })),
  );
  expect(mapById(assetPage.items, (asset) => asset.evidenceCount)).toEqual(
    mapById(assets, (asset) => evidence.filter((item) => item.assets.includes(asset)).length),
  );
}

export async function expectLinks(reader: Reader, { evidence }: BuildingModel) {
  const listSortedIds = (assets: { id: string }[]) => assets.map((asset) => asset.id).sort();
  for (const item of evidence) {
    const storedItem = await getEvidenceWithLinks(reader, item.id);
    expect(listSortedIds(storedItem.assets)).toEqual(listSortedIds(item.assets));
  }
}

export async function expectUniqueCodes(reader: Reader, building: BuildingModel) {
  const codes = (await listAssets(reader, building.id)).map((asset) => asset.code);

  expect(new Set(codes.map((code) => code.toLowerCase())).size).toBe(codes.length);
  expect(codes.sort()).toEqual(building.assets.map((asset) => asset.code).sort());
}

export async function expectStatuses(reader: Reader, building: BuildingModel) {
  const getConfirmation = ({ status, statusConfirmedAt }) => ({ status, statusConfirmedAt });

  expect(mapById(await listAssets(reader, building.id), getConfirmation)).toEqual(
    mapById(building.assets, getConfirmation),
  );
}
