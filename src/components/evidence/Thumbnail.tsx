import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServiceContext } from '../../hooks/useSession';
import { RADIUS } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppIcon } from '../common/AppIcon';
import { LocalImage } from './LocalImage';

interface ThumbnailProps {
  thumbPath: string;
  /** Absolutely positioned over the image. */
  children?: ReactNode;
}

/** A square as wide as its parent. */
export function Thumbnail({ thumbPath, children }: ThumbnailProps) {
  const styles = useStyles();
  const { files } = useServiceContext();
  return (
    <View style={styles.square}>
      <LocalImage
        uri={files.getDocumentUri(thumbPath)}
        contentFit="cover"
        fallback={<AppIcon name="image-off-outline" color="open" />}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  square: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.openContainer,
  },
}));
