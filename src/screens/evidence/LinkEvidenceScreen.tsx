import { Screen } from '../../components/common/Screen';

export function LinkEvidenceScreen() {
  return <Screen title="LinkEvidence">{null}</Screen>;
}
