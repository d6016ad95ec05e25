import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { layoutStyles } from '../../theme/layoutStyles';

/** The scrolling body of a screen without text fields. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return <ScrollView contentContainerStyle={layoutStyles.scrollContent}>{children}</ScrollView>;
}
