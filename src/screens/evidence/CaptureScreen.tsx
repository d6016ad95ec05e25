import { Screen } from '../../components/common/Screen';

export function CaptureScreen() {
  return <Screen title="Capture">{null}</Screen>;
}
