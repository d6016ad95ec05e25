import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { LocalImage } from '../../../components/evidence/LocalImage';
import { RADIUS } from '../../../theme/dimensions';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  thumbnailUri: string;
  sheetHeight: number;
}

/** Shows the picture in the space above the sheet, which covers most of the preview. */
export function SheetBackdrop({ thumbnailUri, sheetHeight, ...backdropProps }: SheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
    >
      <View style={[styles.picture, { marginBottom: sheetHeight - RADIUS.sheet }]}>
        <LocalImage uri={thumbnailUri} contentFit="cover" fallback={null} />
      </View>
    </BottomSheetBackdrop>
  );
}

const styles = StyleSheet.create({
  // Dimmed, so that the light status bar stays legible.
  picture: { flex: 1, opacity: 0.7 },
});
