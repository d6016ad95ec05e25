import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { FatalErrorView } from '../../components/common/FatalErrorView';
import type { StartupResult } from '../../services/app/startApp';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/themedStyles';

interface StartupScreenProps {
  /** Null while the app starts. */
  result: Extract<StartupResult, { state: 'failed' }> | null;
  onRetry: () => unknown;
}

export function StartupScreen({ result, onRetry }: StartupScreenProps) {
  const { t } = useTranslation();
  const colors = useColors();

  if (result === null) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.primary}
        style={layoutStyles.fill}
      />
    );
  }
  return (
    <FatalErrorView
      title={t(`startup.${result.failure}.title`)}
      message={t(`startup.${result.failure}.message`)}
      error={result.error}
      onRetry={onRetry}
    />
  );
}
