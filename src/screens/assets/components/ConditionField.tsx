import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../../components/common/AppButton';
import { AppText } from '../../../components/common/AppText';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { type AssetDetails, CONDITIONS } from '../../../domain/entities';
import { joinDetails } from '../../../i18n/formatters';
import { formatCondition } from '../../../i18n/labels';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';

export function ConditionField({ form }: { form: UseFormReturn<AssetDetails> }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'condition' }).field;

  return (
    <>
      <SectionHeader
        title={joinDetails([t('fields.condition'), value !== null && formatCondition(t, value)])}
        action={
          <AppButton
            variant="text"
            label={t('common.clear')}
            disabled={value === null}
            onPress={() => onChange(null)}
          />
        }
      />
      <View style={styles.scale}>
        <SegmentedControl
          label={t('fields.condition')}
          options={CONDITIONS.map((condition) => ({
            value: condition,
            label: String(condition),
            accessibilityLabel: formatCondition(t, condition),
          }))}
          value={value}
          onChange={onChange}
        />
        <View style={layoutStyles.spacedRow} aria-hidden>
          <AppText variant="caption">{t('condition.score1')}</AppText>
          <AppText variant="caption">{t('condition.score5')}</AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ scale: { gap: SPACING.xs } });
