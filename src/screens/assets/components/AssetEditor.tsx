import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/common/AppButton';
import { AppIconButton } from '../../../components/common/AppIconButton';
import { FormScreen } from '../../../components/common/FormScreen';
import { OverflowMenu } from '../../../components/common/OverflowMenu';
import { DeleteDialog } from '../../../components/dialogs/DeleteDialog';
import { AssetEvidenceSection } from '../../../components/evidence/AssetEvidenceSection';
import { RoomPickerDialog } from '../../../components/rooms/RoomPickerDialog';
import type { AdjacentAssetIds } from '../../../database/assets/assetListQueries';
import type { Asset, EvidenceKind } from '../../../domain/entities';
import { useAssetEditor } from '../../../hooks/assets/useAssetEditor';
import { useDeleteAsset } from '../../../hooks/assets/useAssets';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { layoutStyles } from '../../../theme/layoutStyles';
import { AssetFields } from './AssetFields';
import { ExtraColumns } from './ExtraColumns';
import { StatusSection } from './StatusSection';

interface AssetEditorProps extends AdjacentAssetIds {
  asset: Asset;
  onShowAsset: (assetId: string) => void;
}

export function AssetEditor({ asset, previousId, nextId, onShowAsset }: AssetEditorProps) {
  const { id: assetId, buildingId } = asset;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteAsset = useDeleteAsset();
  const { form, guard, saveChanges } = useAssetEditor(asset);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // Evidence belongs to a room, so the camera waits while the user picks one.
  const [pendingCaptureMode, setPendingCaptureMode] = useState<EvidenceKind | null>(null);

  function closeScreen() {
    guard.allowLeave();
    navigation.goBack();
  }

  async function saveAndClose() {
    if (await saveChanges()) {
      closeScreen();
    }
  }

  async function saveAndShowAsset(adjacentId: string | null) {
    if (adjacentId !== null && (await saveChanges())) {
      onShowAsset(adjacentId);
    }
  }

  async function saveAndOpenCamera(mode: EvidenceKind) {
    const roomId = form.getValues('roomId');
    if (roomId === null) {
      setPendingCaptureMode(mode);
    } else if (await saveChanges()) {
      navigation.navigate('Capture', { roomId, mode, assetId });
    }
  }

  return (
    <FormScreen
      title={asset.code}
      subtitle={asset.name}
      guard={guard}
      onSave={saveAndClose}
      actions={
        <>
          <AppIconButton
            icon="chevron-up"
            label={t('assets.previous')}
            disabled={previousId === null}
            onPress={() => saveAndShowAsset(previousId)}
          />
          <AppIconButton
            icon="chevron-down"
            label={t('assets.next')}
            disabled={nextId === null}
            onPress={() => saveAndShowAsset(nextId)}
          />
          <OverflowMenu
            title={asset.code}
            items={[
              {
                icon: 'video-outline',
                label: t('assets.recordVideo'),
                onPress: () => void saveAndOpenCamera('video'),
              },
              {
                icon: 'trash-can-outline',
                label: t('assets.delete'),
                isDestructive: true,
                onPress: () => setIsConfirmingDelete(true),
              },
            ]}
          />
        </>
      }
      secondaryAction={
        <AppButton
          variant="tonal"
          icon="camera"
          label={t('common.photo')}
          onPress={() => saveAndOpenCamera('photo')}
          style={layoutStyles.fill}
        />
      }
    >
      <StatusSection asset={asset} />
      <AssetFields form={form} buildingId={buildingId} isNew={false} />
      <AssetEvidenceSection buildingId={buildingId} assetId={assetId} />
      <ExtraColumns extra={asset.extra} />

      {pendingCaptureMode !== null && (
        <RoomPickerDialog
          title={t('assets.chooseRoomForCapture')}
          buildingId={buildingId}
          allowsRoomCreation
          onSelect={(roomId) => {
            setPendingCaptureMode(null);
            form.setValue('roomId', roomId, { shouldDirty: true });
            void saveAndOpenCamera(pendingCaptureMode);
          }}
          onDismiss={() => setPendingCaptureMode(null)}
        />
      )}
      {isConfirmingDelete && (
        <DeleteDialog
          title={t('assets.deleteTitle')}
          message={t('assets.deleteMessage', { code: asset.code })}
          deletedMessage={t('assets.deleted', { code: asset.code })}
          onDelete={() => deleteAsset(asset)}
          onDeleted={closeScreen}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  );
}
