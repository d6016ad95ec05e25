export function RoomEvidenceSection(_props: { buildingId: string; roomId: string }) {
  return null;
}
