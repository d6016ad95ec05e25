import { insertAssets, findAssetByCode } from '../../src/database/assets/assetRepository';
import { insertEvidence, insertEvidenceLinks } from '../../src/database/evidence/evidenceTable';
import { createEmptyAsset } from '../../src/domain/assetEdits';
import type { Asset, Evidence, EvidenceDraft, EvidenceKind } from '../../src/domain/entities';
import type { TemporaryCapture } from '../../src/domain/evidenceDetails';
import { createStatusConfirmation } from '../../src/domain/status';
import { createMediaPaths } from '../../src/domain/storagePaths';
import { saveBuilding } from '../../src/services/buildings/saveBuilding';
import { createDraft } from '../../src/services/evidence/createDraft';
import { saveProject } from '../../src/services/projects/saveProject';
import { saveRoom } from '../../src/services/rooms/saveRoom';
import type {
  DatabaseContext,
  ServiceContext,
  StorageContext,
} from '../../src/services/serviceContext';

export const PROJECT_NAME = 'Harbour campus';
export const BUILDING_NAME = 'Main building';

export function seedProject(context: DatabaseContext, name = PROJECT_NAME) {
  return saveProject(context, { details: { name, client: null, reference: null, notes: null } });
}

export function seedBuilding(context: DatabaseContext, projectId: string, name = BUILDING_NAME) {
  const details = { name, address: null, yearBuilt: null, floors: null, notes: null };
  return saveBuilding(context, { projectId, details });
}

export function seedRoom(
  context: DatabaseContext,
  buildingId: string,
  name: string,
  floor: string | null = null,
) {
  return saveRoom(context, { buildingId, details: { name, floor } });
}

/** Inserts imported assets and returns them. The default code and name derive from the index. */
export async function seedAssets(
  context: DatabaseContext,
  buildingId: string,
  overridesList: Partial<Asset>[],
) {
  const now = context.getNow().toISOString();
  const assets = overridesList.map((overrides, index) => ({
    ...createEmptyAsset({ id: context.createId(), buildingId, source: 'import' }, now),
    ...createStatusConfirmation(overrides.status ?? 'open', now),
    code: `A-${index + 1}`,
    name: `Asset ${index + 1}`,
    ...overrides,
  }));
  await context.database.write((transaction) => insertAssets(transaction, assets));
  return assets;
}

/** Inserts evidence with its links, and writes its media file and thumbnail. */
export async function seedEvidence(
  context: StorageContext,
  roomId: string,
  { assetIds = [], ...overrides }: Partial<Evidence> & { assetIds?: string[] } = {},
) {
  const { files, database } = context;
  const id = context.createId();
  const evidence: Evidence = {
    id,
    roomId,
    kind: 'photo',
    ...createMediaPaths(id, overrides.kind ?? 'photo'),
    durationSec: null,
    category: 'overview',
    caption: null,
    capturedAt: context.getNow().toISOString(),
    ...overrides,
  };
  await files.writeFile(files.getDocumentUri(evidence.filePath), `media ${id}`);
  await files.writeFile(files.getDocumentUri(evidence.thumbPath), `thumbnail ${id}`);
  await database.write(async (transaction) => {
    await insertEvidence(transaction, [evidence]);
    await insertEvidenceLinks(
      transaction,
      assetIds.map((assetId) => ({ evidenceId: id, assetId })),
    );
  });
  return evidence;
}

export function getAssetByCode(context: DatabaseContext, buildingId: string, code: string) {
  return context.database.read((reader) => findAssetByCode(reader, buildingId, code));
}

/** Writes the temporary file that the camera would. */
export async function seedCapture(
  { files, createId, getNow }: StorageContext,
  kind: EvidenceKind = 'photo',
): Promise<TemporaryCapture> {
  const uri = files.getCacheUri(`Camera/${createId()}`);
  await files.writeFile(uri, `captured ${kind}`);
  const durationSec = kind === 'video' ? 5 : null;
  return { kind, uri, durationSec, capturedAt: getNow().toISOString() };
}

/** Writes a capture to the camera's cache directory and keeps it as a draft. */
export async function seedDraft(
  context: ServiceContext,
  roomId: string,
  { kind = 'photo', assetId = null }: Partial<Pick<EvidenceDraft, 'kind' | 'assetId'>> = {},
) {
  return createDraft(context, { roomId, assetId, capture: await seedCapture(context, kind) });
}
