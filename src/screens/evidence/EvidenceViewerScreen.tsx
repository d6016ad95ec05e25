import { Screen } from '../../components/common/Screen';

export function EvidenceViewerScreen() {
  return <Screen title="EvidenceViewer">{null}</Screen>;
}
