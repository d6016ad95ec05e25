import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AssetTitle } from '../../../components/assets/AssetTitle';
import {
  getRowPressProps,
  type SelectableRowProps,
} from '../../../components/assets/selectableRowProps';
import { AppIcon } from '../../../components/common/AppIcon';
import { Card } from '../../../components/common/Card';
import { CheckboxIcon } from '../../../components/common/CheckboxIcon';
import { StatusChip } from '../../../components/common/StatusChip';
import { Touchable } from '../../../components/common/Touchable';
import type { AssetListItem } from '../../../database/assets/assetListQueries';
import { CONFIRMED_STATUSES, type ConfirmedStatus } from '../../../domain/entities';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/dimensions';
import { STATUS_ICONS } from '../../../theme/icons';
import { useColors } from '../../../theme/themedStyles';
import { STATUS_TONES } from '../../../theme/tones';

const BUTTON_GAP = 6;
/** In dp at font scale 1. On a narrower screen the buttons go below the title. */
const MIN_SINGLE_LINE_WIDTH = 320;

interface ChecklistRowProps extends SelectableRowProps {
  onConfirm: (asset: AssetListItem, status: ConfirmedStatus) => Promise<unknown>;
}

export const ChecklistRow = memo(function ChecklistRow({
  onConfirm,
  ...rowProps
}: ChecklistRowProps) {
  const { asset, isSelected } = rowProps;
  const { t } = useTranslation();
  const colors = useColors();
  const { runAction: confirmStatus } = useExclusiveAction(onConfirm);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const isSelecting = isSelected !== undefined;

  return (
    <Card isSelected={isSelected} style={styles.card}>
      <Touchable
        {...getRowPressProps(rowProps)}
        aria-label={[asset.code, asset.name, t(`status.${asset.status}`)].join(', ')}
        style={[styles.title, isStacked && styles.stackedTitle]}
      >
        {isSelecting && <CheckboxIcon isChecked={isSelected} />}
        <AssetTitle asset={asset} />
        {isSelecting && <StatusChip status={asset.status} />}
      </Touchable>
      {!isSelecting && (
        <View style={[styles.statusArea, isStacked && styles.stackedStatusArea]}>
          {asset.status === 'open' ? (
            CONFIRMED_STATUSES.map((status) => (
              <Touchable
                key={status}
                aria-label={t('rooms.markAsset', {
                  status: t(`status.${status}`),
                  code: asset.code,
                })}
                onPress={() => confirmStatus(asset, status)}
                style={[
                  styles.button,
                  { backgroundColor: colors[`${STATUS_TONES[status]}Container`] },
                ]}
              >
                <AppIcon name={STATUS_ICONS[status].plain} size={26} color={STATUS_TONES[status]} />
              </Touchable>
            ))
          ) : (
            <StatusChip status={asset.status} />
          )}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: SPACING.sm,
    padding: 0,
    paddingRight: 10,
  },
  title: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  stackedTitle: { flexBasis: '100%' },
  stackedStatusArea: { height: MIN_TOUCH_SIZE, marginBottom: SPACING.sm },
  // The fixed width keeps the row's height when a chip replaces the buttons. The area itself
  // ignores presses, so the second tap of a double tap does not open the asset.
  statusArea: {
    width: 3 * MIN_TOUCH_SIZE + 2 * BUTTON_GAP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: BUTTON_GAP,
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
