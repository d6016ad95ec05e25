import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/common/AppIcon';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Tag } from '../../../components/common/Tag';
import { TitleRow } from '../../../components/common/TitleRow';
import { calculateProgress } from '../../../domain/status';
import type { Dashboard } from '../../../hooks/buildings/useDashboard';
import { useRelativeDayFormatter } from '../../../hooks/useRelativeDayFormatter';
import { SPACING } from '../../../theme/dimensions';

export function DashboardTiles({ dashboard }: { dashboard: Dashboard }) {
  const { building, roomCompletion, lastImportAt, overdueCount } = dashboard;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatRelativeDay = useRelativeDayFormatter();
  const buildingId = building.id;

  const tiles = [
    {
      routeName: 'Assets',
      icon: 'format-list-checks',
      title: t('assets.title'),
      subtitle: t('buildings.assetTotal', { count: calculateProgress(building).assetCount }),
    },
    {
      routeName: 'Rooms',
      icon: 'floor-plan',
      title: t('rooms.title'),
      subtitle:
        roomCompletion.roomCount === 0
          ? t('common.roomCount', { count: building.roomCount })
          : t('rooms.completion', { ...roomCompletion }),
    },
    {
      routeName: 'Import',
      icon: 'tray-arrow-down',
      title: t('buildings.importCsv'),
      subtitle:
        lastImportAt === null
          ? t('buildings.noImport')
          : t('buildings.lastImport', { date: formatRelativeDay(lastImportAt) }),
    },
    {
      routeName: 'Export',
      icon: 'tray-arrow-up',
      title: t('buildings.exportCsv'),
      subtitle: t('buildings.exportHint'),
    },
  ] as const;

  return (
    <View style={styles.grid}>
      {tiles.map(({ routeName, icon, title, subtitle }) => (
        <Card
          key={routeName}
          onPress={() => navigation.navigate(routeName, { buildingId })}
          style={styles.tile}
        >
          <AppIcon name={icon} size={28} />
          <AppText variant="title" style={styles.tileTitle}>
            {title}
          </AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </Card>
      ))}
      <Card
        onPress={() => navigation.navigate('Maintenance', { buildingId })}
        style={styles.wideTile}
      >
        <TitleRow
          title={t('buildings.maintenance')}
          leading={<AppIcon name="wrench-clock" size={26} />}
          trailing={
            overdueCount > 0 ? (
              <Tag tone="error" label={t('buildings.overdueCount', { count: overdueCount })} />
            ) : undefined
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
  tileTitle: { marginTop: SPACING.xs },
  wideTile: { width: '100%', minHeight: 58, justifyContent: 'center' },
});
