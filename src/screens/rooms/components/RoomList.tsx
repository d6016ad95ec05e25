import type { TFunction } from 'i18next';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../../components/common/AppButton';
import { AppList } from '../../../components/common/AppList';
import { EmptyState } from '../../../components/common/EmptyState';
import { SearchField } from '../../../components/common/SearchField';
import { SectionHeader } from '../../../components/common/SectionHeader';
import type { RoomSummary } from '../../../database/rooms/roomSummaryQueries';
import { calculateProgress, type StatusCounts } from '../../../domain/status';
import { createMatchKey, createSearchPredicate } from '../../../domain/textKeys';
import { formatFloor } from '../../../i18n/labels';
import { layoutStyles } from '../../../theme/layoutStyles';
import { RoomCard } from './RoomCard';

interface RoomEntry {
  roomId: string | null;
  name: string;
  heading: string;
  counts: StatusCounts;
  evidenceCount?: number;
}

interface RoomListProps {
  rooms: RoomSummary[];
  unassignedCounts: StatusCounts;
  onOpenRoom: (roomId: string | null) => void;
}

function listEntries(
  t: TFunction,
  rooms: RoomSummary[],
  unassignedCounts: StatusCounts,
): RoomEntry[] {
  const floors = new Set(rooms.map((room) => room.floor));
  const headingsByFloor = new Map(
    [...floors].map((floor) => [
      floor,
      floor === null ? t('rooms.noFloor') : formatFloor(t, floor),
    ]),
  );
  const entries = rooms.map((room): RoomEntry => ({
    roomId: room.id,
    name: room.name,
    heading: headingsByFloor.get(room.floor) ?? '',
    counts: room,
    evidenceCount: room.evidenceCount,
  }));
  if (calculateProgress(unassignedCounts).assetCount > 0) {
    entries.push({
      roomId: null,
      name: t('rooms.unassigned'),
      heading: t('common.noRoom'),
      counts: unassignedCounts,
    });
  }
  return entries;
}

export const RoomList = memo(function RoomList({
  rooms,
  unassignedCounts,
  onOpenRoom,
}: RoomListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  const allEntries = useMemo(
    () => listEntries(t, rooms, unassignedCounts),
    [t, rooms, unassignedCounts],
  );
  const isMatch = createSearchPredicate(searchText);
  const entries = allEntries.filter(({ name, heading }) => isMatch(`${name} ${heading}`));

  return (
    <>
      <View style={layoutStyles.listToolbar}>
        <SearchField
          placeholder={t('rooms.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <AppList
        data={entries}
        scrollResetKey={searchText}
        keyExtractor={(entry) => String(entry.roomId)}
        renderItem={({ item: { heading, ...cardProps }, index }) => (
          <View style={layoutStyles.stack}>
            {createMatchKey(heading) !== createMatchKey(entries[index - 1]?.heading ?? '') && (
              <SectionHeader title={heading} />
            )}
            <RoomCard {...cardProps} onOpen={onOpenRoom} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('rooms.noResultsTitle')}
            message={t('rooms.noResultsMessage')}
          >
            <AppButton
              variant="tonal"
              label={t('rooms.showAll')}
              onPress={() => setSearchText('')}
            />
          </EmptyState>
        }
      />
    </>
  );
});
