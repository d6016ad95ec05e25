import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { CheckboxIcon } from '../../../components/common/CheckboxIcon';
import { Touchable } from '../../../components/common/Touchable';
import type { AssetChoice } from '../../../hooks/evidence/useAssetChoices';
import { joinDetails } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';
import { createThemedStyles } from '../../../theme/themedStyles';

interface AssetChoiceRowProps {
  asset: AssetChoice;
  showsRoom: boolean;
  isChecked: boolean;
  onToggle: (asset: AssetChoice) => void;
}

export const AssetChoiceRow = memo(function AssetChoiceRow({
  asset,
  showsRoom,
  isChecked,
  onToggle,
}: AssetChoiceRowProps) {
  const styles = useStyles();
  const roomName = showsRoom ? asset.roomName : null;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={joinDetails([asset.code, asset.name, roomName])}
      onPress={() => onToggle(asset)}
      style={styles.row}
    >
      <CheckboxIcon isChecked={isChecked} />
      <AppText variant="code" numberOfLines={2} style={styles.code}>
        {asset.code}
      </AppText>
      <View style={layoutStyles.fill}>
        <AppText numberOfLines={2}>{asset.name}</AppText>
        {Boolean(roomName) && (
          <AppText variant="caption" numberOfLines={1}>
            {roomName}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  code: { minWidth: 64, maxWidth: '40%' },
}));
