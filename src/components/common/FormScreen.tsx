import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { layoutStyles } from '../../theme/layoutStyles';
import { DiscardChangesDialog } from '../dialogs/DiscardChangesDialog';
import { AppButton } from './AppButton';
import { FormContent } from './FormContent';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

interface FormScreenProps extends ScreenHeaderProps {
  guard: LeaveGuard;
  onSave: () => Promise<unknown>;
  /** An AppButton beside Save. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  guard,
  onSave,
  secondaryAction,
  children,
  ...headerProps
}: FormScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      {...headerProps}
      footer={
        <>
          {secondaryAction}
          <AppButton label={t('common.save')} onPress={onSave} style={layoutStyles.fill} />
        </>
      }
    >
      <FormContent>{children}</FormContent>
      <DiscardChangesDialog guard={guard} />
    </Screen>
  );
}
