import type { Asset, Building, Evidence, EvidenceLink, Project, Room } from '../entities';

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
}

/** The records that a handover report or package covers. */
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

/** Groups items by key; groups and items keep the order of first appearance. */
export function groupItems<Item, Key>(items: Item[], getKey: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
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
