import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../components/common/AddButton';
import { AppButton } from '../../components/common/AppButton';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { RoomFormDialog } from '../../components/rooms/RoomFormDialog';
import { calculateProgress } from '../../domain/status';
import { useRoomOverview } from '../../hooks/rooms/useRooms';
import { joinDetails } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { RoomList } from './components/RoomList';

export function RoomsScreen({ navigation, route }: ScreenProps<'Rooms'>) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const query = useRoomOverview(buildingId);
  const [isAddingRoom, setIsAddingRoom] = useState(false);

  const overview = query.data;
  const hasEntries =
    overview !== undefined &&
    overview.rooms.length + calculateProgress(overview.unassignedCounts).assetCount > 0;
  const addRoom = () => setIsAddingRoom(true);
  const openRoom = useCallback(
    (roomId: string | null) => navigation.navigate('RoomDetail', { buildingId, roomId }),
    [navigation, buildingId],
  );

  return (
    <Screen
      title={t('rooms.title')}
      subtitle={
        overview &&
        joinDetails([
          overview.building.name,
          overview.completion.roomCount > 0 && t('rooms.completion', { ...overview.completion }),
        ])
      }
      floatingButton={hasEntries && <AddButton label={t('rooms.add')} onPress={addRoom} />}
    >
      <QueryContent query={query}>
        {({ rooms, unassignedCounts }) =>
          hasEntries ? (
            <RoomList rooms={rooms} unassignedCounts={unassignedCounts} onOpenRoom={openRoom} />
          ) : (
            <EmptyState
              illustration="rooms"
              title={t('rooms.emptyTitle')}
              message={t('rooms.emptyMessage')}
            >
              <AppButton icon="plus" label={t('rooms.add')} onPress={addRoom} />
            </EmptyState>
          )
        }
      </QueryContent>
      {isAddingRoom && (
        <RoomFormDialog
          buildingId={buildingId}
          onSaved={(roomId) => {
            setIsAddingRoom(false);
            openRoom(roomId);
          }}
          onDismiss={() => setIsAddingRoom(false)}
        />
      )}
    </Screen>
  );
}
