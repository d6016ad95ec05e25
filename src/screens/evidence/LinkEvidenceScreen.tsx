import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { useAssetWithEvidenceIds } from '../../hooks/evidence/useEvidence';
import type { ScreenProps } from '../../navigation/routes';
import { LinkEvidenceForm } from './components/LinkEvidenceForm';

export function LinkEvidenceScreen({ route }: ScreenProps<'LinkEvidence'>) {
  const { t } = useTranslation();
  const query = useAssetWithEvidenceIds(route.params.assetId);

  return (
    <QueryScreen title={t('evidence.linkTitle')} query={query}>
      {({ asset, evidenceIds }) => <LinkEvidenceForm asset={asset} linkedIds={evidenceIds} />}
    </QueryScreen>
  );
}
