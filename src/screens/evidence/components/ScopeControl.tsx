import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/common/SegmentedControl';
import type { EvidenceScope } from '../../../domain/evidenceFilter';

interface ScopeControlProps {
  scope: EvidenceScope;
  onChange: (scope: EvidenceScope) => void;
}

export function ScopeControl({ scope, onChange }: ScopeControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('evidence.scopeLabel')}
      options={[
        { value: 'room', label: t('evidence.scope.room') },
        { value: 'building', label: t('evidence.scope.building') },
      ]}
      value={scope}
      onChange={onChange}
    />
  );
}
