import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../../components/common/AppButton';
import { AppList } from '../../../components/common/AppList';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryContent } from '../../../components/common/QueryContent';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { StatusProgressBar } from '../../../components/common/StatusProgressBar';
import { RoomEvidenceSection } from '../../../components/evidence/RoomEvidenceSection';
import type { AssetListItem } from '../../../database/assets/assetListQueries';
import type { ConfirmedStatus } from '../../../domain/entities';
import { calculateProgress } from '../../../domain/status';
import type { AssetList } from '../../../hooks/assets/useAssetList';
import { useAssetPages } from '../../../hooks/assets/useAssets';
import { useSetAssetStatus } from '../../../hooks/assets/useSetAssetStatus';
import type { RoomDetail } from '../../../hooks/rooms/useRooms';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { layoutStyles } from '../../../theme/layoutStyles';
import { ChecklistRow } from './ChecklistRow';
import { NextRoomCard } from './NextRoomCard';

interface RoomChecklistProps {
  detail: RoomDetail;
  list: AssetList;
}

export function RoomChecklist({ detail: { room, nextRoom, counts }, list }: RoomChecklistProps) {
  const { buildingId } = list.initialFilter;
  const query = useAssetPages(list.initialFilter);
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const setAssetStatus = useSetAssetStatus();
  const { assetCount } = calculateProgress(counts);

  const confirmStatus = useCallback(
    (asset: AssetListItem, status: ConfirmedStatus) =>
      setAssetStatus({ buildingId, assetIds: [asset.id], status }, asset.code),
    [buildingId, setAssetStatus],
  );

  const { selectedIds, openAsset, toggleAsset } = list;
  const renderRow = useCallback(
    ({ item: asset }: { item: AssetListItem }) => (
      <ChecklistRow
        asset={asset}
        isSelected={selectedIds?.has(asset.id)}
        onOpen={openAsset}
        onToggle={toggleAsset}
        onConfirm={confirmStatus}
      />
    ),
    [selectedIds, openAsset, toggleAsset, confirmStatus],
  );

  const addAsset = (roomId: string) =>
    navigation.navigate('AddAssetToRoom', { buildingId, roomId });

  const header = (
    <View style={layoutStyles.listHeader}>
      <StatusProgressBar counts={counts} />
      {room && <RoomEvidenceSection buildingId={buildingId} roomId={room.id} />}
      <SectionHeader
        title={joinDetails([t('assets.title'), formatNumber(assetCount)])}
        action={
          room &&
          assetCount > 0 && (
            <AppButton
              variant="text"
              icon="plus"
              label={t('rooms.addAsset')}
              onPress={() => addAsset(room.id)}
            />
          )
        }
      />
    </View>
  );

  const emptyState = room ? (
    <EmptyState
      illustration="assets"
      title={t('rooms.noAssetsTitle')}
      message={t('rooms.noAssetsMessage')}
    >
      <AppButton
        variant="tonal"
        icon="plus"
        label={t('assets.add')}
        onPress={() => addAsset(room.id)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      illustration="success"
      title={t('rooms.allAssignedTitle')}
      message={t('rooms.allAssignedMessage')}
    >
      <AppButton label={t('common.goBack')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );

  return (
    <QueryContent query={query}>
      {({ items }) => (
        <AppList
          data={items}
          keyExtractor={(asset) => asset.id}
          onEndReached={query.loadNextPage}
          ListHeaderComponent={header}
          renderItem={renderRow}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            nextRoom && selectedIds === undefined ? (
              <NextRoomCard
                nextRoom={nextRoom}
                isCurrentRoomComplete={assetCount > 0 && counts.open === 0}
              />
            ) : null
          }
        />
      )}
    </QueryContent>
  );
}
