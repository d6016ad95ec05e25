import { useTranslation } from 'react-i18next';

import type { BuildingSummary } from '../../../database/buildings/buildingRepository';
import { calculateProgress } from '../../../domain/status';
import { type AssetList, useAssetMatchCount } from '../../../hooks/assets/useAssetList';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/formatters';

/** Bare text such as `12 of 340 · Main building`, for the screen's subtitle. */
export function AssetCountText({ list, building }: { list: AssetList; building: BuildingSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { assetCount } = calculateProgress(building);
  const matchCount = useAssetMatchCount(list) ?? assetCount;

  const countText =
    matchCount === assetCount
      ? formatNumber(assetCount)
      : t('assets.matchCount', { matchCount, assetCount });
  return joinDetails([countText, building.name]);
}
