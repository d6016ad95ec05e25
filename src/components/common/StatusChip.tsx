import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssetStatus } from '../../domain/entities';
import { STATUS_ICONS } from '../../theme/icons';
import { STATUS_TONES } from '../../theme/tones';
import { Tag } from './Tag';

export const StatusChip = memo(function StatusChip({ status }: { status: AssetStatus }) {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`status.${status}`)}
      tone={STATUS_TONES[status]}
      icon={STATUS_ICONS[status].filled}
    />
  );
});
