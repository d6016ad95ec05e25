import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNewestEvidence } from '../../hooks/evidence/useEvidence';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppButton } from '../common/AppButton';
import { SectionHeader } from '../common/SectionHeader';
import { EvidenceSummary } from './EvidenceSummary';
import { EvidenceTile } from './EvidenceTile';

const COLUMN_COUNT = 4;

/** One row of the room's newest evidence. */
export function RoomEvidenceSection(filter: { buildingId: string; roomId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useNewestEvidence(filter, COLUMN_COUNT);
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
        columnCount={COLUMN_COUNT}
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
}
