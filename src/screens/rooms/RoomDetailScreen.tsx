import { useTranslation } from 'react-i18next';

import { AssetListScreen } from '../../components/assets/AssetListScreen';
import { AppIconButton } from '../../components/common/AppIconButton';
import { QueryScreen } from '../../components/common/QueryScreen';
import { calculateProgress } from '../../domain/status';
import { useAssetList } from '../../hooks/assets/useAssetList';
import { useRoomDetail } from '../../hooks/rooms/useRooms';
import { joinDetails } from '../../i18n/formatters';
import { formatFloor } from '../../i18n/labels';
import type { ScreenProps } from '../../navigation/routes';
import { CaptureButtons } from './components/CaptureButtons';
import { RoomChecklist } from './components/RoomChecklist';
import { RoomMenu } from './components/RoomMenu';

export function RoomDetailScreen({ route }: ScreenProps<'RoomDetail'>) {
  const { buildingId, roomId } = route.params;
  const { t } = useTranslation();
  const query = useRoomDetail(buildingId, roomId);
  const list = useAssetList({ buildingId, roomId });

  return (
    <QueryScreen title={t('fields.room')} query={query}>
      {(detail) => {
        const { room, nextRoom, counts } = detail;
        const { checkedCount, assetCount } = calculateProgress(counts);
        return (
          <AssetListScreen
            list={list}
            title={room?.name ?? t('rooms.unassigned')}
            subtitle={joinDetails([
              room?.floor && formatFloor(t, room.floor),
              t('common.checkedOfTotal', { checkedCount, assetCount }),
            ])}
            actions={
              <>
                {assetCount > 0 && (
                  <AppIconButton
                    icon="checkbox-multiple-marked-outline"
                    label={t('assets.select')}
                    onPress={list.selectNone}
                  />
                )}
                {room && <RoomMenu room={room} nextRoom={nextRoom} />}
              </>
            }
            footer={room && <CaptureButtons roomId={room.id} />}
          >
            <RoomChecklist detail={detail} list={list} />
          </AssetListScreen>
        );
      }}
    </QueryScreen>
  );
}
