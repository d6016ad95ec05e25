import { EMPTY_ASSET_DETAILS, getAssetDetails } from '../../../src/domain/assetEdits';
import type { EvidenceKind } from '../../../src/domain/entities';
import { beginErase } from '../../../src/services/app/eraseAllData';
import { startApp } from '../../../src/services/app/startApp';
import { deleteAsset } from '../../../src/services/assets/deleteAsset';
import { moveAssets, undoAssetMove } from '../../../src/services/assets/moveAssets';
import { saveAsset } from '../../../src/services/assets/saveAsset';
import { setAssetStatus, undoStatusChange } from '../../../src/services/assets/setAssetStatus';
import { createBackup } from '../../../src/services/backup/createBackup';
import { inspectBackup } from '../../../src/services/backup/inspectBackup';
import { markBackupStored } from '../../../src/services/backup/markBackupStored';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { deleteBuilding } from '../../../src/services/buildings/deleteBuilding';
import { saveBuilding } from '../../../src/services/buildings/saveBuilding';
import { changeAssetLinks } from '../../../src/services/evidence/changeAssetLinks';
import { createDraft } from '../../../src/services/evidence/createDraft';
import { deleteEvidence } from '../../../src/services/evidence/deleteEvidence';
import { discardDraft } from '../../../src/services/evidence/discardDraft';
import { saveDraftAsEvidence, updateEvidence } from '../../../src/services/evidence/saveEvidence';
import { deleteProject } from '../../../src/services/projects/deleteProject';
import { saveProject } from '../../../src/services/projects/saveProject';
import { deleteRoom } from '../../../src/services/rooms/deleteRoom';
import { mergeRooms } from '../../../src/services/rooms/mergeRooms';
import { saveRoom } from '../../../src/services/rooms/saveRoom';
import type { TestContext } from '../../support/createTestContext';
import { importCsvText } from '../../support/importCsv';
import {
  seedBuilding,
  seedCapture,
  seedDraft,
  seedProject,
  seedRoom,
} from '../../support/seedData';
import type { UseCase } from './faultTrials';
import type { SeededSurvey } from './seedSurvey';

const CSV_TEXT = 'code;name;room;status\nP-1;Renamed pump;;found\nB-1;Boiler;Basement;found\n';

/** Backs up all projects, and returns the function that restores them. */
export async function prepareRestore(context: TestContext) {
  const backup = await inspectBackup(context, (await createBackup(context, null)).uri);
  return () => restoreBackup(context, backup, () => '(copy)');
}

function markPumpsFound({ context, buildingId, boosterPump, sumpPump }: SeededSurvey) {
  const assetIds = [boosterPump.id, sumpPump.id];
  return setAssetStatus(context, { buildingId, assetIds, status: 'found' });
}

function movePumpsToRoof({ context, buildingId, boosterPump, sumpPump, roofId }: SeededSurvey) {
  const assetIds = [boosterPump.id, sumpPump.id];
  return moveAssets(context, { buildingId, assetIds, roomId: roofId });
}

async function prepareDraft({ context, roomId }: SeededSurvey, kind: EvidenceKind) {
  const capture = await seedCapture(context, kind);
  return () => createDraft(context, { roomId, assetId: null, capture });
}

export const SAVE_DRAFT: UseCase = async ({
  context,
  buildingId,
  roomId,
  boosterPump,
  sumpPump,
}) => {
  const { id } = await seedDraft(context, roomId);
  const details = { category: 'defect' as const, caption: 'Leak', assets: [boosterPump, sumpPump] };
  return () => saveDraftAsEvidence(context, { buildingId, id, details });
};

export const DISCARD_DRAFT: UseCase = async (survey) => {
  const draft = await seedDraft(survey.context, survey.roomId);
  return () => discardDraft(survey.context, draft.id);
};

export const ERASE: UseCase = ({ context }, session) => {
  return () => beginErase(context).then(() => startApp(context, session));
};

