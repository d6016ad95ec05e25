import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNewestEvidence, useUnlinkEvidence } from '../../hooks/evidence/useEvidence';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme/dimensions';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { SectionHeader } from '../common/SectionHeader';
import { Touchable } from '../common/Touchable';
import { describeEvidence } from './describeEvidence';
import { EvidenceSummary } from './EvidenceSummary';
import { EvidenceTile } from './EvidenceTile';

const COLUMN_COUNT = 3;

/** The section is part of the form's scroll view, which mounts all of its content. */
const MAX_ITEM_COUNT = 6;

export const AssetEvidenceSection = memo(function AssetEvidenceSection(filter: {
  buildingId: string;
  assetId: string;
}) {
  const { buildingId, assetId } = filter;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runAction: unlinkEvidence } = useExclusiveAction(useUnlinkEvidence(buildingId, assetId));
  const query = useNewestEvidence(filter, MAX_ITEM_COUNT);
  const count = query.data?.totalCount;

  return (
    <View style={layoutStyles.stack}>
      <SectionHeader
        title={count === undefined ? t('evidence.title') : t('evidence.titleWithCount', { count })}
        action={
          <AppButton
            variant="text"
            icon="link-variant"
            label={t('evidence.link')}
            onPress={() => navigation.navigate('LinkEvidence', { assetId })}
          />
        }
      />
      <EvidenceSummary
        query={query}
        columnCount={COLUMN_COUNT}
        emptyText={t('evidence.assetEmpty')}
        renderItem={(evidence) => (
          <>
            <EvidenceTile
              evidence={evidence}
              onPress={() =>
                navigation.navigate('EvidenceViewer', { evidenceId: evidence.id, filter })
              }
            />
            <Touchable
              aria-label={t('evidence.unlinkItem', { description: describeEvidence(t, evidence) })}
              onPress={() => unlinkEvidence(evidence.id)}
              style={styles.unlink}
            >
              <AppText
                variant="chip"
                color="primary"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {t('evidence.unlink')}
              </AppText>
            </Touchable>
          </>
        )}
      />
      {count !== undefined && count > MAX_ITEM_COUNT && (
        <AppButton
          variant="tonal"
          label={t('evidence.seeAll')}
          onPress={() => navigation.navigate('EvidenceGallery', filter)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  unlink: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -SPACING.sm,
  },
});
