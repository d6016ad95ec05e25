import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '../../../components/common/SearchField';
import { type AssetList, useAssetListFilter } from '../../../hooks/assets/useAssetList';
import { layoutStyles } from '../../../theme/layoutStyles';
import { AssetFilterChips } from './AssetFilterChips';

export function AssetFilterBar({ list }: { list: AssetList }) {
  const { searchText = '', ...chipFilter } = useAssetListFilter(list);
  const { t } = useTranslation();

  return (
    <View style={layoutStyles.listToolbar}>
      <SearchField
        placeholder={t('assets.searchPlaceholder')}
        value={searchText}
        onChangeText={(text) => list.updateCriteria({ searchText: text })}
      />
      <AssetFilterChips {...chipFilter} onChange={list.updateCriteria} />
    </View>
  );
}
