import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { subMonths } from 'date-fns/subMonths';

import { createEmptyAsset } from '../../src/domain/assetEdits';
import type { Asset, Building, Evidence, ImportRun, Room } from '../../src/domain/entities';
import { formatPlainDate } from '../../src/domain/plainDate';
import { createStatusConfirmation } from '../../src/domain/status';
import { createMediaPaths } from '../../src/domain/storagePaths';
import type { DatabaseContext } from '../../src/services/serviceContext';
import type { DemoAsset, DemoBuilding, DemoEvidence } from './demoTypes';
import type { DrawingOptions } from './drawPhoto';

export const VIDEO_DURATION_SECONDS = 1;

const IMPORTED_FIELDS = ['code', 'name', 'type', 'brand', 'model', 'room', 'floor'];

export interface EvidenceRecord {
  evidence: Evidence;
  assetIds: string[];
  drawing: DrawingOptions;
}

function createImportRun(id: string, building: Building, assets: Asset[]): ImportRun {
  return {
    id,
    buildingId: building.id,
    fileName: 'asset-register.csv',
    mode: 'add_only',
    added: assets.filter((asset) => asset.source === 'import').length,
    updated: 0,
    skipped: 0,
    at: building.createdAt,
    headers: [...IMPORTED_FIELDS, 'Cost centre'],
    mappedFields: [...IMPORTED_FIELDS, null],
  };
}

/** Converts a demo building to entities whose time stamps precede changedAt. */
export function createBuildingRecords(
  { createId, getNow }: DatabaseContext,
  { rooms: demoRooms, assetsWithoutRoom, ...details }: DemoBuilding,
  projectId: string,
  changedAt: Date,
) {
  const buildingId = createId();
  const createdAt = subDays(changedAt, 4).toISOString();
  const building: Building = {
    ...details,
    id: buildingId,
    projectId,
    createdAt,
    updatedAt: createdAt,
  };
  const rooms: Room[] = [];
  const assets: Asset[] = [];
  const evidenceRecords: EvidenceRecord[] = [];

  const getNextTimestamp = () =>
    subMinutes(changedAt, 9 + assets.length + evidenceRecords.length).toISOString();

  function addAsset({ dueInDays, ...fields }: DemoAsset, roomId: string | null): void {
    const { status = 'open', maintenanceIntervalMonths } = fields;
    const updatedAt = status === 'open' ? createdAt : getNextTimestamp();
    assets.push({
      ...createEmptyAsset({ id: createId(), buildingId, source: 'import' }, createdAt),
      ...fields,
      ...createStatusConfirmation(status, updatedAt),
      roomId,
      updatedAt,
      manualFields: (['notes', 'condition'] as const).filter((field) => fields[field]),
      lastMaintenanceDate:
        dueInDays === undefined
          ? null
          : formatPlainDate(
              subMonths(addDays(getNow(), dueInDays), maintenanceIntervalMonths ?? 36),
            ),
    });
  }

  function addEvidence(demoEvidence: DemoEvidence, room: Room): void {
    const { template, category, kind = 'photo', caption = null, assetCodes } = demoEvidence;
    const id = createId();
    const linkedAssets = assets.filter((asset) => assetCodes.includes(asset.code));
    const subject = linkedAssets.find((asset) => asset.code === assetCodes[0]);
    evidenceRecords.push({
      evidence: {
        id,
        roomId: room.id,
        kind,
        ...createMediaPaths(id, kind),
        durationSec: kind === 'video' ? VIDEO_DURATION_SECONDS : null,
        category,
        caption,
        capturedAt: getNextTimestamp(),
      },
      assetIds: linkedAssets.map((asset) => asset.id),
      drawing: {
        template,
        label: (template === 'nameplate' ? subject?.brand : subject?.code) ?? `Level ${room.floor}`,
        lines: [
          `Type ${subject?.model}`,
          `S/N ${subject?.serialNumber}`,
          `Year ${subject?.installYear}`,
          '230 V ~ 50 Hz',
        ],
        variant: evidenceRecords.length,
      },
    });
  }

  demoRooms.forEach((demoRoom, sortOrder) => {
    const room = {
      id: createId(),
      buildingId,
      name: demoRoom.name,
      floor: demoRoom.floor,
      sortOrder,
    };
    rooms.push(room);
    demoRoom.assets.forEach((asset) => addAsset(asset, room.id));
    demoRoom.evidence.forEach((evidence) => addEvidence(evidence, room));
  });
  assetsWithoutRoom.forEach((asset) => addAsset(asset, null));

  const importRun = createImportRun(createId(), building, assets);
  return { building, rooms, assets, evidenceRecords, importRun };
}
