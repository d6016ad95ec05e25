import { AppearanceProvider } from '../components/common/AppearanceProvider';
import { useServiceContext } from '../hooks/useSession';
import { useSettings } from '../hooks/useSettings';
import { RootNavigator } from './RootNavigator';

/** The navigator in the language and theme of the stored settings. */
export function SessionRoot() {
  const { getLanguageCodes } = useServiceContext();
  return (
    <AppearanceProvider settings={useSettings()} getLanguageCodes={getLanguageCodes}>
      <RootNavigator />
    </AppearanceProvider>
  );
}
