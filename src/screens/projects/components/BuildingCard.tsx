import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { IconBadge } from '../../../components/common/IconBadge';
import { ProgressCard } from '../../../components/common/ProgressCard';
import type { BuildingSummary } from '../../../database/buildings/buildingRepository';
import { calculateProgress } from '../../../domain/status';
import { joinDetails } from '../../../i18n/formatters';

interface BuildingCardProps {
  building: BuildingSummary;
  onPress: () => void;
}

export function BuildingCard({ building, onPress }: BuildingCardProps) {
  const { t } = useTranslation();
  const { name, address, yearBuilt, floors } = building;
  const { checkedCount, assetCount, percentage } = calculateProgress(building);
  return (
    <ProgressCard
      title={name}
      subtitle={joinDetails([
        address,
        yearBuilt,
        floors !== null && t('buildings.floorCount', { count: floors }),
      ])}
      leading={<IconBadge icon="office-building-outline" />}
      counts={building}
      onPress={onPress}
    >
      <AppText variant="secondary">
        {t('common.checkedOfTotal', { checkedCount, assetCount })}
      </AppText>
      <AppText variant="code" color="text">{`${percentage}%`}</AppText>
    </ProgressCard>
  );
}
