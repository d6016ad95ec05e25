import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getRowPressProps,
  type SelectableRowProps,
} from '../../../components/assets/selectableRowProps';
import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { CheckboxIcon } from '../../../components/common/CheckboxIcon';
import { IconLabel } from '../../../components/common/IconLabel';
import { StatusChip } from '../../../components/common/StatusChip';
import { useRowTexts } from '../../../hooks/useRowTexts';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';

const HORIZONTAL_PADDING = 14;
const CHECKBOX_COLUMN_WIDTH = 38;

/** Every nested view adds to the time of a search keystroke, so the layout is kept flat. */
export const AssetListRow = memo(function AssetListRow(props: SelectableRowProps) {
  const { asset, isSelected } = props;
  const texts = useRowTexts();
  const isSelecting = isSelected !== undefined;
  const roomName = asset.roomName ?? texts.noRoom;

  return (
    <Card
      {...getRowPressProps(props)}
      aria-label={[
        asset.code,
        asset.name,
        texts.formatStatus(asset.status),
        roomName,
        texts.formatEvidenceCount(asset.evidenceCount),
      ].join(', ')}
      isSelected={isSelected}
      style={[styles.card, isSelecting && styles.selectingCard]}
    >
      {isSelecting && (
        <View style={styles.checkbox}>
          <CheckboxIcon isChecked={isSelected} />
        </View>
      )}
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
      <View style={styles.details}>
        <AppIcon name="door" size={15} color="secondaryText" />
        <AppText variant="secondary" numberOfLines={1} style={layoutStyles.fill}>
          {roomName}
        </AppText>
        <IconLabel icon="camera-outline" text={String(asset.evidenceCount)} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, paddingHorizontal: HORIZONTAL_PADDING, paddingVertical: 11 },
  selectingCard: { paddingLeft: HORIZONTAL_PADDING + CHECKBOX_COLUMN_WIDTH },
  checkbox: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: HORIZONTAL_PADDING,
    justifyContent: 'center',
  },
  // Fits the widest chip, so that a long code wraps the same way under every status.
  status: { minWidth: 144, alignItems: 'flex-end' },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
