import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { EMPTY_ASSET_DETAILS } from '../../domain/assetEdits';
import { useSuggestedCode } from '../../hooks/assets/useAssets';
import type { ScreenProps } from '../../navigation/routes';
import { NewAssetForm } from './components/NewAssetForm';

export function NewAssetScreen({ route }: ScreenProps<'NewAsset'>) {
  const { buildingId, roomId = null } = route.params;
  const { t } = useTranslation();
  const query = useSuggestedCode(buildingId);

  return (
    <QueryScreen title={t('assets.newTitle')} query={query}>
      {(code) => (
        <NewAssetForm
          buildingId={buildingId}
          initialDetails={{ ...EMPTY_ASSET_DETAILS, code, roomId }}
        />
      )}
    </QueryScreen>
  );
}
