import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '../../../components/common/AppButton';
import { goToPreviousStep } from '../../../hooks/import/useImportNavigation';
import { layoutStyles } from '../../../theme/layoutStyles';

interface StepFooterProps {
  label: string;
  disabled?: boolean;
  onPress: () => unknown;
}

/** The step's main action, beside Back for phones without a back button. */
export function StepFooter(buttonProps: StepFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      <AppButton
        variant="tonal"
        label={t('common.back')}
        onPress={goToPreviousStep}
        style={styles.back}
      />
      <AppButton {...buttonProps} style={layoutStyles.fill} />
    </>
  );
}

const styles = StyleSheet.create({ back: { minWidth: 84 } });
