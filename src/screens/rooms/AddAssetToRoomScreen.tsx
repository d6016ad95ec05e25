import { Screen } from '../../components/common/Screen';

export function AddAssetToRoomScreen() {
  return <Screen title="AddAssetToRoom">{null}</Screen>;
}
