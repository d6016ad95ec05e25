import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { layoutStyles } from '../../theme/layoutStyles';

/** The footer, which sits on the keyboard, plus a line of error text or suggestions. */
const KEYBOARD_CLEARANCE = 150;

/** The scrolling body of a form. It keeps the focused field above the keyboard and the footer. */
export function FormContent({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.scrollContent}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
