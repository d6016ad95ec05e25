import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { EVIDENCE_KINDS, type EvidenceKind } from '../../../domain/entities';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';
import { OVERLAY_COLORS } from '../../../theme/overlayColors';

interface ModeSwitchProps {
  mode: EvidenceKind;
  disabled: boolean;
  onChange: (mode: EvidenceKind) => void;
}

export function ModeSwitch({ mode, disabled, onChange }: ModeSwitchProps) {
  const { t } = useTranslation();
  const labels = { photo: t('common.photo'), video: t('common.video') };

  return (
    <View role="radiogroup" aria-label={t('evidence.captureMode')} style={layoutStyles.row}>
      {EVIDENCE_KINDS.map((kind) => {
        const isSelected = kind === mode;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            aria-label={labels[kind]}
            disabled={disabled && !isSelected}
            onPress={() => onChange(kind)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={isSelected && styles.selectedText}
            >
              {labels[kind]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minWidth: 88,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  selected: { backgroundColor: OVERLAY_COLORS.content },
  selectedText: { color: OVERLAY_COLORS.onContent },
});
