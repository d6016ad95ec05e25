import type { SkippedRow } from './importPlan';
import type { ResolvedPlan } from './resolveConflicts';

export interface ImportSummary {
  added: number;
  updated: number;
  unchanged: number;
  skipped: number;
  /** Distinct, in order of first occurrence. */
  skipReasons: SkippedRow['reason'][];
}

export function summarizeImport(plan: ResolvedPlan): ImportSummary {
  return {
    added: plan.additions.length,
    updated: plan.updates.length,
    unchanged: plan.unchanged.length,
    skipped: plan.skippedRows.length,
    skipReasons: [...new Set(plan.skippedRows.map(({ reason }) => reason))],
  };
}
