import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { IconBadge } from '../../../components/common/IconBadge';
import { TitleRow } from '../../../components/common/TitleRow';
import { calculateProgress } from '../../../domain/status';
import type { Dashboard } from '../../../hooks/buildings/useDashboard';
import type { IconName } from '../../../theme/icons';

interface NextStep {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** Leads to what the survey needs next: the import, a room with open assets, or the handover. */
export function NextStepCard({
  dashboard: { building, roomToContinue },
}: {
  dashboard: Dashboard;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buildingId = building.id;

  function getNextStep(): NextStep {
    const { assetCount, checkedCount } = calculateProgress(building);
    if (assetCount === 0) {
      return {
        icon: 'tray-arrow-down',
        title: t('buildings.startTitle'),
        subtitle: t('buildings.startMessage'),
        onPress: () => navigation.navigate('Import', { buildingId }),
      };
    }
    if (building.open === 0) {
      return {
        icon: 'check-all',
        title: t('buildings.completeTitle'),
        subtitle: t('buildings.completeMessage'),
        onPress: () => navigation.navigate('Export', { buildingId }),
      };
    }
    const roomKey = checkedCount === 0 ? 'buildings.startIn' : 'buildings.continueIn';
    return {
      icon: 'walk',
      title: roomToContinue
        ? t(roomKey, { room: roomToContinue.name })
        : t('buildings.continueWithoutRoom'),
      subtitle: t('buildings.stillOpen', { count: (roomToContinue ?? building).open }),
      onPress: () =>
        navigation.navigate('RoomDetail', { buildingId, roomId: roomToContinue?.id ?? null }),
    };
  }

  const { icon, title, subtitle, onPress } = getNextStep();
  return (
    <Card onPress={onPress}>
      <TitleRow title={title} subtitle={subtitle} leading={<IconBadge icon={icon} isFilled />} />
    </Card>
  );
}
