import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { layoutStyles } from '../../theme/layoutStyles';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';

interface FatalErrorViewProps {
  title: string;
  message: string;
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces the navigator. The app sends no reports, so it shows the error for the user to pass on. */
export function FatalErrorView({ title, message, error, onRetry }: FatalErrorViewProps) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={[layoutStyles.fill, layoutStyles.readableWidth]}>
      <EmptyState illustration="warning" title={title} message={message}>
        <AppButton label={t('common.tryAgain')} onPress={onRetry} />
        <AppText variant="caption" selectable numberOfLines={4} style={layoutStyles.centeredText}>
          {String(error)}
        </AppText>
      </EmptyState>
    </SafeAreaView>
  );
}
