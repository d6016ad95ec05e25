import { useTranslation } from 'react-i18next';

import { OptionPickerDialog } from '../../../components/dialogs/OptionPickerDialog';
import { useDistinctValues } from '../../../hooks/assets/useAssets';

interface DistinctValuePickerDialogProps {
  buildingId: string;
  field: 'type' | 'brand';
  selectedValue: string | undefined;
  onSelect: (value: string) => void;
  onDismiss: () => void;
}

/** Lists the types or brands that the building's assets already have. */
export function DistinctValuePickerDialog({
  buildingId,
  field,
  ...dialogProps
}: DistinctValuePickerDialogProps) {
  const { t } = useTranslation();
  const { data: values, error } = useDistinctValues(buildingId, field);
  if (values === undefined && error === null) {
    return null;
  }
  return (
    <OptionPickerDialog
      {...dialogProps}
      title={t(`fields.${field}`)}
      options={(values ?? []).map((value) => ({ value, label: value }))}
      emptyText={error === null ? t('assets.noValues') : t('errors.loadFailed')}
    />
  );
}
