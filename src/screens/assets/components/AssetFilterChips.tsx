import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChip } from '../../../components/common/FilterChip';
import { OptionPickerDialog } from '../../../components/dialogs/OptionPickerDialog';
import { RoomPickerDialog } from '../../../components/rooms/RoomPickerDialog';
import type { AssetFilter } from '../../../domain/assetFilter';
import { ASSET_STATUSES } from '../../../domain/entities';
import { useRoom } from '../../../hooks/rooms/useRooms';
import type { AssetCriteria } from '../../../store/useAssetListStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { DistinctValuePickerDialog } from './DistinctValuePickerDialog';

interface AssetFilterChipsProps extends Omit<AssetFilter, 'searchText'> {
  onChange: (changes: AssetCriteria) => void;
}

export const AssetFilterChips = memo(function AssetFilterChips({
  buildingId,
  status,
  roomId,
  type,
  onChange,
}: AssetFilterChipsProps) {
  const { t } = useTranslation();
  const room = useRoom(roomId ?? null).data;
  const [openPicker, setOpenPicker] = useState<'status' | 'room' | 'type' | null>(null);

  const closePicker = () => setOpenPicker(null);
  function applyCriteria(changes: AssetCriteria) {
    closePicker();
    onChange(changes);
  }

  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        <FilterChip
          label={t('fields.status')}
          valueText={status && t(`status.${status}`)}
          onPress={() => setOpenPicker('status')}
          onClear={() => applyCriteria({ status: undefined })}
        />
        <FilterChip
          label={t('fields.room')}
          valueText={roomId === null ? t('common.noRoom') : room?.name}
          onPress={() => setOpenPicker('room')}
          onClear={() => applyCriteria({ roomId: undefined })}
        />
        <FilterChip
          label={t('fields.type')}
          valueText={type}
          onPress={() => setOpenPicker('type')}
          onClear={() => applyCriteria({ type: undefined })}
        />
      </View>

      {openPicker === 'status' && (
        <OptionPickerDialog
          title={t('fields.status')}
          options={ASSET_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          selectedValue={status}
          onSelect={(value) => applyCriteria({ status: value })}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'room' && (
        <RoomPickerDialog
          title={t('fields.room')}
          buildingId={buildingId}
          selectedRoomId={roomId}
          includesNoRoomOption
          onSelect={(value) => applyCriteria({ roomId: value })}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'type' && (
        <DistinctValuePickerDialog
          buildingId={buildingId}
          field="type"
          selectedValue={type}
          onSelect={(value) => applyCriteria({ type: value })}
          onDismiss={closePicker}
        />
      )}
    </>
  );
});
