import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, OverflowMenu } from '../../../components/common/OverflowMenu';
import { RoomFormDialog } from '../../../components/rooms/RoomFormDialog';
import type { RoomSummary } from '../../../database/rooms/roomSummaryQueries';
import type { Room } from '../../../domain/entities';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DeleteRoomDialog } from './DeleteRoomDialog';
import { MergeRoomDialog } from './MergeRoomDialog';

interface RoomMenuProps {
  room: RoomSummary;
  /** Null when the building has no other room. */
  nextRoom: Room | null;
}

export const RoomMenu = memo(function RoomMenu({ room, nextRoom }: RoomMenuProps) {
  const { buildingId } = room;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [openDialog, setOpenDialog] = useState<'edit' | 'merge' | 'delete' | null>(null);

  const closeDialog = () => setOpenDialog(null);
  const showRoom = (roomId: string) => navigation.replace('RoomDetail', { buildingId, roomId });

  const otherRoomItems: MenuItem[] = nextRoom
    ? [
        { icon: 'walk', label: t('rooms.next'), onPress: () => showRoom(nextRoom.id) },
        { icon: 'call-merge', label: t('rooms.merge'), onPress: () => setOpenDialog('merge') },
      ]
    : [];

  return (
    <>
      <OverflowMenu
        title={room.name}
        items={[
          { icon: 'pencil-outline', label: t('rooms.edit'), onPress: () => setOpenDialog('edit') },
          ...otherRoomItems,
          {
            icon: 'trash-can-outline',
            label: t('rooms.delete'),
            isDestructive: true,
            onPress: () => setOpenDialog('delete'),
          },
        ]}
      />
      {openDialog === 'edit' && (
        <RoomFormDialog
          buildingId={buildingId}
          room={room}
          onSaved={closeDialog}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'merge' && (
        <MergeRoomDialog room={room} onMerged={showRoom} onClose={closeDialog} />
      )}
      {openDialog === 'delete' && (
        <DeleteRoomDialog room={room} onDeleted={() => navigation.goBack()} onClose={closeDialog} />
      )}
    </>
  );
});
