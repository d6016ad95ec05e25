import type { AssetStatus } from './entities';

/** Selects a building's assets. An undefined criterion matches every asset. */
export interface AssetFilter {
  buildingId: string;
  searchText?: string;
  status?: AssetStatus;
  /** Null selects the assets without a room. */
  roomId?: string | null;
  type?: string;
}
