import { useTranslation } from 'react-i18next';

import { type DeleteConsequence, DeleteDialog } from '../../../components/dialogs/DeleteDialog';
import type { RoomSummary } from '../../../database/rooms/roomSummaryQueries';
import { calculateProgress } from '../../../domain/status';
import { useDeleteRoom, useEvidenceLinkedElsewhereCount } from '../../../hooks/rooms/useRooms';

interface DeleteRoomDialogProps {
  room: RoomSummary;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteRoomDialog({ room, onDeleted, onClose }: DeleteRoomDialogProps) {
  const { t } = useTranslation();
  const deleteRoom = useDeleteRoom();
  const linkedElsewhereCount = useEvidenceLinkedElsewhereCount(room.id).data ?? 0;

  const counts = [
    ['camera-outline', 'rooms.deletedEvidence', room.evidenceCount],
    ['link-variant', 'rooms.linkedElsewhere', linkedElsewhereCount],
    ['format-list-checks', 'rooms.unassignedAssets', calculateProgress(room).assetCount],
  ] as const;
  const consequences = counts
    .filter(([, , count]) => count > 0)
    .map(([icon, key, count]): DeleteConsequence => ({ icon, text: t(key, { count }) }));

  return (
    <DeleteDialog
      title={t('rooms.deleteTitle')}
      message={t('rooms.deleteMessage', { name: room.name })}
      consequences={consequences}
      deletedMessage={t('rooms.deleted')}
      onDelete={() => deleteRoom(room)}
      onDeleted={onDeleted}
      onClose={onClose}
    />
  );
}
