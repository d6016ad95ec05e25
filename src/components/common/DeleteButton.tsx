import { type ComponentProps, useState } from 'react';

import { DeleteDialog } from '../dialogs/DeleteDialog';
import { AppButton } from './AppButton';

interface DeleteButtonProps extends Omit<ComponentProps<typeof DeleteDialog>, 'onClose'> {
  label: string;
}

/** The last element of an edit form. It asks for confirmation. */
export function DeleteButton({ label, ...dialogProps }: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AppButton
        variant="dangerText"
        icon="trash-can-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteDialog {...dialogProps} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
