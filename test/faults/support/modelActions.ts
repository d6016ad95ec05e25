import fc from 'fast-check';

import { findRoom } from '../../../src/database/rooms/roomRepository';
import { EMPTY_ASSET_DETAILS } from '../../../src/domain/assetEdits';
import { deleteAsset } from '../../../src/services/assets/deleteAsset';
import { moveAssets, undoAssetMove } from '../../../src/services/assets/moveAssets';
import { saveAsset } from '../../../src/services/assets/saveAsset';
import { setAssetStatus, undoStatusChange } from '../../../src/services/assets/setAssetStatus';
import { deleteBuilding } from '../../../src/services/buildings/deleteBuilding';
import { changeAssetLinks } from '../../../src/services/evidence/changeAssetLinks';
import { createDraft } from '../../../src/services/evidence/createDraft';
import { deleteEvidence } from '../../../src/services/evidence/deleteEvidence';
import { saveDraftAsEvidence, updateEvidence } from '../../../src/services/evidence/saveEvidence';
import { deleteProject } from '../../../src/services/projects/deleteProject';
import { deleteRoom } from '../../../src/services/rooms/deleteRoom';
import { mergeRooms } from '../../../src/services/rooms/mergeRooms';
import type { TestContext } from '../../support/createTestContext';
import { importCsvText } from '../../support/importCsv';
import { getAssetByCode, seedCapture, seedRoom } from '../../support/seedData';
import {
  type AssetModel,
  type BuildingModel,
  createBuildingModel,
  findAssetModel,
  STATUSES,
} from './buildingModel';
import { prepareRestore } from './writeUseCases';

// Few values, of which some differ only in case, so that duplicates are frequent.
const CODE = fc.constantFrom('P-1', 'p-1', 'P-2', 'P-3', 'É1', 'é1', 'F-1', 'F-2');
const ROOM_NAME = fc.constantFrom('Roof', 'Hall', 'Basement', 'Attic');

/** The values of one action. An index selects a record modulo the record count. */
export const ACTION_INPUT = fc.record({
  index: fc.nat(11),
  roomIndex: fc.nat(11),
  assetMask: fc.nat(255),
  code: CODE,
  roomName: ROOM_NAME,
  status: fc.constantFrom(...STATUSES),
  isUndone: fc.boolean(),
  rows: fc.array(fc.record({ code: CODE, roomName: ROOM_NAME }), { minLength: 1, maxLength: 5 }),
});

type ActionInput = typeof ACTION_INPUT extends fc.Arbitrary<infer Input> ? Input : never;

/** Applies a use case to the app and to the model, or to neither when it lacks a record. */
type Action = (context: TestContext, building: BuildingModel, input: ActionInput) => Promise<void>;

const selectRecord = <Item>(items: Item[], index: number): Item | undefined =>
  items[index % items.length];
const selectAssets = ({ assets }: BuildingModel, assetMask: number) =>
  assets.filter((_asset, index) => (assetMask >> index) & 1);
const excludeItem = <Item>(items: Item[], excludedItem: Item) =>
  items.filter((item) => item !== excludedItem);
const listIds = (items: { id: string }[]) => items.map((item) => item.id);

function addAssetModel(building: BuildingModel, asset: Pick<AssetModel, 'id' | 'code' | 'room'>) {
  building.assets.push({ ...asset, status: 'open', statusConfirmedAt: null });
}

/** The file has a status column, which stays unmapped. */
async function importRows(context: TestContext, building: BuildingModel, rows, mode) {
  const lines = rows.map(({ code, roomName }) => `${code};Imported;${roomName};found\n`);
  await importCsvText(context, building.id, `code;name;room;status\n${lines.join('')}`, { mode });

  for (const { code, roomName: name } of rows) {
    if (findAssetModel(building, code)) {
      continue;
    }
    if (name !== '' && !building.rooms.some((room) => room.name === name)) {
      const details = { name, floor: null };
      const { id } = await context.database.read((reader) =>
        findRoom(reader, building.id, details),
      );
      building.rooms.push({ id, name });
    }
    const { id } = await getAssetByCode(context, building.id, code);
    const room = building.rooms.find((room) => room.name === name) ?? null;
    addAssetModel(building, { id, code, room });
  }
}

