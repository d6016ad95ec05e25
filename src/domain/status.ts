import type { AssetStatus, StatusConfirmation, Timestamp } from './entities';

export type StatusCounts = Record<AssetStatus, number>;

interface Progress {
  assetCount: number;
  checkedCount: number;
  /** Rounded down, so 100 means that no asset is open. */
  percentage: number;
}

export function createStatusConfirmation(status: AssetStatus, now: Timestamp): StatusConfirmation {
  return { status, statusConfirmedAt: status === 'open' ? null : now };
}

export function calculateProgress(counts: StatusCounts): Progress {
  const checkedCount = counts.found + counts.not_found + counts.not_applicable;
  const assetCount = checkedCount + counts.open;
  const percentage = assetCount === 0 ? 0 : Math.floor((checkedCount * 100) / assetCount);
  return { assetCount, checkedCount, percentage };
}

export function sumStatusCounts(countsList: StatusCounts[]): StatusCounts {
  const sumStatus = (status: AssetStatus) =>
    countsList.reduce((total, counts) => total + counts[status], 0);
  return {
    open: sumStatus('open'),
    found: sumStatus('found'),
    not_found: sumStatus('not_found'),
    not_applicable: sumStatus('not_applicable'),
  };
}
