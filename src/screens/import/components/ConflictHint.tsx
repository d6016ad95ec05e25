import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import type { ImportPlan } from '../../../domain/csv/importPlan';
import { setConflictsAccepted, useImportWizardStore } from '../../../store/useImportWizardStore';

export function ConflictHint({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const acceptedCount = useImportWizardStore((state) => state.acceptedConflictIds.size);
  const conflictIds = plan.matches.flatMap(({ conflicts }) => conflicts.map(({ id }) => id));
  const areAllAccepted = acceptedCount === conflictIds.length;
  const action = {
    label: areAllAccepted ? t('import.review.acceptNone') : t('import.review.acceptAll'),
    onPress: () => setConflictsAccepted(conflictIds, !areAllAccepted),
  };

  return (
    <Notice
      icon="alert-outline"
      text={t('import.review.conflictHint')}
      action={conflictIds.length > 1 ? action : undefined}
    />
  );
}
