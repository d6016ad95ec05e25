import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { RADIUS } from '../../../theme/dimensions';
import { createThemedStyles } from '../../../theme/themedStyles';

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
