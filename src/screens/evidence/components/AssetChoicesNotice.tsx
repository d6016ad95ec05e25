import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import type { useAssetChoices } from '../../../hooks/evidence/useAssetChoices';

/** The error, empty or no-results state of the evidence sheet's asset list. */
export function AssetChoicesNotice({ choices }: { choices: ReturnType<typeof useAssetChoices> }) {
  const { t } = useTranslation();
  const { query, assets, scope, searchText } = choices;

  if (query.error !== null) {
    const action = { label: t('common.tryAgain'), onPress: query.refetch };
    return <Notice tone="error" text={t('evidence.assetsLoadFailed')} action={action} />;
  }
  if (query.data === undefined || assets.length > 0) {
    return null;
  }
  const text =
    searchText === '' ? t(`evidence.noAssets.${scope}`) : t(`evidence.noMatchingAssets.${scope}`);
  return <Notice tone="open" text={text} />;
}
