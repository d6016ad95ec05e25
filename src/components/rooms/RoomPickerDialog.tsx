import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRooms } from '../../hooks/rooms/useRooms';
import { formatFloor } from '../../i18n/labels';
import { AppButton } from '../common/AppButton';
import type { PickerOption } from '../dialogs/OptionList';
import { OptionPickerDialog } from '../dialogs/OptionPickerDialog';
import { RoomFormDialog } from './RoomFormDialog';

interface RoomPickerDialogProps {
  title: string;
  buildingId: string;
  selectedRoomId?: string | null;
  excludedRoomId?: string;
  includesNoRoomOption?: boolean;
  allowsRoomCreation?: boolean;
  /** roomId is null only for the option that includesNoRoomOption adds. */
  onSelect: (roomId: string | null) => void;
  onDismiss: () => void;
}

export function RoomPickerDialog({
  title,
  buildingId,
  selectedRoomId,
  excludedRoomId,
  includesNoRoomOption = false,
  allowsRoomCreation = false,
  onSelect,
  onDismiss,
}: RoomPickerDialogProps) {
  const { t } = useTranslation();
  const { data: rooms, error } = useRooms(buildingId);
  const [isCreatingRoom, setIsCreatingRoom] = useState(false);

  if (isCreatingRoom) {
    return <RoomFormDialog buildingId={buildingId} onSaved={onSelect} onDismiss={onDismiss} />;
  }
  if (rooms === undefined && error === null) {
    return null;
  }

  const options: PickerOption<string | null>[] = (rooms ?? [])
    .filter((room) => room.id !== excludedRoomId)
    .map(({ id, name, floor }) => ({
      value: id,
      label: name,
      description: floor === null ? undefined : formatFloor(t, floor),
    }));
  const noRoomOption = { value: null, label: t('common.noRoom') };

  return (
    <OptionPickerDialog
      title={title}
      options={includesNoRoomOption && error === null ? [noRoomOption, ...options] : options}
      selectedValue={selectedRoomId}
      emptyText={error === null ? t('rooms.noOtherRooms') : t('errors.loadFailed')}
      extraAction={
        allowsRoomCreation && (
          <AppButton
            variant="text"
            icon="plus"
            label={t('rooms.newTitle')}
            onPress={() => setIsCreatingRoom(true)}
          />
        )
      }
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}
