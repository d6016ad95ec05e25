import { useMemo } from 'react';

import type { ImportPlan } from '../../domain/csv/importPlan';
import { resolveConflicts, type ResolvedPlan } from '../../domain/csv/resolveConflicts';
import { useImportWizardStore } from '../../store/useImportWizardStore';

/** Returns plan with the conflicts that the user has ticked. */
export function useResolvedPlan(plan: ImportPlan): ResolvedPlan {
  const acceptedConflictIds = useImportWizardStore((state) => state.acceptedConflictIds);
  return useMemo(() => resolveConflicts(plan, acceptedConflictIds), [plan, acceptedConflictIds]);
}
