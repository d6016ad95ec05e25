import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDiscardDraft, useOldestDraft } from '../../hooks/evidence/useDrafts';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { DiscardCaptureDialog } from './DiscardCaptureDialog';
import { Thumbnail } from './Thumbnail';

/** Offers the kept captures whose evidence sheet a crash interrupted, one at a time. */
export function DraftNotice() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const discardDraft = useDiscardDraft();
  const { data: draft } = useOldestDraft();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (!draft) {
    return null;
  }

  const { id: draftId, roomId, kind } = draft;
  const assetId = draft.assetId ?? undefined;

  async function confirmDiscard() {
    await discardDraft(draftId);
    setIsConfirmingDiscard(false);
  }

  return (
    <View style={styles.notice}>
      <View style={styles.summary}>
        <View style={styles.thumbnail}>
          <Thumbnail thumbPath={draft.thumbPath} />
        </View>
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant="title" color="warning">
            {t(`evidence.draftTitle.${kind}`)}
          </AppText>
          <AppText variant="secondary" color="text" numberOfLines={1}>
            {draft.roomName}
          </AppText>
          <AppText variant="secondary">{formatDateTime(draft.capturedAt)}</AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <AppButton
          variant="dangerText"
          label={t('evidence.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <AppButton
          variant="text"
          label={t('evidence.resume')}
          onPress={() => navigation.navigate('Capture', { roomId, mode: kind, assetId, draftId })}
        />
      </View>
      {isConfirmingDiscard && (
        <DiscardCaptureDialog
          kind={kind}
          onConfirm={confirmDiscard}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningContainer,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 60 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
  },
}));
