import { useTranslation } from 'react-i18next';

import { type AssetList, useAssetListFilter } from '../../hooks/assets/useAssetList';
import { useAssetPages } from '../../hooks/assets/useAssets';
import { AppIconButton } from '../common/AppIconButton';

/** Selects every matching asset, or none when all are selected. */
export function SelectAllButton({ list }: { list: AssetList }) {
  const { t } = useTranslation();
  const matchCount = useAssetPages(useAssetListFilter(list)).data?.totalCount ?? 0;

  return matchCount > 0 && matchCount === list.selectedIds?.size ? (
    <AppIconButton icon="select-off" label={t('assets.selectNone')} onPress={list.selectNone} />
  ) : (
    <AppIconButton icon="select-all" label={t('assets.selectAll')} onPress={list.selectAll} />
  );
}