/** The use cases that change nothing when they reject. */
export const ATOMIC_USE_CASES: Record<string, UseCase> = {
  'creating a project': ({ context }) => {
    return () => seedProject(context, 'Clinic');
  },
  'editing a project': ({ context, projectId }) => {
    const details = { name: 'Clinic', client: 'Council', reference: null, notes: null };
    return () => saveProject(context, { projectId, details });
  },
  'deleting a project': async (survey) => {
    await seedBuilding(survey.context, survey.projectId, 'Annex');
    await seedDraft(survey.context, survey.roomId);
    return () => deleteProject(survey.context, survey.projectId);
  },
  'creating a building': ({ context, projectId }) => {
    return () => seedBuilding(context, projectId, 'Annex');
  },
  'editing a building': ({ context, projectId, buildingId }) => {
    const details = { name: 'Annex', address: null, yearBuilt: 1990, floors: 3, notes: null };
    return () => saveBuilding(context, { projectId, buildingId, details });
  },
  'deleting a building': async (survey) => {
    await seedDraft(survey.context, survey.roomId);
    return () => deleteBuilding(survey.context, survey.buildingId);
  },
  'creating a room': ({ context, buildingId }) => {
    return () => seedRoom(context, buildingId, 'Basement');
  },
  'editing a room': ({ context, buildingId, roomId }) => {
    return () => saveRoom(context, { buildingId, roomId, details: { name: 'Hall', floor: '0' } });
  },
  'deleting a room': async ({ context, buildingId, roomId }) => {
    await seedDraft(context, roomId);
    return () => deleteRoom(context, { id: roomId, buildingId });
  },
  'merging rooms': async ({ context, buildingId, roomId, roofId }) => {
    await seedDraft(context, roomId);
    return () => mergeRooms(context, { buildingId, sourceRoomId: roomId, targetRoomId: roofId });
  },
  'creating an asset': ({ context, buildingId }) => {
    const details = { ...EMPTY_ASSET_DETAILS, code: 'B-1', name: 'Boiler' };
    return () => saveAsset(context, { buildingId, details });
  },
  'editing an asset': ({ context, buildingId, fan }) => {
    const details = { ...getAssetDetails(fan), notes: 'Worn belt' };
    return () => saveAsset(context, { buildingId, assetId: fan.id, details });
  },
  'deleting an asset': ({ context, boosterPump }) => {
    return () => deleteAsset(context, boosterPump);
  },
  'setting a status': (survey) => {
    return () => markPumpsFound(survey);
  },
  'undoing a status': async (survey) => {
    const change = await markPumpsFound(survey);
    return () => undoStatusChange(survey.context, change);
  },
  'moving assets': (survey) => {
    return () => movePumpsToRoof(survey);
  },
  'undoing a move': async (survey) => {
    const move = await movePumpsToRoof(survey);
    return () => undoAssetMove(survey.context, move);
  },
  'importing in add-only mode': ({ context, buildingId }) => {
    return () => importCsvText(context, buildingId, CSV_TEXT, { mode: 'add_only' });
  },
  'importing in upsert mode': ({ context, buildingId }) => {
    const options = { mode: 'upsert' as const, mapping: { status: 3 } };
    return () => importCsvText(context, buildingId, CSV_TEXT, options);
  },
  'keeping a photo': (survey) => prepareDraft(survey, 'photo'),
  'keeping a video': (survey) => prepareDraft(survey, 'video'),
  'discarding a draft': DISCARD_DRAFT,
  'editing evidence': ({ context, buildingId, photo, sumpPump }) => {
    const details = { category: 'defect' as const, caption: 'Leak', assets: [sumpPump] };
    return () => updateEvidence(context, { buildingId, id: photo.id, details });
  },
  "changing an asset's links": ({ context, buildingId, boosterPump, photo, video }) => {
    const changes = { addedEvidenceIds: [video.id], removedEvidenceIds: [photo.id] };
    return () => changeAssetLinks(context, { buildingId, assetId: boosterPump.id, ...changes });
  },
  'deleting evidence': ({ context, buildingId, photo }) => {
    return () => deleteEvidence(context, { buildingId, id: photo.id });
  },
  'recording a stored backup': ({ context }) => {
    return () => markBackupStored(context);
  },
  'restoring a deleted project': async ({ context, projectId }) => {
    const restoreProjects = await prepareRestore(context);
    await deleteProject(context, projectId);
    return restoreProjects;
  },
  'restoring a copy of a project': ({ context }) => prepareRestore(context),
  'erasing all data': ERASE,
};
