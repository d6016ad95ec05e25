import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { selectLanguage, type Settings } from '../../domain/settings';
import { useForegroundListener } from '../../hooks/useForegroundListener';
import { createI18n } from '../../i18n/createI18n';
import { useDialogStore } from '../../store/useDialogStore';
import { layoutStyles } from '../../theme/layoutStyles';
import { DARK_THEME, LIGHT_THEME } from '../../theme/paperTheme';
import { ErrorBoundary } from './ErrorBoundary';

interface AppearanceProviderProps {
  settings: Pick<Settings, 'language' | 'appearance'>;
  getLanguageCodes: () => string[];
  children: ReactNode;
}

/** Provides the language and the theme, following the phone where the setting is `system`. */
export function AppearanceProvider({
  settings,
  getLanguageCodes,
  children,
}: AppearanceProviderProps) {
  const readPhoneLanguage = () => selectLanguage(getLanguageCodes());
  const [phoneLanguage, setPhoneLanguage] = useState(readPhoneLanguage);
  // Android keeps the app running when the user changes the phone's language.
  useForegroundListener(() => setPhoneLanguage(readPhoneLanguage()));

  const language = settings.language === 'system' ? phoneLanguage : settings.language;
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  const phoneScheme = useColorScheme();
  const scheme = settings.appearance === 'system' ? phoneScheme : settings.appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  // Paper's modal does not hide the screen behind it from screen readers.
  const isDialogOpen = useDialogStore((state) => state.openCount > 0);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <View
          aria-hidden={isDialogOpen}
          style={[layoutStyles.fill, { backgroundColor: theme.colors.background }]}
        >
          <ErrorBoundary>{children}</ErrorBoundary>
        </View>
      </PaperProvider>
    </I18nextProvider>
  );
}