const ASSET_ACTIONS: Record<string, Action> = {
  async addAsset(context, building, { code, roomIndex }) {
    const room = selectRecord(building.rooms, roomIndex) ?? null;
    const details = { ...EMPTY_ASSET_DETAILS, code, name: 'Added', roomId: room?.id ?? null };
    const save = saveAsset(context, { buildingId: building.id, details });
    if (findAssetModel(building, code)) {
      return expect(save).rejects.toMatchObject({ code: 'duplicateCode' });
    }
    addAssetModel(building, { id: await save, code, room });
  },
  async changeCode(context, building, { code, index }) {
    const asset = selectRecord(building.assets, index);
    if (!asset) return;
    const details = { ...EMPTY_ASSET_DETAILS, code, name: 'New', roomId: asset.room?.id ?? null };
    const save = saveAsset(context, { buildingId: building.id, assetId: asset.id, details });
    if ((findAssetModel(building, code) ?? asset) !== asset) {
      return expect(save).rejects.toMatchObject({ code: 'duplicateCode' });
    }
    await save;
    asset.code = code;
  },
  async deleteAsset(context, building, { index }) {
    const asset = selectRecord(building.assets, index);
    if (!asset) return;
    await deleteAsset(context, { id: asset.id, buildingId: building.id });
    building.assets = excludeItem(building.assets, asset);
    building.evidence.forEach((item) => (item.assets = excludeItem(item.assets, asset)));
  },
  // No other action changes a status in the model.
  async setStatus(context, building, { assetMask, status, isUndone }) {
    const assets = selectAssets(building, assetMask);
    const input = { buildingId: building.id, assetIds: listIds(assets), status };
    const change = await setAssetStatus(context, input);
    if (isUndone) {
      return undoStatusChange(context, change);
    }
    const statusConfirmedAt = status === 'open' ? null : context.getNow().toISOString();
    assets.forEach((asset) => Object.assign(asset, { status, statusConfirmedAt }));
  },
  async moveAssets(context, building, { assetMask, roomIndex, isUndone }) {
    const assets = selectAssets(building, assetMask);
    const room = selectRecord([...building.rooms, null], roomIndex);
    const input = { buildingId: building.id, assetIds: listIds(assets), roomId: room?.id ?? null };
    const move = await moveAssets(context, input);
    if (isUndone) {
      return undoAssetMove(context, move);
    }
    assets.forEach((asset) => (asset.room = room));
  },
  importAddOnly: (context, building, { rows }) => importRows(context, building, rows, 'add_only'),
  importUpsert(context, building, { rows }) {
    const rowsWithoutRoom = rows.map(({ code }) => ({ code, roomName: '' }));
    return importRows(context, building, rowsWithoutRoom, 'upsert');
  },
};

const ROOM_ACTIONS: Record<string, Action> = {
  async addRoom(context, building, { roomName }) {
    const save = seedRoom(context, building.id, roomName);
    if (building.rooms.some((room) => room.name === roomName)) {
      return expect(save).rejects.toMatchObject({ code: 'duplicateRoom' });
    }
    building.rooms.push({ id: await save, name: roomName });
  },
  async deleteRoom(context, building, { roomIndex }) {
    const room = selectRecord(building.rooms, roomIndex);
    if (!room) return;
    await deleteRoom(context, { id: room.id, buildingId: building.id });
    building.rooms = excludeItem(building.rooms, room);
    building.evidence = building.evidence.filter((item) => item.room !== room);
    building.assets.filter((asset) => asset.room === room).forEach((asset) => (asset.room = null));
  },
  async mergeRooms(context, building, { index, roomIndex }) {
    const source = selectRecord(building.rooms, index);
    const target = selectRecord(excludeItem(building.rooms, source), roomIndex);
    if (!target) return;
    const roomIds = { sourceRoomId: source.id, targetRoomId: target.id };
    await mergeRooms(context, { buildingId: building.id, ...roomIds });
    building.rooms = excludeItem(building.rooms, source);
    [...building.assets, ...building.evidence]
      .filter((item) => item.room === source)
      .forEach((item) => (item.room = target));
  },
};

const EVIDENCE_ACTIONS: Record<string, Action> = {
  async captureEvidence(context, building, { roomIndex, assetMask }) {
    const room = selectRecord(building.rooms, roomIndex);
    if (!room) return;
    const assets = selectAssets(building, assetMask);
    const capture = await seedCapture(context);
    const { id } = await createDraft(context, { roomId: room.id, assetId: null, capture });
    const details = { category: 'nameplate' as const, caption: '', assets };
    await saveDraftAsEvidence(context, { buildingId: building.id, id, details });
    building.evidence.push({ id, room, assets });
  },
  async editEvidence(context, building, { index, assetMask }) {
    const item = selectRecord(building.evidence, index);
    if (!item) return;
    item.assets = selectAssets(building, assetMask);
    const details = { category: 'defect' as const, caption: 'Leak', assets: item.assets };
    await updateEvidence(context, { buildingId: building.id, id: item.id, details });
  },
  async toggleLink(context, building, { index, assetMask }) {
    const item = selectRecord(building.evidence, index);
    const [asset] = selectAssets(building, assetMask);
    if (!item || !asset) return;
    const isLinked = item.assets.includes(asset);
    const change = isLinked ? { removedEvidenceIds: [item.id] } : { addedEvidenceIds: [item.id] };
    await changeAssetLinks(context, { buildingId: building.id, assetId: asset.id, ...change });
    item.assets = isLinked ? excludeItem(item.assets, asset) : [...item.assets, asset];
  },
  async deleteEvidence(context, building, { index }) {
    const item = selectRecord(building.evidence, index);
    if (!item) return;
    await deleteEvidence(context, { buildingId: building.id, id: item.id });
    building.evidence = excludeItem(building.evidence, item);
  },
};

const BUILDING_ACTIONS: Record<string, Action> = {
  async replaceBuilding(context, building) {
    await deleteBuilding(context, building.id);
    Object.assign(building, await createBuildingModel(context, building.projectId));
  },
  async deleteAndRestoreProject(context, { projectId }) {
    const restoreProject = await prepareRestore(context);
    await deleteProject(context, projectId);
    await restoreProject();
  },
};

export const ACTIONS = {
  ...ASSET_ACTIONS,
  ...ROOM_ACTIONS,
  ...EVIDENCE_ACTIONS,
  ...BUILDING_ACTIONS,
};
