import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/common/AppIcon';
import { TitleRow } from '../../../components/common/TitleRow';
import { Touchable } from '../../../components/common/Touchable';
import type { IconName } from '../../../theme/icons';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isDestructive?: boolean;
  /** Omitted for a row that only informs. */
  onPress?: () => void;
}

export function SettingsRow({ icon, title, subtitle, isDestructive, onPress }: SettingsRowProps) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <TitleRow
        title={title}
        subtitle={subtitle}
        titleColor={isDestructive ? 'error' : 'text'}
        leading={<AppIcon name={icon} color={isDestructive ? 'error' : 'primary'} />}
        trailing={onPress ? undefined : null}
      />
    </Container>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
