import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssetList } from '../../hooks/assets/useAssetList';
import { AppIconButton } from '../common/AppIconButton';
import { Screen } from '../common/Screen';
import { AssetSelectionBar } from './AssetSelectionBar';

interface AssetListScreenProps extends ComponentProps<typeof Screen> {
  list: AssetList;
}

/** A Screen whose header and footer change while its asset list is in selection mode. */
export function AssetListScreen({ list, children, ...screenProps }: AssetListScreenProps) {
  const { t } = useTranslation();
  if (list.selectedIds === undefined) {
    return <Screen {...screenProps}>{children}</Screen>;
  }

  const selectedCount = list.selectedIds.size;
  const areAllSelected = selectedCount > 0 && selectedCount === list.query.data?.totalCount;
  return (
    <Screen
      title={t('assets.selectedCount', { count: selectedCount })}
      subtitle={screenProps.title}
      leadingButton="close"
      onLeadingPress={list.endSelection}
      actions={
        areAllSelected ? (
          <AppIconButton
            icon="select-off"
            label={t('assets.selectNone')}
            onPress={list.selectNone}
          />
        ) : (
          <AppIconButton icon="select-all" label={t('assets.selectAll')} onPress={list.selectAll} />
        )
      }
      footer={<AssetSelectionBar list={list} />}
    >
      {children}
    </Screen>
  );
}
