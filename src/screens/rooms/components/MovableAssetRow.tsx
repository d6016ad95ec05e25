import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetTitle } from '../../../components/assets/AssetTitle';
import { Card } from '../../../components/common/Card';
import { IconLabel } from '../../../components/common/IconLabel';
import { Tag } from '../../../components/common/Tag';
import type { AssetListItem } from '../../../database/assets/assetListQueries';
import { layoutStyles } from '../../../theme/layoutStyles';

interface MovableAssetRowProps {
  asset: AssetListItem;
  isInRoom: boolean;
  onMove: (asset: AssetListItem) => void;
}

export const MovableAssetRow = memo(function MovableAssetRow({
  asset,
  isInRoom,
  onMove,
}: MovableAssetRowProps) {
  const { t } = useTranslation();
  return (
    <Card
      onPress={isInRoom ? undefined : () => onMove(asset)}
      style={[layoutStyles.row, layoutStyles.listItem]}
    >
      <AssetTitle asset={asset}>
        <IconLabel icon="door" text={asset.roomName ?? t('common.noRoom')} />
      </AssetTitle>
      {isInRoom ? (
        <Tag tone="open" label={t('rooms.alreadyHere')} />
      ) : (
        <Tag tone="primary" icon="arrow-collapse-down" label={t('rooms.moveHere')} />
      )}
    </Card>
  );
});
