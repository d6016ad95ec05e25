import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Room, RoomDetails } from '../../domain/entities';
import { roomSchema } from '../../domain/validation';
import { useSaveRoom } from '../../hooks/rooms/useRooms';
import { TRANSLATED_ERROR_TYPE } from '../../hooks/useFieldErrorText';
import { formatWriteError } from '../../i18n/labels';
import { AppButton } from '../common/AppButton';
import { FormTextField } from '../common/FormTextField';
import { AppDialog } from '../dialogs/AppDialog';

interface RoomFormDialogProps {
  buildingId: string;
  /** Omitted to create a room. */
  room?: Room;
  onSaved: (roomId: string) => void;
  onDismiss: () => void;
}

export function RoomFormDialog({ buildingId, room, onSaved, onDismiss }: RoomFormDialogProps) {
  const { t } = useTranslation();
  const saveRoom = useSaveRoom();
  const form = useForm<RoomDetails>({
    resolver: zodResolver(roomSchema),
    defaultValues: { name: room?.name ?? '', floor: room?.floor ?? null },
  });

  const submitForm = form.handleSubmit(async (details) => {
    const outcome = await saveRoom({ buildingId, roomId: room?.id, details });
    if (outcome.isOk) {
      onSaved(outcome.result);
    } else {
      form.setError('name', {
        type: TRANSLATED_ERROR_TYPE,
        message: formatWriteError(t, outcome.error),
      });
    }
  });

  return (
    <AppDialog
      title={room ? t('rooms.edit') : t('rooms.newTitle')}
      onDismiss={onDismiss}
      isDismissedByBackdrop={!form.formState.isDirty}
      actions={
        <>
          <AppButton variant="text" label={t('common.cancel')} onPress={onDismiss} />
          <AppButton variant="text" label={t('common.save')} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        form={form}
        name="name"
        nextName="floor"
        label={t('fields.name')}
        isRequired
        autoFocus
      />
      <FormTextField
        form={form}
        name="floor"
        label={t('fields.floor')}
        placeholder={t('rooms.floorExample')}
      />
    </AppDialog>
  );
}
