import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../components/common/AppButton';
import { AppList } from '../../components/common/AppList';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import type { AssetListItem } from '../../database/assets/assetListQueries';
import { useAssetPages } from '../../hooks/assets/useAssets';
import { useMoveAssets } from '../../hooks/assets/useMoveAssets';
import { useRoom } from '../../hooks/rooms/useRooms';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { ScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { MovableAssetRow } from './components/MovableAssetRow';

/** Searches the building first, so that an asset listed under another room is not added twice. */
export function AddAssetToRoomScreen({ navigation, route }: ScreenProps<'AddAssetToRoom'>) {
  const { buildingId, roomId } = route.params;
  const { t } = useTranslation();
  const moveAssets = useMoveAssets();
  const [searchText, setSearchText] = useState('');
  const roomQuery = useRoom(roomId);
  const query = useAssetPages({ buildingId, searchText });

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
      <View style={layoutStyles.listToolbar}>
        <SearchField
          placeholder={t('rooms.findPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <AppText variant="secondary">{t('rooms.findHint')}</AppText>
      </View>
      <QueryContent query={query}>
        {({ items }) => (
          <AppList
            data={items}
            scrollResetKey={searchText}
            keyExtractor={(asset) => asset.id}
            onEndReached={query.loadNextPage}
            renderItem={({ item: asset }) => (
              <MovableAssetRow
                asset={asset}
                isInRoom={asset.roomId === roomId}
                onMove={() => moveAssetHere(asset)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                illustration="search"
                title={t('rooms.notListedTitle')}
                message={t('rooms.notListedMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
