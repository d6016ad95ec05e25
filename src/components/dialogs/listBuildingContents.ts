import type { TFunction } from 'i18next';

import type { BuildingSummary } from '../../database/buildings/buildingRepository';
import { calculateProgress, sumStatusCounts } from '../../domain/status';
import type { DeleteConsequence } from './DeleteDialog';

/** States, in counts, what deleting the buildings removes. */
export function listBuildingContents(
  t: TFunction,
  buildings: BuildingSummary[],
): DeleteConsequence[] {
  const sumField = (field: 'roomCount' | 'evidenceCount') =>
    buildings.reduce((total, building) => total + building[field], 0);
  const { assetCount } = calculateProgress(sumStatusCounts(buildings));
  return [
    { icon: 'floor-plan', text: t('common.roomCount', { count: sumField('roomCount') }) },
    { icon: 'format-list-checks', text: t('common.assetCount', { count: assetCount }) },
    {
      icon: 'camera-outline',
      text: t('common.evidenceCount', { count: sumField('evidenceCount') }),
    },
  ];
}
