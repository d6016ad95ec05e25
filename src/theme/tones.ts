import type { AssetStatus } from '../domain/entities';
import type { MaintenanceGroup } from '../domain/maintenance';
import type { Tone } from './colors';

export const STATUS_TONES: Record<AssetStatus, Tone> = {
  open: 'open',
  found: 'found',
  not_found: 'error',
  not_applicable: 'notApplicable',
};

export const MAINTENANCE_TONES: Record<MaintenanceGroup, Tone> = {
  overdue: 'error',
  dueSoon: 'warning',
  later: 'found',
  unknown: 'open',
};
