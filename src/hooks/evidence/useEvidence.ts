import { useTranslation } from 'react-i18next';

import { getAsset } from '../../database/assets/assetRepository';
import {
  getEvidencePage,
  getEvidenceWithLinks,
  getFilterScopeName,
  listEvidenceMedia,
} from '../../database/evidence/evidenceQueries';
import type { EvidenceFilter } from '../../domain/evidenceFilter';
import { changeAssetLinks } from '../../services/evidence/changeAssetLinks';
import { deleteEvidence } from '../../services/evidence/deleteEvidence';
import { updateEvidence } from '../../services/evidence/saveEvidence';
import { showSnackbar } from '../../store/useSnackbarStore';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { usePagedQuery } from '../usePagedQuery';
import { useWriteAction } from '../useWriteAction';

export function useEvidencePages(filter: EvidenceFilter) {
  return usePagedQuery(['evidencePages', filter], (reader, range) =>
    getEvidencePage(reader, filter, range),
  );
}

/** The newest matches, at most limit, with the count of all. */
export function useNewestEvidence(filter: EvidenceFilter, limit: number) {
  return useDatabaseQuery(['newestEvidence', filter, limit], (reader) =>
    getEvidencePage(reader, filter, { offset: 0, limit }),
  );
}

export function useEvidenceMedia(filter: EvidenceFilter) {
  return useDatabaseQuery(['evidenceMedia', filter], (reader) => listEvidenceMedia(reader, filter));
}

export function useEvidenceWithLinks(evidenceId: string) {
  return useDatabaseQuery(
    ['evidenceWithLinks', evidenceId],
    (reader) => getEvidenceWithLinks(reader, evidenceId),
    { keepsPreviousData: true },
  );
}

export function useFilterScopeName(filter: EvidenceFilter) {
  return useDatabaseQuery(['evidenceScopeName', filter], (reader) =>
    getFilterScopeName(reader, filter),
  );
}

export function useAssetWithEvidenceIds(assetId: string) {
  return useDatabaseQuery(['assetWithEvidenceIds', assetId], async (reader) => {
    const asset = await getAsset(reader, assetId);
    const mediaList = await listEvidenceMedia(reader, { buildingId: asset.buildingId, assetId });
    return { asset, evidenceIds: mediaList.map((media) => media.id) };
  });
}

export function useUpdateEvidence() {
  return useWriteAction(updateEvidence);
}

export function useDeleteEvidence() {
  return useWriteAction(deleteEvidence);
}

export function useChangeAssetLinks() {
  return useWriteAction(changeAssetLinks);
}

/** Returns a function that unlinks evidence from the asset at once and offers Undo. */
export function useUnlinkEvidence(buildingId: string, assetId: string) {
  const { t } = useTranslation();
  const changeLinks = useChangeAssetLinks();

  return async (evidenceId: string) => {
    const outcome = await changeLinks({ buildingId, assetId, removedEvidenceIds: [evidenceId] });
    if (outcome.isOk) {
      showSnackbar({
        text: t('evidence.unlinked'),
        action: {
          label: t('common.undo'),
          onPress: () => void changeLinks({ buildingId, assetId, addedEvidenceIds: [evidenceId] }),
        },
      });
    }
  };
}
