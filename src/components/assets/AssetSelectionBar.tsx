import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssetStatus } from '../../domain/entities';
import type { AssetList } from '../../hooks/assets/useAssetList';
import { useMoveAssets } from '../../hooks/assets/useMoveAssets';
import { useSetAssetStatus } from '../../hooks/assets/useSetAssetStatus';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppButton } from '../common/AppButton';
import { RoomPickerDialog } from '../rooms/RoomPickerDialog';
import { StatusButtons } from './StatusButtons';

/** The footer of a list in selection mode. Each action applies to the whole selection. */
export function AssetSelectionBar({ list }: { list: AssetList }) {
  const { t } = useTranslation();
  const setAssetStatus = useSetAssetStatus();
  const moveAssets = useMoveAssets();
  const [isPickingRoom, setIsPickingRoom] = useState(false);

  const { buildingId } = list.initialFilter;
  const assetIds = [...(list.selectedIds ?? [])];
  const isEmpty = assetIds.length === 0;
  const subject = t('common.assetCount', { count: assetIds.length });

  const { runAction: applyStatus } = useExclusiveAction(async (status: AssetStatus) => {
    if (await setAssetStatus({ buildingId, assetIds, status }, subject)) {
      list.endSelection();
    }
  });

  const { runAction: applyRoom } = useExclusiveAction(async (roomId: string | null) => {
    setIsPickingRoom(false);
    if (await moveAssets({ buildingId, assetIds, roomId }, subject)) {
      list.endSelection();
    }
  });

  return (
    <View style={layoutStyles.fill}>
      <StatusButtons disabled={isEmpty} onSelect={applyStatus} />
      <View style={styles.secondaryActions}>
        <AppButton
          variant="text"
          icon="door"
          label={t('assets.moveToRoom')}
          disabled={isEmpty}
          onPress={() => setIsPickingRoom(true)}
          style={layoutStyles.fill}
        />
        <AppButton
          variant="text"
          icon="restore"
          label={t('assets.resetToOpen')}
          disabled={isEmpty}
          onPress={() => applyStatus('open')}
          style={layoutStyles.fill}
        />
      </View>
      {isPickingRoom && (
        <RoomPickerDialog
          title={t('assets.moveToRoom')}
          buildingId={buildingId}
          includesNoRoomOption
          allowsRoomCreation
          onSelect={applyRoom}
          onDismiss={() => setIsPickingRoom(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', gap: SPACING.sm, marginBottom: -SPACING.sm },
});
