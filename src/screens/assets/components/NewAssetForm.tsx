import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../components/common/FormScreen';
import type { AssetDetails } from '../../../domain/entities';
import { useAssetForm } from '../../../hooks/assets/useAssetForm';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { showSnackbar } from '../../../store/useSnackbarStore';
import { AssetFields } from './AssetFields';

interface NewAssetFormProps {
  buildingId: string;
  initialDetails: AssetDetails;
}

export function NewAssetForm({ buildingId, initialDetails }: NewAssetFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, saveDetails } = useAssetForm({ buildingId, storedDetails: initialDetails });

  const { guard, submitForm } = useFormSubmit(form, saveDetails, (assetId, { code }) => {
    navigation.goBack();
    showSnackbar({
      text: t('assets.added', { code }),
      action: {
        label: t('assets.view'),
        onPress: () => navigation.dispatch(StackActions.push('AssetDetail', { assetId })),
      },
    });
  });

  return (
    <FormScreen title={t('assets.newTitle')} guard={guard} onSave={submitForm}>
      <AssetFields form={form} buildingId={buildingId} isNew />
    </FormScreen>
  );
}
