import type {
  Asset,
  BuildingDetails,
  EvidenceCategory,
  EvidenceKind,
  ProjectDetails,
  RoomDetails,
} from '../../src/domain/entities';
import type { TemplateName } from './drawPhoto';

export interface DemoAsset extends Partial<Asset> {
  code: string;
  name: string;
  /** Days from today to the next maintenance; negative when overdue. Needs an interval. */
  dueInDays?: number;
}

export interface DemoEvidence {
  template: TemplateName;
  category: EvidenceCategory;
  kind?: EvidenceKind;
  caption?: string;
  assetCodes: string[];
}

export interface DemoRoom extends RoomDetails {
  assets: DemoAsset[];
  evidence: DemoEvidence[];
}

export interface DemoBuilding extends BuildingDetails {
  /** In reverse order of the survey: the first room has the most recent status changes. */
  rooms: DemoRoom[];
  assetsWithoutRoom: DemoAsset[];
}

export interface DemoProject extends ProjectDetails {
  daysSinceChange: number;
  buildings: DemoBuilding[];
}
