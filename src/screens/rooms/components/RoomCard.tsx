import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconLabel } from '../../../components/common/IconLabel';
import { ProgressCard } from '../../../components/common/ProgressCard';
import { Tag } from '../../../components/common/Tag';
import { calculateProgress, type StatusCounts } from '../../../domain/status';
import { useRowTexts } from '../../../hooks/useRowTexts';

interface RoomCardProps {
  /** Null for the assets without a room. */
  roomId: string | null;
  name: string;
  counts: StatusCounts;
  /** Omitted for the assets without a room, because evidence belongs to a room. */
  evidenceCount?: number;
  onOpen: (roomId: string | null) => void;
}

export const RoomCard = memo(function RoomCard({
  roomId,
  name,
  counts,
  evidenceCount,
  onOpen,
}: RoomCardProps) {
  const { t } = useTranslation();
  const texts = useRowTexts();
  const { assetCount } = calculateProgress(counts);
  const progressTag =
    counts.open > 0 ? (
      <Tag tone="open" label={texts.formatOpenCount(counts.open)} />
    ) : (
      <Tag tone="found" icon="check" label={t('rooms.complete')} />
    );

  return (
    <ProgressCard
      title={name}
      trailing={assetCount > 0 ? progressTag : null}
      counts={counts}
      onPress={() => onOpen(roomId)}
    >
      <AppText variant="secondary">{texts.formatAssetCount(assetCount)}</AppText>
      {evidenceCount !== undefined && (
        <View collapsable={false} aria-label={texts.formatEvidenceCount(evidenceCount)}>
          <IconLabel icon="camera-outline" text={String(evidenceCount)} />
        </View>
      )}
    </ProgressCard>
  );
});
