import BottomSheet, { type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { type ReactNode, type RefObject, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIconButton } from '../../../components/common/AppIconButton';
import { AppText } from '../../../components/common/AppText';
import { IconLabel } from '../../../components/common/IconLabel';
import { SnackbarHost } from '../../../components/common/SnackbarHost';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';
import { createThemedStyles } from '../../../theme/themedStyles';
import type { EvidenceFieldsProps } from './EvidenceFields';
import { EvidenceForm } from './EvidenceForm';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';

/** Fits the fields and three assets. On a taller screen the picture stays visible above it. */
const PREFERRED_HEIGHT = 640;

interface EvidenceSheetProps extends EvidenceFieldsProps {
  /** The sheet ignores Android Back, so the screen closes it through this ref. */
  ref: RefObject<BottomSheet | null>;
  title: string;
  thumbnailUri: string;
  buildingId: string;
  roomId: string;
  /** AppButton elements, laid out in a row. */
  footer: ReactNode;
  /** Called once the sheet has closed. */
  onDismiss: () => void;
}

/** Open while mounted. */
export function EvidenceSheet({
  ref,
  title,
  thumbnailUri,
  footer,
  onDismiss,
  ...formProps
}: EvidenceSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = Math.min(
    PREFERRED_HEIGHT * Math.max(fontScale, 1) + insets.bottom,
    windowHeight - insets.top - SPACING.sm,
  );
  const snapPoints = useMemo(() => [height], [height]);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} thumbnailUri={thumbnailUri} sheetHeight={height} />
    ),
    [thumbnailUri, height],
  );

  return (
    <BottomSheet
      ref={ref}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      // Otherwise VoiceOver reads the whole sheet as one element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={title}
      backdropComponent={renderBackdrop}
      // The default background and handle announce themselves, in English, as adjustable controls.
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onDismiss}
    >
      <View
        testID="evidence-sheet"
        style={[layoutStyles.fill, layoutStyles.readableWidth, { paddingBottom: insets.bottom }]}
      >
        <EvidenceForm
          {...formProps}
          header={
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="header"
                color="primary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={layoutStyles.fill}
              >
                {title}
              </AppText>
              <AppIconButton
                icon="close"
                color="secondaryText"
                label={t('common.close')}
                onPress={() => ref.current?.close()}
              />
            </View>
          }
          footer={
            <>
              <SnackbarHost />
              <View style={styles.footer}>
                <IconLabel
                  icon="information-outline"
                  text={t('evidence.statusHint')}
                  numberOfLines={2}
                />
                <View style={styles.actions}>{footer}</View>
              </View>
            </>
          }
        />
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  actions: { flexDirection: 'row', gap: SPACING.md },
}));
