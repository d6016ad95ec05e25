import { View } from 'react-native';

import { createThemedStyles } from '../../../theme/themedStyles';

export function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: colors.inputOutline,
  },
}));
