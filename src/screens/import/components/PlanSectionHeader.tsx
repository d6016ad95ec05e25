import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../../components/common/AppButton';
import { AppText } from '../../../components/common/AppText';
import { SectionHeader } from '../../../components/common/SectionHeader';
import type { ImportPlan } from '../../../domain/csv/importPlan';
import { focusPlanSection } from '../../../store/useImportWizardStore';
import { SPACING } from '../../../theme/dimensions';
import { ConflictHint } from './ConflictHint';
import type { PlanHeading } from './planListItems';

interface PlanSectionHeaderProps {
  heading: PlanHeading;
  plan: ImportPlan;
  isFocused: boolean;
}

export function PlanSectionHeader({ heading, plan, isFocused }: PlanSectionHeaderProps) {
  const { t } = useTranslation();
  const { section, entryCount, isTruncated } = heading;
  const action = (isFocused || isTruncated) && (
    <AppButton
      variant="text"
      label={
        isFocused
          ? t('import.review.showOverview')
          : t('import.review.showAll', { total: entryCount })
      }
      onPress={() => focusPlanSection(isFocused ? null : section)}
    />
  );

  return (
    <View style={styles.container}>
      <SectionHeader title={t(`import.review.sections.${section}`)} action={action} />
      {section === 'conflicts' && <ConflictHint plan={plan} />}
      {entryCount === 0 && <AppText variant="secondary">{t('import.review.emptySection')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: SPACING.md, gap: SPACING.sm } });
