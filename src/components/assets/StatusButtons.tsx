import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type AssetStatus, CONFIRMED_STATUSES, type ConfirmedStatus } from '../../domain/entities';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { STATUS_ICONS } from '../../theme/icons';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/themedStyles';
import { STATUS_TONES } from '../../theme/tones';
import { AppIcon } from '../common/AppIcon';
import { FittedText } from '../common/FittedText';
import { Touchable } from '../common/Touchable';

interface StatusButtonsProps {
  currentStatus?: AssetStatus;
  disabled?: boolean;
  onSelect: (status: ConfirmedStatus) => void;
}

/** The three status buttons with their labels, across the width of the screen. */
export function StatusButtons({ currentStatus, disabled, onSelect }: StatusButtonsProps) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={styles.row}>
      {CONFIRMED_STATUSES.map((status) => {
        const isCurrent = status === currentStatus;
        const label = t(`status.${status}`);
        const tone = STATUS_TONES[status];
        const colorStyle = isCurrent
          ? { backgroundColor: colors[tone], borderColor: colors[tone] }
          : { borderColor: colors.inputOutline };
        return (
          <Touchable
            key={status}
            aria-label={label}
            aria-selected={isCurrent}
            disabled={disabled}
            // A repeated tap must not replace the time stamp or the change that Undo reverts.
            onPress={() => !isCurrent && onSelect(status)}
            style={[styles.button, colorStyle]}
          >
            <AppIcon
              name={isCurrent ? STATUS_ICONS[status].filled : STATUS_ICONS[status].outlined}
              color={isCurrent ? 'background' : tone}
            />
            <FittedText
              variant="chip"
              color={isCurrent ? 'background' : 'text'}
              style={layoutStyles.centeredText}
            >
              {label}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  button: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingTop: 9,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
