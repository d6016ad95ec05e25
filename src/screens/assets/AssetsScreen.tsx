import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetListScreen } from '../../components/assets/AssetListScreen';
import { AddButton } from '../../components/common/AddButton';
import { AppButton } from '../../components/common/AppButton';
import { AppIconButton } from '../../components/common/AppIconButton';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { calculateProgress } from '../../domain/status';
import { useAssetList } from '../../hooks/assets/useAssetList';
import { useBuildingSummary } from '../../hooks/buildings/useBuildings';
import type { ScreenProps } from '../../navigation/routes';
import { AssetCountText } from './components/AssetCountText';
import { AssetFilterBar } from './components/AssetFilterBar';
import { AssetResults } from './components/AssetResults';

export function AssetsScreen({ navigation, route }: ScreenProps<'Assets'>) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const buildingQuery = useBuildingSummary(buildingId);
  const list = useAssetList(route.params);

  const building = buildingQuery.data;
  const assetCount = building ? calculateProgress(building).assetCount : 0;
  const addAsset = useCallback(
    () => navigation.navigate('NewAsset', { buildingId }),
    [navigation, buildingId],
  );

  const emptyState = (
    <EmptyState
      illustration="assets"
      title={t('assets.emptyTitle')}
      message={t('assets.emptyMessage')}
    >
      <AppButton
        icon="tray-arrow-down"
        label={t('buildings.importCsv')}
        onPress={() => navigation.navigate('Import', { buildingId })}
      />
      <AppButton variant="tonal" icon="plus" label={t('assets.add')} onPress={addAsset} />
    </EmptyState>
  );

  const filteredList = (
    <>
      <AssetFilterBar list={list} />
      <AssetResults list={list} />
    </>
  );

  return (
    <AssetListScreen
      list={list}
      title={t('assets.title')}
      subtitle={building && <AssetCountText list={list} building={building} />}
      actions={
        assetCount > 0 && (
          <AppIconButton
            icon="checkbox-multiple-marked-outline"
            label={t('assets.select')}
            onPress={list.selectNone}
          />
        )
      }
      floatingButton={assetCount > 0 && <AddButton label={t('assets.add')} onPress={addAsset} />}
    >
      <QueryContent query={buildingQuery}>
        {() => (assetCount === 0 ? emptyState : filteredList)}
      </QueryContent>
    </AssetListScreen>
  );
}
