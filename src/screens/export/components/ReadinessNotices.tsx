import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/common/Notice';
import type { BuildingReadiness } from '../../../database/handover/exportOverviewQueries';
import { SPACING } from '../../../theme/dimensions';

/** Says what is unfinished in each exported building, with a link to it. It blocks nothing. */
export function ReadinessNotices({ buildings }: { buildings: BuildingReadiness[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAssets = buildings.some((building) => building.assetCount > 0);
  const isFinished = buildings.every(
    (building) => building.openCount === 0 && building.unlinkedEvidenceCount === 0,
  );
  const prefixBuilding = (name: string, text: string) =>
    buildings.length > 1 ? `${name}: ${text}` : text;

  return (
    <View style={styles.stack}>
      {!hasAssets && <Notice tone="primary" text={t('export.noAssets')} />}
      {hasAssets && isFinished && (
        <Notice tone="found" icon="check-circle-outline" text={t('export.finished')} />
      )}
      {buildings.map(({ id: buildingId, name, assetCount, openCount, unlinkedEvidenceCount }) => (
        <Fragment key={buildingId}>
          {openCount > 0 && (
            <Notice
              icon="alert-outline"
              text={prefixBuilding(name, t('export.openAssets', { count: openCount, assetCount }))}
              action={{
                label: t('export.view'),
                onPress: () => navigation.navigate('Assets', { buildingId, status: 'open' }),
              }}
            />
          )}
          {unlinkedEvidenceCount > 0 && (
            <Notice
              icon="link-variant-off"
              text={prefixBuilding(name, t('export.unlinked', { count: unlinkedEvidenceCount }))}
              action={{
                label: t('export.view'),
                onPress: () =>
                  navigation.navigate('EvidenceGallery', { buildingId, isUnlinkedOnly: true }),
              }}
            />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.sm } });
