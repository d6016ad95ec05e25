import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RouteParameters } from './routes';

/** useNavigation with the stack's own actions, such as replace and popTo. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParameters>>();
}
