import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssetList } from '../../hooks/assets/useAssetList';
import { Screen } from '../common/Screen';
import { AssetSelectionBar } from './AssetSelectionBar';
import { SelectAllButton } from './SelectAllButton';

interface AssetListScreenProps extends ComponentProps<typeof Screen> {
  list: AssetList;
}

/** A Screen whose header and footer change while its asset list is in selection mode. */
export function AssetListScreen({ list, children, ...screenProps }: AssetListScreenProps) {
  const { t } = useTranslation();
  if (list.selectedIds === undefined) {
    return <Screen {...screenProps}>{children}</Screen>;
  }

  return (
    <Screen
      title={t('assets.selectedCount', { count: list.selectedIds.size })}
      subtitle={screenProps.title}
      leadingButton="close"
      onLeadingPress={list.endSelection}
      actions={<SelectAllButton list={list} />}
      footer={<AssetSelectionBar list={list} />}
    >
      {children}
    </Screen>
  );
}
