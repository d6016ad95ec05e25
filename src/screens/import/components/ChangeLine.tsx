import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import type { FieldChange } from '../../../domain/csv/importPlan';
import { useChangeText } from './useChangeText';

export function ChangeLine({ change }: { change: FieldChange }) {
  const { t } = useTranslation();
  const text = useChangeText(change);

  return (
    <AppText variant="secondary" aria-label={t('import.review.change', text)}>
      {`${text.label}: `}
      <AppText variant="secondary" style={change.oldValue !== null && styles.replaced}>
        {text.oldValue}
      </AppText>
      {' → '}
      <AppText variant="code" color="text">
        {text.newValue}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({ replaced: { textDecorationLine: 'line-through' } });
