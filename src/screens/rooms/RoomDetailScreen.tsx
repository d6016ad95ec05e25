import { Screen } from '../../components/common/Screen';

export function RoomDetailScreen() {
  return <Screen title="RoomDetail">{null}</Screen>;
}
