import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import type { IconName } from '../../theme/icons';
import { AppDialog } from '../dialogs/AppDialog';
import { AppButton } from './AppButton';
import { AppIcon } from './AppIcon';
import { AppIconButton } from './AppIconButton';
import { TitleRow } from './TitleRow';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface OverflowMenuProps {
  /** Names what the items act on. */
  title: string;
  items: MenuItem[];
}

/** A header button that lists further actions in rows large enough for a gloved hand. */
export function OverflowMenu({ title, items }: OverflowMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  return (
    <>
      <AppIconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog
          title={title}
          onDismiss={closeMenu}
          actions={<AppButton variant="text" label={t('common.cancel')} onPress={closeMenu} />}
        >
          {items.map(({ label, icon, onPress, isDestructive }) => (
            <Touchable
              key={label}
              aria-label={label}
              style={styles.item}
              onPress={() => {
                closeMenu();
                onPress();
              }}
            >
              <TitleRow
                title={label}
                titleColor={isDestructive ? 'error' : 'text'}
                leading={<AppIcon name={icon} color={isDestructive ? 'error' : 'primary'} />}
                trailing={null}
              />
            </Touchable>
          ))}
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: 56, justifyContent: 'center', marginVertical: -SPACING.xs },
});
