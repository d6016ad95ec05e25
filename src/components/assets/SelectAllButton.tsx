import { useTranslation } from 'react-i18next';

import { type AssetList, useAssetMatchCount } from '../../hooks/assets/useAssetList';
import { AppIconButton } from '../common/AppIconButton';

/** Selects every matching asset, or none when all are selected. */
export function SelectAllButton({ list }: { list: AssetList }) {
  const { t } = useTranslation();
  const matchCount = useAssetMatchCount(list) ?? 0;

  return matchCount > 0 && matchCount === list.selectedIds?.size ? (
    <AppIconButton icon="select-off" label={t('assets.selectNone')} onPress={list.selectNone} />
  ) : (
    <AppIconButton icon="select-all" label={t('assets.selectAll')} onPress={list.selectAll} />
  );
}
