import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { RoomPickerDialog } from '../../../components/rooms/RoomPickerDialog';
import type { Room } from '../../../domain/entities';
import { useMergeRooms, useRoom } from '../../../hooks/rooms/useRooms';
import { formatRoom } from '../../../i18n/labels';
import { showSnackbar } from '../../../store/useSnackbarStore';

interface MergeRoomDialogProps {
  room: Room;
  onMerged: (targetRoomId: string) => void;
  onClose: () => void;
}

/** Asks for the target room, then for confirmation. */
export function MergeRoomDialog({ room, onMerged, onClose }: MergeRoomDialogProps) {
  const { t } = useTranslation();
  const mergeRooms = useMergeRooms();
  const [targetRoomId, setTargetRoomId] = useState<string | null>(null);
  const targetRoom = useRoom(targetRoomId).data;

  async function confirmMerge(target: Room) {
    const outcome = await mergeRooms({
      buildingId: room.buildingId,
      sourceRoomId: room.id,
      targetRoomId: target.id,
    });
    onClose();
    if (outcome.isOk) {
      showSnackbar({ text: t('rooms.merged') });
      onMerged(target.id);
    }
  }

  if (!targetRoom) {
    return (
      <RoomPickerDialog
        title={t('rooms.merge')}
        buildingId={room.buildingId}
        excludedRoomId={room.id}
        onSelect={setTargetRoomId}
        onDismiss={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t('rooms.mergeTitle')}
      message={t('rooms.mergeMessage', {
        source: formatRoom(t, room),
        target: formatRoom(t, targetRoom),
      })}
      confirmLabel={t('rooms.mergeConfirm')}
      onConfirm={() => confirmMerge(targetRoom)}
      onCancel={onClose}
    />
  );
}
