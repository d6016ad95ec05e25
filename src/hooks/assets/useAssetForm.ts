import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AssetDetails } from '../../domain/entities';
import { hasErrorCode } from '../../domain/errors';
import { createAssetSchema } from '../../domain/validation';
import { TRANSLATED_ERROR_TYPE } from '../useFieldErrorText';
import { useToday } from '../useToday';
import { useSaveAsset } from './useAssets';

interface AssetFormOptions {
  buildingId: string;
  /** Omitted to create an asset. */
  assetId?: string;
  /** When these change, the fields that the user has not edited follow. */
  storedDetails: AssetDetails;
}

export function useAssetForm({ buildingId, assetId, storedDetails }: AssetFormOptions) {
  const { t } = useTranslation();
  const saveAsset = useSaveAsset();
  const form = useForm<AssetDetails>({
    resolver: zodResolver(createAssetSchema(useToday())),
    values: storedDetails,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  async function saveDetails(details: AssetDetails) {
    const outcome = await saveAsset({ buildingId, assetId, details });
    if (!outcome.isOk && hasErrorCode(outcome.error, 'duplicateCode')) {
      const error = { type: TRANSLATED_ERROR_TYPE, message: t('errors.duplicateCode') };
      form.setError('code', error, { shouldFocus: true });
    }
    return outcome;
  }

  return { form, saveDetails };
}
