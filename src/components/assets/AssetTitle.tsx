import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Asset } from '../../domain/entities';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppText } from '../common/AppText';

interface AssetTitleProps {
  asset: Pick<Asset, 'code' | 'name'>;
  /** Further lines below the name. */
  children?: ReactNode;
}

/** An asset's code over its name, filling a row. */
export function AssetTitle({ asset, children }: AssetTitleProps) {
  return (
    <View style={layoutStyles.fill}>
      <AppText variant="code">{asset.code}</AppText>
      <AppText variant="title" numberOfLines={2}>
        {asset.name}
      </AppText>
      {children}
    </View>
  );
}
