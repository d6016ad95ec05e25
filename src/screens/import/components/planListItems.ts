import type {
  Conflict,
  ImportWarning,
  PlannedAddition,
  PlannedMatch,
  PlannedRoom,
  SkippedRow,
} from '../../../domain/csv/importPlan';
import type { ResolvedPlan } from '../../../domain/csv/resolveConflicts';
import type { Asset } from '../../../domain/entities';
import type { PlanSection } from '../../../store/useImportWizardStore';

const OVERVIEW_ENTRY_COUNT = 5;

export type PlanEntry =
  | { kind: 'conflicts'; asset: Asset; conflict: Conflict }
  | { kind: 'skipped'; row: SkippedRow }
  | { kind: 'warnings'; warning: ImportWarning }
  | { kind: 'updates'; match: PlannedMatch }
  | { kind: 'unchanged'; match: PlannedMatch }
  | { kind: 'newRooms'; room: PlannedRoom }
  | { kind: 'additions'; addition: PlannedAddition };

export interface PlanHeading {
  kind: 'heading';
  section: PlanSection;
  entryCount: number;
  isTruncated: boolean;
}

export type PlanListItem =
  PlanHeading | { kind: 'entry'; entry: PlanEntry; isFirst: boolean; isLast: boolean };

function listEntries(plan: ResolvedPlan, kind: PlanSection): PlanEntry[] {
  switch (kind) {
    case 'conflicts':
      return plan.matches.flatMap(({ asset, conflicts }) =>
        conflicts.map((conflict) => ({ kind, asset, conflict })),
      );
    case 'skipped':
      return plan.skippedRows.map((row) => ({ kind, row }));
    case 'warnings':
      return plan.warnings.map((warning) => ({ kind, warning }));
    case 'updates':
    case 'unchanged':
      return plan[kind].map((match) => ({ kind, match }));
    case 'newRooms':
      return plan.newRooms.map((room) => ({ kind, room }));
    case 'additions':
      return plan.additions.map((addition) => ({ kind, addition }));
  }
}

function createSectionItems(
  section: PlanSection,
  entries: PlanEntry[],
  maxCount: number,
): PlanListItem[] {
  const shownEntries = entries.slice(0, maxCount);
  const heading: PlanListItem = {
    kind: 'heading',
    section,
    entryCount: entries.length,
    isTruncated: entries.length > maxCount,
  };
  const entryItems = shownEntries.map((entry, index): PlanListItem => ({
    kind: 'entry',
    entry,
    isFirst: index === 0,
    isLast: index === shownEntries.length - 1,
  }));
  return [heading, ...entryItems];
}

/** Lists all of focusedSection, or else the first entries of each section that has any. */
export function createPlanListItems(
  plan: ResolvedPlan,
  sections: readonly PlanSection[],
  focusedSection: PlanSection | null,
): PlanListItem[] {
  if (focusedSection !== null) {
    return createSectionItems(focusedSection, listEntries(plan, focusedSection), Infinity);
  }
  return sections.flatMap((section) => {
    const entries = listEntries(plan, section);
    return entries.length === 0 ? [] : createSectionItems(section, entries, OVERVIEW_ENTRY_COUNT);
  });
}
