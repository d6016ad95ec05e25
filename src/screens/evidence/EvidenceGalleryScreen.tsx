import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/common/AppButton';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useEvidencePages, useFilterScopeName } from '../../hooks/evidence/useEvidence';
import { joinDetails } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { EvidenceGrid } from './components/EvidenceGrid';

export function EvidenceGalleryScreen({ navigation, route }: ScreenProps<'EvidenceGallery'>) {
  const filter = route.params;
  const { buildingId, roomId, assetId, isUnlinkedOnly } = filter;
  const { t } = useTranslation();
  const query = useEvidencePages(filter);
  const scopeQuery = useFilterScopeName({ buildingId, roomId, assetId });
  const count = query.data?.totalCount;

  if (scopeQuery.error !== null) {
    return (
      <Screen title={t('evidence.title')}>
        <QueryContent query={scopeQuery} />
      </Screen>
    );
  }

  const emptyState = isUnlinkedOnly ? (
    <EmptyState
      illustration="success"
      title={t('evidence.noUnlinkedTitle')}
      message={t('evidence.noUnlinkedMessage')}
    >
      <AppButton
        variant="tonal"
        label={t('evidence.showAll')}
        onPress={() => navigation.setParams({ isUnlinkedOnly: false })}
      />
    </EmptyState>
  ) : (
    <EmptyState
      illustration="camera"
      title={t('evidence.emptyTitle')}
      message={t('evidence.emptyMessage')}
    >
      {roomId === undefined && assetId === undefined ? (
        <AppButton
          label={t('evidence.goToRooms')}
          onPress={() => navigation.replace('Rooms', { buildingId })}
        />
      ) : (
        <AppButton label={t('common.goBack')} onPress={() => navigation.goBack()} />
      )}
    </EmptyState>
  );

  return (
    <Screen title={t('evidence.title')} subtitle={joinDetails([scopeQuery.data, count])}>
      <EvidenceGrid
        query={query}
        filterControl={
          assetId === undefined && (
            <SegmentedControl
              label={t('evidence.linkFilter')}
              options={[
                { value: 'all', label: t('evidence.all') },
                { value: 'unlinked', label: t('evidence.notLinked') },
              ]}
              value={isUnlinkedOnly ? 'unlinked' : 'all'}
              onChange={(value) => navigation.setParams({ isUnlinkedOnly: value === 'unlinked' })}
            />
          )
        }
        filterValue={isUnlinkedOnly}
        emptyState={emptyState}
        onPress={(evidenceId) => navigation.navigate('EvidenceViewer', { evidenceId, filter })}
      />
    </Screen>
  );
}
