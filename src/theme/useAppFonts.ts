// Importing each weight by its own path keeps the other fifteen font files out of the bundle.
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

/** Returns true once loading has ended. After a failure the app runs on the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Montserrat_500Medium,
    Montserrat_600SemiBold,
    Montserrat_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
