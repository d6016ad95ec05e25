import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RadioCard } from '../../../components/common/RadioCard';
import type { ExportFormat } from '../../../hooks/export/useExport';
import { SPACING } from '../../../theme/dimensions';
import type { IconName } from '../../../theme/icons';

const FORMATS: { format: ExportFormat; icon: IconName }[] = [
  { format: 'csv', icon: 'file-delimited-outline' },
  { format: 'report', icon: 'file-pdf-box' },
  { format: 'package', icon: 'folder-zip-outline' },
];

interface FormatPickerProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('export.format')} style={styles.group}>
      {FORMATS.map(({ format, icon }) => (
        <RadioCard
          key={format}
          icon={icon}
          title={t(`export.formats.${format}.title`)}
          subtitle={t(`export.formats.${format}.description`)}
          isSelected={format === value}
          onSelect={() => onChange(format)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
