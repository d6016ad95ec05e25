import { useTranslation } from 'react-i18next';

import { getAssetDetails } from '../../domain/assetEdits';
import type { Asset, AssetDetails } from '../../domain/entities';
import { showSnackbar } from '../../store/useSnackbarStore';
import { useLeaveGuard } from '../useLeaveGuard';
import { useAssetForm } from './useAssetForm';

/** The form of a stored asset, which can be saved without leaving the screen. */
export function useAssetEditor(asset: Asset) {
  const { t } = useTranslation();
  const storedDetails = getAssetDetails(asset);
  const { form, saveDetails } = useAssetForm({
    buildingId: asset.buildingId,
    assetId: asset.id,
    storedDetails,
  });
  const guard = useLeaveGuard(form.formState.isDirty, form.formState.isSubmitting);

  /** Resolves to true when nothing remains unsaved; otherwise the user sees the cause. */
  async function saveChanges(): Promise<boolean> {
    const fieldNames = Object.keys(storedDetails) as (keyof AssetDetails)[];
    if (fieldNames.every((name) => form.getValues(name) === storedDetails[name])) {
      return true;
    }

    let isSaved = false;
    await form.handleSubmit(async (details) => {
      isSaved = (await saveDetails(details)).isOk;
      if (isSaved) {
        form.reset(details, { keepDirtyValues: false });
        showSnackbar({ text: t('assets.saved', { code: details.code }) });
      }
    })();
    return isSaved;
  }

  return { form, guard, saveChanges };
}
