import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../common/AppButton';
import { AppDialog } from './AppDialog';
import { OptionList, type OptionListProps } from './OptionList';

interface OptionPickerDialogProps<Value> extends OptionListProps<Value> {
  title: string;
  /** A text AppButton beside Cancel. */
  extraAction?: ReactNode;
  onDismiss: () => void;
}

export function OptionPickerDialog<Value>({
  title,
  extraAction,
  onDismiss,
  ...listProps
}: OptionPickerDialogProps<Value>) {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={title}
      isScrollable={false}
      onDismiss={onDismiss}
      actions={
        <>
          {extraAction}
          <AppButton variant="text" label={t('common.cancel')} onPress={onDismiss} />
        </>
      }
    >
      <OptionList {...listProps} />
    </AppDialog>
  );
}
