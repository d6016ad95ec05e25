import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/common/TextField';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { createMatchKey } from '../../../domain/textKeys';
import { useEraseAllData } from '../../../hooks/settings/useEraseAllData';

/** Either word confirms in either language. */
const CONFIRMATION_KEYS = ['ERASE', 'WISSEN'].map(createMatchKey);

export function EraseDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const eraseAllData = useEraseAllData();
  const [typedText, setTypedText] = useState('');

  return (
    <ConfirmDialog
      title={t('settings.eraseTitle')}
      message={t('settings.eraseMessage')}
      confirmLabel={t('settings.eraseConfirm')}
      isDestructive
      isConfirmDisabled={!CONFIRMATION_KEYS.includes(createMatchKey(typedText))}
      onConfirm={() => eraseAllData().then(onClose)}
      onCancel={onClose}
    >
      <TextField
        label={t('settings.eraseLabel')}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </ConfirmDialog>
  );
}
