import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/common/PickerField';
import { RoomPickerDialog } from '../../../components/rooms/RoomPickerDialog';
import type { AssetDetails } from '../../../domain/entities';
import { useRoom } from '../../../hooks/rooms/useRooms';
import { formatRoom } from '../../../i18n/labels';

interface RoomFieldProps {
  form: UseFormReturn<AssetDetails>;
  buildingId: string;
}

export function RoomField({ form, buildingId }: RoomFieldProps) {
  const { t } = useTranslation();
  const { value: roomId, onChange } = useController({
    control: form.control,
    name: 'roomId',
  }).field;
  const room = useRoom(roomId).data;
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <PickerField
        label={t('fields.room')}
        valueText={room ? formatRoom(t, room) : null}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <RoomPickerDialog
          title={t('fields.room')}
          buildingId={buildingId}
          selectedRoomId={roomId}
          includesNoRoomOption
          allowsRoomCreation
          onSelect={(selectedRoomId) => {
            onChange(selectedRoomId);
            setIsPicking(false);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
