export function AssetEvidenceSection(_props: { buildingId: string; assetId: string }) {
  return null;
}
