import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { useAssetWithAdjacentIds } from '../../hooks/assets/useAssets';
import type { ScreenProps } from '../../navigation/routes';
import { AssetEditor } from './components/AssetEditor';

export function AssetDetailScreen({ navigation, route }: ScreenProps<'AssetDetail'>) {
  const { t } = useTranslation();
  const query = useAssetWithAdjacentIds(route.params.assetId, route.params.filter);

  return (
    <QueryScreen title={t('assets.detailTitle')} query={query}>
      {(data) => (
        <AssetEditor
          key={data.asset.id}
          {...data}
          onShowAsset={(assetId) => navigation.setParams({ assetId })}
        />
      )}
    </QueryScreen>
  );
}
