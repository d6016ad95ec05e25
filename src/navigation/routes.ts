import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AssetFilter } from '../domain/assetFilter';
import type { AssetStatus, EvidenceKind } from '../domain/entities';
import type { EvidenceFilter } from '../domain/evidenceFilter';

export type RouteParameters = {
  Projects: undefined;
  ProjectDetail: { projectId: string };
  /** Without projectId, the form creates a project. */
  ProjectForm: { projectId?: string };
  BuildingDashboard: { buildingId: string };
  /** Without buildingId, the form creates a building. */
  BuildingForm: { projectId: string; buildingId?: string };
  Assets: { buildingId: string; status?: AssetStatus };
  /** filter is the list that Previous and Next step through. */
  AssetDetail: { assetId: string; filter?: AssetFilter };
  NewAsset: { buildingId: string; roomId?: string | null };
  Rooms: { buildingId: string };
  /** A null roomId shows the assets without a room. */
  RoomDetail: { buildingId: string; roomId: string | null };
  AddAssetToRoom: { buildingId: string; roomId: string };
  /** assetId is preselected in the evidence sheet; draftId resumes an interrupted capture. */
  Capture: { roomId: string; mode: EvidenceKind; assetId?: string; draftId?: string };
  EvidenceGallery: EvidenceFilter;
  EvidenceViewer: { evidenceId: string; filter: EvidenceFilter };
  LinkEvidence: { assetId: string };
  Import: { buildingId: string };
  Export: { buildingId: string };
  Maintenance: { buildingId: string };
  Settings: undefined;
  Backup: undefined;
  Restore: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  RouteName
>;

declare global {
  // React Navigation reads the route types for useNavigation from this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParameters {}
  }
}
