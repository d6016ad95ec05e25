import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppList } from '../../../components/common/AppList';
import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryContent } from '../../../components/common/QueryContent';
import { SearchField } from '../../../components/common/SearchField';
import type { AssetListItem } from '../../../database/assets/assetListQueries';
import { useAssetPages } from '../../../hooks/assets/useAssets';
import { layoutStyles } from '../../../theme/layoutStyles';
import { MovableAssetRow } from './MovableAssetRow';

interface MovableAssetSearchProps {
  buildingId: string;
  /** The room that the assets can move to. */
  roomId: string;
  onMove: (asset: AssetListItem) => void;
}

export function MovableAssetSearch({ buildingId, roomId, onMove }: MovableAssetSearchProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useAssetPages({ buildingId, searchText });

  return (
    <>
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
              <MovableAssetRow asset={asset} isInRoom={asset.roomId === roomId} onMove={onMove} />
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
    </>
  );
}
