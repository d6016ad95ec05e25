import { useTranslation } from 'react-i18next';

import type { FieldChange } from '../../../domain/csv/importPlan';
import type { AssetStatus, Condition } from '../../../domain/entities';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCondition, formatRoom } from '../../../i18n/labels';

/** Returns the field name and both values of change, as the asset screen shows them. */
export function useChangeText(change: FieldChange) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatValue(value: FieldChange['oldValue']): string {
    if (value === null) {
      return t('import.review.blank');
    }
    if (typeof value === 'object') {
      return formatRoom(t, value);
    }
    switch (change.field) {
      case 'condition':
        return formatCondition(t, value as Condition);
      case 'status':
        return t(`status.${value as AssetStatus}`);
      case 'lastMaintenanceDate':
        return formatDate(String(value));
      default:
        return String(value);
    }
  }

  return {
    label: change.field === 'extra' ? change.header : t(`fields.${change.field}`),
    oldValue: formatValue(change.oldValue),
    newValue: formatValue(change.newValue),
  };
}
