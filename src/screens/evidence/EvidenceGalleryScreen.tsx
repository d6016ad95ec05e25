import { Screen } from '../../components/common/Screen';

export function EvidenceGalleryScreen() {
  return <Screen title="EvidenceGallery">{null}</Screen>;
}
