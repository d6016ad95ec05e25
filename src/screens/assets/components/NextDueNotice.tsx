import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import type { AssetDetails } from '../../../domain/entities';
import { calculateNextDueDate, getMaintenanceGroup } from '../../../domain/maintenance';
import { createAssetSchema } from '../../../domain/validation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { MAINTENANCE_TONES } from '../../../theme/tones';

/** The next due date for the values that are in the form now. */
export function NextDueNotice({ form }: { form: UseFormReturn<AssetDetails> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [lastMaintenanceDate, typedInterval] = useWatch({
    control: form.control,
    name: ['lastMaintenanceDate', 'maintenanceIntervalMonths'],
  });

  const intervalSchema = createAssetSchema(today).shape.maintenanceIntervalMonths;
  const intervalMonths = intervalSchema.safeParse(typedInterval).data ?? null;
  const nextDueDate = calculateNextDueDate(lastMaintenanceDate, intervalMonths);
  const group = getMaintenanceGroup(nextDueDate, today);

  return (
    <Notice
      icon="wrench-clock"
      tone={MAINTENANCE_TONES[group]}
      text={t(`assets.nextDue.${group}`, { date: nextDueDate && formatDate(nextDueDate) })}
    />
  );
}
