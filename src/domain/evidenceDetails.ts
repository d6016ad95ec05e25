import type { Asset, EvidenceCategory, EvidenceKind, Timestamp } from './entities';

/** A photo or video in the cache directory, which the user has yet to keep or discard. */
export interface TemporaryCapture {
  kind: EvidenceKind;
  uri: string;
  durationSec: number | null;
  capturedAt: Timestamp;
}

export type LinkedAsset = Pick<Asset, 'id' | 'code' | 'name'>;

/** The values of the evidence sheet. */
export interface EvidenceDetails {
  category: EvidenceCategory;
  /** As typed. A blank caption is stored as null. */
  caption: string;
  assets: LinkedAsset[];
}

export function areDetailsEqual(first: EvidenceDetails, second: EvidenceDetails): boolean {
  const firstAssetIds = new Set(first.assets.map((asset) => asset.id));
  return (
    first.category === second.category &&
    first.caption === second.caption &&
    first.assets.length === second.assets.length &&
    second.assets.every((asset) => firstAssetIds.has(asset.id))
  );
}

export function toggleLinkedAsset(details: EvidenceDetails, asset: LinkedAsset): EvidenceDetails {
  const otherAssets = details.assets.filter(({ id }) => id !== asset.id);
  const wasLinked = otherAssets.length < details.assets.length;
  return { ...details, assets: wasLinked ? otherAssets : [...otherAssets, asset] };
}
