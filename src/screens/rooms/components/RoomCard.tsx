import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconLabel } from '../../../components/common/IconLabel';
import { ProgressCard } from '../../../components/common/ProgressCard';
import { Tag } from '../../../components/common/Tag';
import { calculateProgress, type StatusCounts } from '../../../domain/status';

interface RoomCardProps {
  name: string;
  counts: StatusCounts;
  /** Omitted for the assets without a room, because evidence belongs to a room. */
  evidenceCount?: number;
  onPress: () => void;
}

export function RoomCard({ name, counts, evidenceCount, onPress }: RoomCardProps) {
  const { t } = useTranslation();
  const { assetCount } = calculateProgress(counts);
  const progressTag =
    counts.open > 0 ? (
      <Tag tone="open" label={t('rooms.openCount', { count: counts.open })} />
    ) : (
      <Tag tone="found" icon="check" label={t('rooms.complete')} />
    );

  return (
    <ProgressCard
      title={name}
      trailing={assetCount > 0 ? progressTag : null}
      counts={counts}
      onPress={onPress}
    >
      <AppText variant="secondary">{t('common.assetCount', { count: assetCount })}</AppText>
      {evidenceCount !== undefined && (
        <View collapsable={false} aria-label={t('common.evidenceCount', { count: evidenceCount })}>
          <IconLabel icon="camera-outline" text={String(evidenceCount)} />
        </View>
      )}
    </ProgressCard>
  );
}
