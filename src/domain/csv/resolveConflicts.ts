import type { ImportPlan, PlannedMatch, PlannedRoom } from './importPlan';

/** A plan with the user's decision on each conflict: exactly what the import writes. */
export interface ResolvedPlan extends ImportPlan {
  /** The matches that change; `changes` includes the accepted conflicts. */
  updates: PlannedMatch[];
  unchanged: PlannedMatch[];
  newRooms: PlannedRoom[];
}

function acceptConflicts(match: PlannedMatch, acceptedIds: ReadonlySet<string>): PlannedMatch {
  if (match.conflicts.length === 0) {
    return match;
  }
  const accepted = match.conflicts.filter(({ id }) => acceptedIds.has(id));
  return { ...match, changes: match.changes.concat(accepted.map(({ change }) => change)) };
}

export function resolveConflicts(plan: ImportPlan, acceptedIds: ReadonlySet<string>): ResolvedPlan {
  const matches = plan.matches.map((match) => acceptConflicts(match, acceptedIds));
  const updates = matches.filter(({ changes }) => changes.length > 0);
  const usedRooms = new Set([
    ...plan.additions.map(({ room }) => room),
    ...updates.map(({ changes }) => changes.find((change) => change.field === 'room')?.newValue),
  ]);
  return {
    ...plan,
    updates,
    unchanged: matches.filter(({ changes }) => changes.length === 0),
    newRooms: [...usedRooms].filter((room): room is PlannedRoom => room?.id === null),
  };
}
