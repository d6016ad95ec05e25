import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useNewestEvidence } from '../../hooks/evidence/useEvidence';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppButton } from '../common/AppButton';
import { SectionHeader } from '../common/SectionHeader';
import { EvidenceSummary } from './EvidenceSummary';
import { EvidenceTile } from './EvidenceTile';

/** In dp at font scale 1. On a narrower screen the category labels need wider tiles. */
const MIN_FOUR_COLUMN_WIDTH = 380;

/** One row of the room's newest evidence. */
export const RoomEvidenceSection = memo(function RoomEvidenceSection(filter: {
  buildingId: string;
  roomId: string;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? 3 : 4;
  const query = useNewestEvidence(filter, columnCount);
  const count = query.data?.totalCount;

  return (
    <View style={layoutStyles.stack}>
      <SectionHeader
        title={count === undefined ? t('evidence.title') : t('evidence.titleWithCount', { count })}
        action={
          Boolean(count) && (
            <AppButton
              variant="text"
              label={t('evidence.seeAll')}
              onPress={() => navigation.navigate('EvidenceGallery', filter)}
            />
          )
        }
      />
      <EvidenceSummary
        query={query}
        columnCount={columnCount}
        emptyText={t('evidence.roomEmpty')}
        renderItem={(evidence) => (
          <EvidenceTile
            evidence={evidence}
            onPress={() =>
              navigation.navigate('EvidenceViewer', { evidenceId: evidence.id, filter })
            }
          />
        )}
      />
    </View>
  );
});
