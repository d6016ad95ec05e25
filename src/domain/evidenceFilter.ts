/** Selects a building's evidence. An undefined criterion matches everything. */
export interface EvidenceFilter {
  buildingId: string;
  roomId?: string;
  assetId?: string;
  isUnlinkedOnly?: boolean;
}
