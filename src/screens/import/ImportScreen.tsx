import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useImportNavigation } from '../../hooks/import/useImportNavigation';
import { useBuilding } from '../../hooks/buildings/useBuildings';
import type { ScreenProps } from '../../navigation/routes';
import { useImportWizardStore } from '../../store/useImportWizardStore';
import { CurrentStep } from './components/CurrentStep';

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const query = useBuilding(buildingId);
  const { allowLeave } = useImportNavigation();
  const hasChoices = useImportWizardStore(({ step }) => step === 'columns' || step === 'review');
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function viewAssets() {
    allowLeave();
    navigation.popTo('Assets', { buildingId });
  }

  function closeWizard() {
    allowLeave();
    navigation.goBack();
  }

  return (
    <QueryScreen title={t('import.title')} query={query}>
      {(building) => (
        <>
          <CurrentStep
            buildingId={buildingId}
            header={{
              title: t('import.title'),
              subtitle: building.name,
              leadingButton: 'close',
              onLeadingPress: hasChoices ? () => setIsConfirmingClose(true) : closeWizard,
            }}
            onDone={closeWizard}
            onViewAssets={viewAssets}
          />
          {isConfirmingClose && (
            <ConfirmDialog
              title={t('import.stop.title')}
              message={t('import.stop.message')}
              confirmLabel={t('import.stop.confirm')}
              cancelLabel={t('import.stop.cancel')}
              isDestructive
              onConfirm={closeWizard}
              onCancel={() => setIsConfirmingClose(false)}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
