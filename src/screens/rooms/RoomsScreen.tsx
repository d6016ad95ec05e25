import { Screen } from '../../components/common/Screen';

export function RoomsScreen() {
  return <Screen title="Rooms">{null}</Screen>;
}
