import { Screen } from '../../components/common/Screen';

export function MaintenanceScreen() {
  return <Screen title="Maintenance">{null}</Screen>;
}
