import type {
  Asset,
  Building,
  Evidence,
  EvidenceLink,
  ImportRun,
  Project,
  Room,
} from '../entities';
import { groupItems } from '../groupItems';

/** A building with what was recorded in it. */
export interface BuildingSurvey {
  building: Building;
  /** Sorted by floor, then name. */
  rooms: Room[];
  /** Sorted by code. */
  assets: Asset[];
  /** Sorted by room, then capture time. */
  evidence: Evidence[];
  links: EvidenceLink[];
  /** Oldest first. */
  importRuns: ImportRun[];
}

/** The records that an export covers. */
export interface Survey {
  project: Project;
  /** The name of the exported building, or of the project when all of it is exported. */
  scopeName: string;
  buildings: BuildingSurvey[];
}

/** Evidence with its room and its linked assets, which are sorted by code. */
export interface EvidenceContext {
  evidence: Evidence;
  room: Room;
  assets: Asset[];
}

export function listEvidenceContexts(survey: BuildingSurvey): EvidenceContext[] {
  const linksByAssetId = groupItems(survey.links, (link) => link.assetId);
  const linkedAssets = survey.assets.flatMap((asset) =>
    (linksByAssetId.get(asset.id) ?? []).map(({ evidenceId }) => ({ evidenceId, asset })),
  );
  const linkedAssetsByEvidenceId = groupItems(linkedAssets, ({ evidenceId }) => evidenceId);
  const evidenceByRoomId = groupItems(survey.evidence, (evidence) => evidence.roomId);

  return survey.rooms.flatMap((room) =>
    (evidenceByRoomId.get(room.id) ?? []).map((evidence) => ({
      evidence,
      room,
      assets: (linkedAssetsByEvidenceId.get(evidence.id) ?? []).map(({ asset }) => asset),
    })),
  );
}
