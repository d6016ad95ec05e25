import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/common/AppButton';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import type { AssetListItem } from '../../database/assets/assetListQueries';
import { useMoveAssets } from '../../hooks/assets/useMoveAssets';
import { useRoom } from '../../hooks/rooms/useRooms';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { ScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { MovableAssetSearch } from './components/MovableAssetSearch';

/** Searches the building first, so that an asset listed under another room is not added twice. */
export function AddAssetToRoomScreen({ navigation, route }: ScreenProps<'AddAssetToRoom'>) {
  const { buildingId, roomId } = route.params;
  const { t } = useTranslation();
  const moveAssets = useMoveAssets();
  const roomQuery = useRoom(roomId);

  const { runAction: moveAssetHere } = useExclusiveAction(async (asset: AssetListItem) => {
    const isMoved = await moveAssets({ buildingId, assetIds: [asset.id], roomId }, asset.code);
    // The user may have gone back during the write.
    if (isMoved && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  if (roomQuery.data === undefined) {
    return (
      <Screen title={t('rooms.addTitle')}>
        <QueryContent query={roomQuery} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('rooms.addTitle')}
      subtitle={roomQuery.data?.name}
      footer={
        <AppButton
          icon="plus"
          label={t('assets.newTitle')}
          onPress={() => navigation.replace('NewAsset', { buildingId, roomId })}
          style={layoutStyles.fill}
        />
      }
    >
      <MovableAssetSearch buildingId={buildingId} roomId={roomId} onMove={moveAssetHere} />
    </Screen>
  );
}
