import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getRowPressProps,
  type SelectableRowProps,
} from '../../../components/assets/selectableRowProps';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { CheckboxIcon } from '../../../components/common/CheckboxIcon';
import { IconLabel } from '../../../components/common/IconLabel';
import { StatusChip } from '../../../components/common/StatusChip';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';

export const AssetListRow = memo(function AssetListRow(props: SelectableRowProps) {
  const { asset, isSelected } = props;
  const { t } = useTranslation();
  const roomName = asset.roomName ?? t('common.noRoom');
  const evidenceLabel = t('common.evidenceCount', { count: asset.evidenceCount });

  return (
    <Card
      {...getRowPressProps(props)}
      aria-label={[
        asset.code,
        asset.name,
        t(`status.${asset.status}`),
        roomName,
        evidenceLabel,
      ].join(', ')}
      isSelected={isSelected}
      style={styles.card}
    >
      {isSelected !== undefined && <CheckboxIcon isChecked={isSelected} />}
      <View style={layoutStyles.fill}>
        <View style={layoutStyles.spacedRow}>
          <AppText variant="code" style={layoutStyles.shrink}>
            {asset.code}
          </AppText>
          <View style={styles.status}>
            <StatusChip status={asset.status} />
          </View>
        </View>
        <AppText variant="title" numberOfLines={2}>
          {asset.name}
        </AppText>
        <View style={layoutStyles.spacedRow}>
          <IconLabel icon="door" text={roomName} />
          <View>
            <IconLabel icon="camera-outline" text={String(asset.evidenceCount)} />
          </View>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  // Fits the widest chip, so that a long code wraps the same way under every status.
  status: { minWidth: 144, alignItems: 'flex-end' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
});
