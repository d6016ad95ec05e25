import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/common/Card';
import { IconBadge } from '../../../components/common/IconBadge';
import { TitleRow } from '../../../components/common/TitleRow';
import type { Room } from '../../../domain/entities';
import { formatRoom } from '../../../i18n/labels';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { SPACING } from '../../../theme/dimensions';

interface NextRoomCardProps {
  nextRoom: Room;
  isCurrentRoomComplete: boolean;
}

export function NextRoomCard({ nextRoom, isCurrentRoomComplete }: NextRoomCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card
      onPress={() =>
        navigation.replace('RoomDetail', { buildingId: nextRoom.buildingId, roomId: nextRoom.id })
      }
      style={styles.card}
    >
      <TitleRow
        title={isCurrentRoomComplete ? t('rooms.completeNext') : t('rooms.next')}
        subtitle={formatRoom(t, nextRoom)}
        leading={<IconBadge icon="walk" isFilled={isCurrentRoomComplete} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.sm } });
