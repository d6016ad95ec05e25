import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/common/AppButton';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { DiscardChangesDialog } from '../../../components/dialogs/DiscardChangesDialog';
import type { Asset } from '../../../domain/entities';
import type { EvidenceScope } from '../../../domain/evidenceFilter';
import { useChangeAssetLinks, useEvidencePages } from '../../../hooks/evidence/useEvidence';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { joinDetails } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { showSnackbar } from '../../../store/useSnackbarStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { EvidenceGrid } from './EvidenceGrid';
import { ScopeControl } from './ScopeControl';

interface LinkEvidenceFormProps {
  asset: Asset;
  linkedIds: string[];
}

export function LinkEvidenceForm({ asset, linkedIds }: LinkEvidenceFormProps) {
  const { id: assetId, buildingId, roomId } = asset;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const changeLinks = useChangeAssetLinks();
  const [scope, setScope] = useState<EvidenceScope>(roomId === null ? 'building' : 'room');
  const [checkedIds, setCheckedIds] = useState(new Set(linkedIds));
  const [isSaving, setIsSaving] = useState(false);
  const query = useEvidencePages(
    scope === 'room' && roomId !== null ? { buildingId, roomId } : { buildingId },
  );

  const addedEvidenceIds = [...checkedIds].filter((id) => !linkedIds.includes(id));
  const removedEvidenceIds = linkedIds.filter((id) => !checkedIds.has(id));
  const isChanged = addedEvidenceIds.length + removedEvidenceIds.length > 0;
  const guard = useLeaveGuard(isChanged, isSaving);

  function toggleEvidence(evidenceId: string) {
    const nextIds = new Set(checkedIds);
    if (!nextIds.delete(evidenceId)) {
      nextIds.add(evidenceId);
    }
    setCheckedIds(nextIds);
  }

  async function saveLinks() {
    setIsSaving(true);
    const outcome = await changeLinks({
      buildingId,
      assetId,
      addedEvidenceIds,
      removedEvidenceIds,
    });
    setIsSaving(false);
    if (outcome.isOk) {
      showSnackbar({ text: t('evidence.linksSaved') });
      guard.allowLeave();
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('evidence.linkTitle')}
      subtitle={joinDetails([asset.code, t('assets.selectedCount', { count: checkedIds.size })])}
      footer={
        <AppButton
          label={t('common.save')}
          disabled={!isChanged}
          onPress={saveLinks}
          style={layoutStyles.fill}
        />
      }
    >
      <EvidenceGrid
        query={query}
        filterControl={roomId !== null && <ScopeControl scope={scope} onChange={setScope} />}
        filterValue={scope}
        checkedIds={checkedIds}
        onPress={toggleEvidence}
        emptyState={
          <EmptyState
            illustration="camera"
            title={t('evidence.emptyTitle')}
            message={t(`evidence.nothingToLink.${scope}`)}
          >
            <AppButton
              variant="tonal"
              label={t('common.goBack')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        }
      />
      <DiscardChangesDialog guard={guard} />
    </Screen>
  );
}
