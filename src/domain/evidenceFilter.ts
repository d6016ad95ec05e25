/** Selects a building's evidence. An undefined criterion matches everything. */
export interface EvidenceFilter {
  buildingId: string;
  roomId?: string;
  assetId?: string;
  isUnlinkedOnly?: boolean;
}

/** Where the user looks for an asset or evidence to link. */
export type EvidenceScope = 'room' | 'building';
