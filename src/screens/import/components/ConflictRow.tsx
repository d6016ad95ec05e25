import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { CheckboxIcon } from '../../../components/common/CheckboxIcon';
import { Touchable } from '../../../components/common/Touchable';
import type { Conflict } from '../../../domain/csv/importPlan';
import { joinDetails } from '../../../i18n/formatters';
import { setConflictsAccepted, useImportWizardStore } from '../../../store/useImportWizardStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useChangeText } from './useChangeText';

interface ConflictRowProps {
  code: string;
  conflict: Conflict;
}

/** The value that the import will leave in the asset is the emphasized one. */
export function ConflictRow({ code, conflict }: ConflictRowProps) {
  const { t } = useTranslation();
  const { label, oldValue, newValue } = useChangeText(conflict.change);
  const isAccepted = useImportWizardStore((state) => state.acceptedConflictIds.has(conflict.id));
  const title = joinDetails([code, label]);
  const siteText = t('import.review.onSite', { value: oldValue });
  const fileText = t('import.review.inFile', { value: newValue });
  const getTextProps = (isEmphasized: boolean) =>
    isEmphasized
      ? ({ variant: 'code', color: 'text' } as const)
      : ({ variant: 'secondary' } as const);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isAccepted}
      aria-label={`${title}. ${siteText}. ${fileText}`}
      onPress={() => setConflictsAccepted([conflict.id], !isAccepted)}
      style={layoutStyles.row}
    >
      <View style={layoutStyles.fill}>
        <AppText variant="code">{title}</AppText>
        <AppText {...getTextProps(!isAccepted)}>{siteText}</AppText>
        <AppText {...getTextProps(isAccepted)}>{fileText}</AppText>
      </View>
      <CheckboxIcon isChecked={isAccepted} size={28} />
    </Touchable>
  );
}
