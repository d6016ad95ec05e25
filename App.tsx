import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './src/components/common/AppearanceProvider';
import type { DeviceAdapters } from './src/device/adapters';
import { DEFAULT_SETTINGS } from './src/domain/settings';
import { SessionProvider } from './src/hooks/SessionProvider';
import { useAppStartup } from './src/hooks/useAppStartup';
import { SessionRoot } from './src/navigation/SessionRoot';
import { StartupScreen } from './src/screens/startup/StartupScreen';
import { useAppFonts } from './src/theme/useAppFonts';

export function App({ adapters }: { adapters: DeviceAdapters }) {
  const areFontsReady = useAppFonts();
  const { result, restartCount, restartApp } = useAppStartup(adapters);

  if (!areFontsReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {result?.state === 'ready' ? (
            <SessionProvider key={restartCount} session={result.session} onRestart={restartApp}>
              <SessionRoot />
            </SessionProvider>
          ) : (
            <AppearanceProvider
              settings={DEFAULT_SETTINGS}
              getLanguageCodes={adapters.getLanguageCodes}
            >
              <StartupScreen result={result} onRetry={() => restartApp()} />
            </AppearanceProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
