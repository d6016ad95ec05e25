export type ExportScope =
  { kind: 'building'; buildingId: string } | { kind: 'project'; projectId: string };
