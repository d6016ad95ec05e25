import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import { AppText } from './AppText';

export function FieldError({ text }: { text: string | undefined }) {
  if (text === undefined) {
    return null;
  }
  return (
    <AppText variant="caption" color="error" aria-live="polite" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: SPACING.xs, marginHorizontal: SPACING.lg },
});
